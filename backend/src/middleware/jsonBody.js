import { bodyLimit } from 'hono/body-limit';
import { findProblem } from '../../../domain/sync/problems.js';
import { ApiError } from '../errors.js';

const DEFAULT_MAX_BYTES = 8 * 1024;

function refuseAsTooLarge() {
  throw new ApiError(413, 'tooLarge', { field: 'body' });
}

function refuseAsUnreadable() {
  throw new ApiError(400, 'invalidJson', { field: 'body' });
}

/** Reads a JSON body of bounded size into `c.var.body`, or refuses it and names the field at fault. */
export function jsonBody(schema, { maxBytes = DEFAULT_MAX_BYTES } = {}) {
  const limit = bodyLimit({ maxSize: maxBytes, onError: refuseAsTooLarge });
  return (c, next) =>
    limit(c, async () => {
      const body = await c.req.json().catch(refuseAsUnreadable);
      const problem = findProblem(schema, body);
      if (problem)
        throw new ApiError(400, 'invalidField', { field: problem.field || 'body', reason: problem.code });
      c.set('body', body);
      await next();
    });
}
