/** An Error whose `code` a screen can translate. `details` may hold `field`, `status` or `cause`. */
export function codedError(code, details = {}) {
  return Object.assign(new Error(code), details, { code });
}
