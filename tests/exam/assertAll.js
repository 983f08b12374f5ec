import assert from 'node:assert/strict';

/** Fails with the list of those for which it does not hold. */
export const assertAll = (list, holds) =>
  assert.deepEqual(
    list.filter((entry, index) => !holds(entry, index)).map((entry) => entry.id ?? entry),
    [],
  );
