// What a payment page can ask of the phone, and how it can fail.
const INTENT = /^intent:(.*)#Intent;(.*);end;?$/i;
const NEVER_OPENED = /^(file|content|javascript|data|intent):/i;
// NSURLErrorSecureConnectionFailed, down to NSURLErrorServerCertificateNotYetValid.
const IOS_CERTIFICATE_CODES = [-1200, -1201, -1202, -1203, -1204];

function decoded(text = '') {
  try {
    return decodeURIComponent(text);
  } catch {
    return '';
  }
}

/**
 * The addresses to try in turn for a link to a bank's app. Only browsers understand an `intent:` link, so it
 * becomes the app's own address, followed by the page that it names for phones without the app.
 */
export function bankAppAddresses(link) {
  const [, target, extras] = INTENT.exec(link) ?? [];
  if (!extras) return NEVER_OPENED.test(link) ? [] : [link];
  const extra = (name) =>
    decoded(
      extras
        .split(';')
        .find((pair) => pair.startsWith(`${name}=`))
        ?.slice(name.length + 1),
    );
  const [scheme, page] = [extra('scheme'), extra('S.browser_fallback_url')];
  const app = scheme ? `${scheme}:${target}` : target;
  const isOpenable = /^[a-z][\w+.-]*:/i.test(app) && !NEVER_OPENED.test(app);
  return [isOpenable && app, /^https:\/\//i.test(page) && page].filter(Boolean);
}

/** Whether a web view's error means that the phone does not trust the page. */
export const isCertificateError = (code, description) =>
  IOS_CERTIFICATE_CODES.includes(code) || /^SSL error|ERR_(CERT|SSL)_/.test(description);
