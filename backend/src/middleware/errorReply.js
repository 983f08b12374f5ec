import { storageFaultOf } from '../db/faults.js';
import { ApiError, storageRefusal } from '../errors.js';
import { tryLaterPage } from '../pages/sharePage.js';

export function errorReply({ readiness }, log) {
  function refusalFor(error, c) {
    // The route's pattern and not its path, and no body: both can hold personal data.
    log.error({ err: error, method: c.req.method, route: c.req.routePath }, 'Request failed');
    const fault = storageFaultOf(error);
    readiness.noteFault(fault);
    return fault ? storageRefusal(fault) : new ApiError(500, 'serverError');
  }

  return (error, c) => {
    const { status, code, details } = error instanceof ApiError ? error : refusalFor(error, c);
    if (status === 401) c.header('WWW-Authenticate', 'Bearer');
    c.header('Cache-Control', 'no-store');
    if (details.retryAfterSeconds) c.header('Retry-After', String(details.retryAfterSeconds));
    return c.req.path.startsWith('/s/')
      ? c.html(tryLaterPage(), status)
      : c.json({ error: { code, ...details } }, status);
  };
}
