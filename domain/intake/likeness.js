import { isFilled } from '../documents/values.js';

const TELLING = [
  'number',
  'issueDate',
  'expiryDate',
  'entryDate',
  'startDate',
  'paidOn',
  'paidAt',
  'operationId',
];

/** Of the values that tell one paper from another of its type, the names of those that `agree` and `differ`. */
export function compareValues(one, other) {
  const shared = TELLING.filter((name) => isFilled(one[name]) && isFilled(other[name]));
  return {
    agree: shared.filter((name) => one[name] === other[name]),
    differ: shared.filter((name) => one[name] !== other[name]),
  };
}
