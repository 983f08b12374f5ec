import { findProblem } from '../../../domain/sync/problems.js';
import { ApiError } from '../errors.js';
import { readBody } from './readBody.js';

const DEFAULT_MAX_BYTES = 8 * 1024;
const DEFAULT_MAX_DEPTH = 16;

/** Judged on the text, since parsing a deep value is costly, and describing it in an error far more so. */
function nestsDeeperThan(json, maxDepth) {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= maxDepth; index += 1) {
    const character = json[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += Number(character === '\\');
    else if (character === '[' || character === '{') depth += 1;
    else if (character === ']' || character === '}') depth -= 1;
  }
  return depth > maxDepth;
}

const invalid = ({ field, code }) =>
  new ApiError(400, 'invalidField', { field: field || 'body', reason: code });

function parse(json) {
  try {
    return JSON.parse(json);
  } catch {
    throw new ApiError(400, 'invalidJson', { field: 'body' });
  }
}

/** Turns `c.var.bytes` into `c.var.body`, or refuses them and names the field at fault. */
export const parseJson =
  (schema, maxDepth = DEFAULT_MAX_DEPTH) =>
  async (c, next) => {
    const json = new TextDecoder().decode(c.var.bytes);
    if (nestsDeeperThan(json, maxDepth)) throw invalid({ code: 'tooDeep' });
    const body = parse(json);
    const problem = findProblem(schema, body);
    if (problem) throw invalid(problem);
    c.set('body', body);
    await next();
  };

/** Reads a small JSON body into `c.var.body`. */
export function jsonBody(schema, { maxBytes = DEFAULT_MAX_BYTES } = {}) {
  const [read, check] = [readBody(maxBytes), parseJson(schema)];
  return (c, next) => read(c, () => check(c, next));
}
