import { OperatorError } from '../errors.js';

// This machine, or a name with no dot, such as a container's.
const NEARBY_HOST = /^(127(\.\d+){3}|\[::1\]|[\w-]+)$/;

/** An https address, or an http one whose traffic stays off the internet. */
export function isSafeAddress(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, username, password } = new URL(text);
  if (username || password) return false;
  return protocol === 'https:' || (protocol === 'http:' && NEARBY_HOST.test(hostname));
}

/** What `createGateway` takes, from `<prefix>_URL` and `<prefix>_TOKEN`. Null without an address. */
export function readGateway(env, prefix, timeoutMs) {
  const url = env[`${prefix}_URL`];
  if (!url) return null;
  if (!isSafeAddress(url) || /[?#]/.test(url)) {
    throw new OperatorError(
      `${prefix}_URL must start with https:// (http:// only on this machine) and hold no password or query.`,
    );
  }
  const token = env[`${prefix}_TOKEN`] || null;
  // Otherwise every call would fail as if the gateway were down.
  if (token && /[^ -~]/.test(token)) throw new OperatorError(`${prefix}_TOKEN must be one line of ASCII.`);
  return { url: url.replace(/\/+$/, ''), token, timeoutMs };
}
