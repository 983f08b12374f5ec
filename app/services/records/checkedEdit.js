import { recordProblem } from '../../../domain/sync/records.js';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { codedError } from '../../utils/codedError.js';

// The real stamp is made later, in turn with other changes.
const ANY_STAMP = nextStamp({ now: 0, after: null, deviceId: 'any' });

/** The edit exactly as it will be stored and sent. Throws if the backend would reject it. */
export function checkedEdit({ kind, id, body: given }) {
  const deleted = given === null;
  // Screens hand back records that they read, so `id` is dropped, along with anything undefined.
  const body = given && JSON.parse(JSON.stringify({ ...given, id: undefined }));
  const problem = recordProblem({ kind, id, body, deleted, stamp: ANY_STAMP });
  if (problem) throw codedError('invalidField', { field: problem.field, reason: problem.code });
  return { kind, id, body };
}
