// Lays a form's values out in a blank's boxes. Nothing is ever cut: what does not fit is left out whole, and named.

const ABBREVIATIONS = {
  'ОБЩЕСТВО С ОГРАНИЧЕННОЙ ОТВЕТСТВЕННОСТЬЮ': 'ООО',
  'ПУБЛИЧНОЕ АКЦИОНЕРНОЕ ОБЩЕСТВО': 'ПАО',
  'ЗАКРЫТОЕ АКЦИОНЕРНОЕ ОБЩЕСТВО': 'ЗАО',
  'ОТКРЫТОЕ АКЦИОНЕРНОЕ ОБЩЕСТВО': 'ОАО',
  'АКЦИОНЕРНОЕ ОБЩЕСТВО': 'АО',
  'ИНДИВИДУАЛЬНЫЙ ПРЕДПРИНИМАТЕЛЬ': 'ИП',
  'АВТОНОМНЫЙ ОКРУГ': 'АО',
  'ГОРОДСКОЙ ОКРУГ': 'Г.О.',
  РЕСПУБЛИКА: 'РЕСП.',
  ОБЛАСТЬ: 'ОБЛ.',
  РАЙОН: 'Р-Н',
  МИКРОРАЙОН: 'МКР.',
  УЛИЦА: 'УЛ.',
  ПЕРЕУЛОК: 'ПЕР.',
  ПРОСПЕКТ: 'ПР-КТ',
  НАБЕРЕЖНАЯ: 'НАБ.',
};
const LONG_WORDS = new RegExp(`(^| )(${Object.keys(ABBREVIATIONS).join('|')})(?=[ ,]|$)`, 'g');

const abbreviated = (text) => text.replace(LONG_WORDS, (_, space, words) => space + ABBREVIATIONS[words]);

/** The letters of each line, or null if some are left over. */
function wrap(text, counts, keepsWords) {
  const letters = text.match(/\P{M}\p{M}*/gu) ?? [];
  let start = 0;
  const lines = counts.map((count) => {
    const from = start;
    const space = letters.lastIndexOf(' ', from + count);
    const breaksAtSpace = keepsWords && from + count < letters.length && space > from;
    start = breaksAtSpace ? space + 1 : from + count;
    return letters.slice(from, breaksAtSpace ? space : start);
  });
  return start >= letters.length ? lines : null;
}

/** Whole words if they fit, else every box filled, else the same with customary abbreviations. */
function fit(text, counts) {
  const wrapped = (spelling) => wrap(spelling, counts, true) ?? wrap(spelling, counts, false);
  return wrapped(text) ?? wrapped(abbreviated(text));
}

function partsByEntry({ pages }) {
  const byEntry = new Map();
  for (const part of pages.flatMap(({ parts }) => parts)) {
    if (part.entry) byEntry.set(part.entry, [...(byEntry.get(part.entry) ?? []), part]);
  }
  return byEntry;
}

/**
 * `letters` maps each part of the `blank` to its capitals. `overflows` gives, by row id, the `text`
 * that does not fit and the `room` that it has.
 */
export function letterBlank(blank, filledRows) {
  const rows = Object.fromEntries(filledRows.map((row) => [row.printsAs ?? row.id, row]));
  const letters = new Map();
  const overflows = {};
  for (const [{ rowId, read }, parts] of partsByEntry(blank)) {
    const text = rows[rowId]?.text && read(rows[rowId], rows);
    if (!text) continue;
    const counts = parts.map(({ count }) => count);
    const lines = fit(text.toUpperCase(), counts);
    if (lines) parts.forEach((part, index) => letters.set(part, lines[index]));
    else overflows[rows[rowId].id] = { text, room: counts.reduce((a, b) => a + b) };
  }
  return { letters, overflows };
}
