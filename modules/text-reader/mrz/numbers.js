export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => sum(values) / values.length;
export const quantile = (values, share) =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)];
export const median = (values) => quantile(values, 0.5);

/** The whole numbers from `start`, up to but not including `end`. */
export const range = (start, end) => Array.from({ length: end - start }, (_, at) => start + at);

/** The first item with the greatest score, or undefined if there are none. */
export function highest(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}
