import { settleEdit } from '../sync/conflicts.js';
import { differingFields } from '../sync/fields.js';
import { restoreItem } from './trash.js';
import { documentFromValues } from './values.js';

/**
 * The edits that save an editor's flat `values`: only those that differ from the ones that the worker had `seen`.
 * A conflict is settled once the worker has typed over all of its fields.
 */
export function savingEdits({ type, id, document, wasDeleted, conflicts }, { seen, values }, now) {
  const base = document ? { ...document, ...documentFromValues(type, seen) } : null;
  const body = { ...document, ...documentFromValues(type, values), updatedAt: now };
  const edited = differingFields('document', base, body);
  const answered = conflicts.filter(({ differences }) =>
    differences.every(({ field }) => edited.includes(field)),
  );
  return [
    { kind: 'document', id, base, body },
    ...(wasDeleted ? restoreItem({ kind: 'document', record: { id } }) : []),
    ...answered.map((conflict) => settleEdit(conflict, now)),
  ];
}
