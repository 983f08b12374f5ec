export const textOf = (words) => words.map(({ text }) => text).join(' ');

export const confidenceOf = (words) =>
  words.length > 0 ? Math.min(...words.map(({ confidence }) => confidence)) : 0;

/** The Latin model's one or two readings of a line. */
export const readingsOf = (line) => [line.words, line.secondWords].filter((words) => words.length > 0);

/** Capitals without accents. */
export const plainCapitals = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();

export const lettersOf = (text) => plainCapitals(text).replace(/[^A-Z]/g, '');

/** Edits that turn `pattern` into each beginning of `text`; `start(index)` is the cost of skipping so far. */
function editRow(pattern, text, start) {
  const row = new Int32Array(text.length + 1);
  for (let index = 0; index < row.length; index += 1) row[index] = start(index);
  for (let at = 0; at < pattern.length; at += 1) {
    const code = pattern.charCodeAt(at);
    let before = row[0];
    row[0] += 1;
    for (let index = 0; index < text.length; index += 1) {
      const replaced = before + (code === text.charCodeAt(index) ? 0 : 1);
      before = row[index + 1];
      row[index + 1] = Math.min(replaced, before + 1, row[index] + 1);
    }
  }
  return row;
}

/** For each place in `text`, the fewest edits that make `pattern` end there. */
export const editsEndingAt = (pattern, text) => editRow(pattern, text, () => 0);

export const editsBetween = (one, other) => editRow(one, other, (index) => index)[other.length];

/** The fewest edits that make `pattern` a part of `text`, and where that part ends. */
export function findRoughly(pattern, text) {
  const row = editsEndingAt(pattern, text);
  const edits = Math.min(...row);
  return { edits, end: row.lastIndexOf(edits) };
}

/** The item with the highest score, the first of equals; undefined if there is none. */
export const bestOf = (items, scoreOf) =>
  items.reduce((best, item) => (scoreOf(item) > scoreOf(best) ? item : best), items[0]);
