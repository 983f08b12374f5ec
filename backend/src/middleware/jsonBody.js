import { bodyLimit } from 'hono/body-limit';
import { findProblem } from '../../../domain/sync/problems.js';
import { nestsDeeperThan } from '../../../domain/sync/records.js';
import { ApiError } from '../errors.js';

const DEFAULT_MAX_BYTES = 8 * 1024;
const DEFAULT_MAX_DEPTH = 16;

function refuseAsTooLarge() {
  throw new ApiError(413, 'tooLarge', { field: 'body' });
}

function refuseAsUnreadable() {
  throw new ApiError(400, 'invalidJson', { field: 'body' });
}

/** Reads a JSON body of bounded size into `c.var.body`, or refuses it and names the field at fault. */
export function jsonBody(schema, { maxBytes = DEFAULT_MAX_BYTES, maxDepth = DEFAULT_MAX_DEPTH } = {}) {
  const limit = bodyLimit({ maxSize: maxBytes, onError: refuseAsTooLarge });
  return (c, next) =>
    limit(c, async () => {
      const body = await c.req.json().catch(refuseAsUnreadable);
      const isTooDeep = maxDepth && nestsDeeperThan(body, maxDepth);
      const problem = isTooDeep ? { code: 'tooDeep' } : findProblem(schema, body);
      if (problem)
        throw new ApiError(400, 'invalidField', { field: problem.field || 'body', reason: problem.code });
      c.set('body', body);
      await next();
    });
}
