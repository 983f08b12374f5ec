import { ApiError } from '../errors.js';

export const errorReply = (log) => (error, c) => {
  if (!(error instanceof ApiError)) {
    // The route's pattern and not its path, and no body: both can hold personal data.
    log.error({ err: error, method: c.req.method, route: c.req.routePath }, 'Request failed');
    return c.json({ error: { code: 'serverError' } }, 500);
  }
  const { status, code, details } = error;
  if (status === 401) c.header('WWW-Authenticate', 'Bearer');
  c.header('Cache-Control', 'no-store');
  if (details.retryAfterSeconds) c.header('Retry-After', String(details.retryAfterSeconds));
  return c.json({ error: { code, ...details } }, status);
};
