import {
  differingFields,
  fieldsOf,
  isBlank,
  isComputed,
  withChanges,
  withFields,
} from '../../../domain/sync/fields.js';
import { isGone } from '../../../domain/sync/merge.js';
import { recordProblem } from '../../../domain/sync/records.js';
import { nextStamp } from '../../../domain/sync/stamps.js';
import { codedError } from '../../utils/codedError.js';

/**
 * @typedef {object} Edit
 * @property {string} kind
 * @property {string} id
 * @property {object} [changes] Keys to lay over the newest version, in place of a `body`. Undefined removes one.
 * @property {?object} [body] The whole record. Null deletes it.
 * @property {?object} [base] The record that `body` was made from, or null if there was none. Only the fields
 * in which the two differ are saved, and a value that has come into one of them meanwhile is kept as lost.
 * @property {string} [stamp] An import's own.
 */

// The real stamp is made later.
const ANY_STAMP = nextStamp({ now: 0, after: null, deviceId: 'any' });

// Screens hand back records that they read, so `id` is dropped, along with anything undefined.
const asStored = (body) => body && JSON.parse(JSON.stringify({ ...body, id: undefined }));

function laidOver(newest, { kind, changes, body: given, base: givenBase }) {
  if (changes) return { body: asStored(withChanges(newest, changes)), beaten: [] };
  const [body, base] = [asStored(given), asStored(givenBase)];
  if (base === undefined || !body || isGone({ kind, body: newest })) return { body, beaten: [] };

  const [was, stands, typed] = [base, newest, body].map((each) => fieldsOf(kind, each));
  const edited = differingFields(kind, base, body).filter(
    (field) => !isBlank(was.get(field)) || !isBlank(typed.get(field)) || isBlank(stands.get(field)),
  );
  const [movedOn, replaced] = [base, body].map((each) => differingFields(kind, newest, each));
  const isBeaten = (field) =>
    movedOn.includes(field) &&
    replaced.includes(field) &&
    !isBlank(stands.get(field)) &&
    !isComputed(kind, field);
  return { body: withFields(kind, newest, body, edited), beaten: edited.filter(isBeaten) };
}

/**
 * The `body` that an Edit makes of the `newest` one, and the fields of that which it has `beaten` unseen.
 * Throws if the backend would reject it.
 */
export function checkedEdit(edit, newest) {
  const { body, beaten } = laidOver(newest, edit);
  const problem = recordProblem({
    kind: edit.kind,
    id: edit.id,
    body,
    deleted: body === null,
    stamp: ANY_STAMP,
  });
  if (problem) throw codedError('invalidField', { field: problem.field, reason: problem.code });
  return { body, beaten };
}
