// Fields of the vault that another screen needs, and asks for in place.
import { currentDocument, isOtherDocument, nextDocumentId } from './editions.js';
import { readValue } from './reading.js';
import { fieldSpec } from './specs.js';
import { fieldProblem, fieldWarning } from './validation.js';
import { documentFromValues, documentValues, isFilled } from './values.js';

/**
 * @typedef {object} Gap An empty field of the paper in use.
 * @property {string} type
 * @property {string} field
 * @property {?boolean} isRequired
 */

/** Each Gap with its `key` in `typed`, its `spec`, the `value` to store, and any `problem` or `warning`. */
export function readGaps(gaps, typed, situation) {
  return gaps.map((gap) => {
    const key = `${gap.type}-${gap.field}`;
    const spec = fieldSpec(gap.type, gap.field);
    const value = readValue(spec, typed[key]);
    const values = { ...documentValues(currentDocument(situation, gap.type)), [gap.field]: value };
    const lack = gap.isRequired && !isFilled(value) ? 'required' : null;
    const problem = lack ?? fieldProblem(spec, values, situation.today);
    return { ...gap, key, spec, value, problem, warning: fieldWarning(spec, values, situation) };
  });
}

/** The edits that put what `readGaps` gave into the vault. `newId` names a paper outside the eight. */
export function gapEdits(readings, situation, { now, newId }) {
  const filled = readings.filter(({ value }) => isFilled(value));
  return [...new Set(filled.map(({ type }) => type))].map((type) => {
    const base = currentDocument(situation, type);
    const id = base?.id ?? (isOtherDocument({ type }) ? newId() : nextDocumentId(situation.documents, type));
    const added = filled.filter((each) => each.type === type).map(({ field, value }) => [field, value]);
    const values = { ...documentValues(base), ...Object.fromEntries(added) };
    return {
      kind: 'document',
      id,
      base,
      body: { ...base, ...documentFromValues(type, values), updatedAt: now },
    };
  });
}
