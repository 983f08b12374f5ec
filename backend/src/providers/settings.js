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
  const url = env[`${prefix}_URL`]?.trim();
  if (!url) return null;
  if (!isSafeAddress(url) || /[?#]/.test(url)) {
    throw new OperatorError(
      `${prefix}_URL must start with https:// (http:// only on this machine) and hold no password or query.`,
    );
  }
  return { url: url.replace(/\/+$/, ''), token: env[`${prefix}_TOKEN`]?.trim() || null, timeoutMs };
}
