export function shuffled(list, random) {
  return list
    .map((value) => ({ value, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ value }) => value);
}

/** "True" and "false" keep their order. */
export function withShuffledOptions(item, random) {
  if (!item.options || item.kind === 'trueFalse') return item;
  return { ...item, options: shuffled(item.options, random) };
}
