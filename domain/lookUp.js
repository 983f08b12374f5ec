/** A table's own entry. The key may be a worker's text, and `table.constructor` is no entry. */
export const lookUp = (table, key) => (table && Object.hasOwn(table, key) ? table[key] : undefined);
