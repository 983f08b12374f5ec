/**
 * @typedef {{x: number, y: number, width: number, height: number}} Box From a capital's top to the baseline.
 * @typedef {{text: string, confidence: number, box: Box, latin?: string, isUnderlined?: boolean}} Word
 * @typedef {{words: Word[], isBoxed?: boolean}} TextLine Words that stand together, or fill a form's boxes.
 * @typedef {{start: number, end: number}} Span A part of a sheet's text.
 * @typedef {{value: string | number, words: Word[]}} Finding
 *
 * @typedef {object} Sheet A page's print in reading order.
 * @property {string} text A tab parts the lines of a row, and a line feed the rows.
 * @property {string} plain The same, character for character, as `plainOf` gives it.
 * @property {(Word & Span)[]} words
 * @property {(TextLine & Span)[]} lines
 * @property {({lines: TextLine[]} & Span)[]} rows
 */

const TWINS = { from: 'ёйabcehkmoptxy\t\n–—−', to: 'еиавсенкмортху  ---' };
const DIGIT_TWINS = { О: '0', о: '0', O: '0', З: '3' };

/** Small Cyrillic letters, without the differences that reading loses. */
export const plainOf = (text) =>
  text.replace(/[^\d а-ик-я]/g, (char) => {
    const [small] = char.toLowerCase();
    return TWINS.to[TWINS.from.indexOf(small)] ?? small;
  });

/** In a word that is otherwise a number, a letter that looks like a digit is one. */
export const withDigits = (text) =>
  /^[\dОоOЗ.,:/«»-]+$/.test(text) && /\d/.test(text)
    ? text.replace(/[ОоOЗ]/g, (letter) => DIGIT_TWINS[letter])
    : text;

/** Takes off what bits of ruled lines add to a word. A nought that ends a word of letters is an О. */
const tidied = (text) =>
  withDigits(text.replace(/^[_—'`‘|[\\]+(?=.)|([^_—'`’|\]])[_—'`’|\]]+$/g, '$1')).replace(
    /^([А-Яа-я.]+)0(?=[.:]*$)/,
    '$1О',
  );

const withCompanyForm = (word, at, words) =>
  /^[0Оо]{3,4}$/.test(word.text) && /^[«"]/.test(words[at + 1]?.text)
    ? { ...word, text: 'ООО', confidence: 1 }
    : word;

export function boxAround(words) {
  const [x, y] = ['x', 'y'].map((edge) => Math.min(...words.map(({ box }) => box[edge])));
  return {
    x,
    y,
    width: Math.max(...words.map(({ box }) => box.x + box.width)) - x,
    height: Math.max(...words.map(({ box }) => box.y + box.height)) - y,
  };
}

export const lastOf = (items) => items[items.length - 1];
const middleOf = ({ box }) => box.y + box.height / 2;

/** Each line joins the row whose right end it is level with, so rows may slope. */
function rowsOf(lines) {
  const rows = [];
  for (const line of [...lines].sort((a, b) => a.words[0].box.x - b.words[0].box.x)) {
    const [first] = line.words;
    const misfits = rows.map((row) => {
      const last = lastOf(lastOf(row).words);
      if (first.box.x < last.box.x + last.box.width - 2 * last.box.height) return Infinity;
      const heights = [first.box.height, last.box.height];
      // A caption in small letters is level with a form's boxes anywhere between their top and bottom.
      const halfBox = line.isBoxed || lastOf(row).isBoxed ? Math.max(...heights) / 2 : 0;
      return Math.abs(middleOf(first) - middleOf(last)) / Math.max(halfBox, Math.min(...heights));
    });
    const least = Math.min(...misfits);
    if (least < 0.9) rows[misfits.indexOf(least)].push(line);
    else rows.push([line]);
  }
  return rows.sort((a, b) => middleOf(a[0].words[0]) - middleOf(b[0].words[0]));
}

const isSpeck = ({ text }) => !/[a-zа-яё\d№₽«»?%]|^[/–—-]$/i.test(text);
const isSmudge = ({ text, confidence }) => confidence < 0.4 && text.length < 3 && !/\d/.test(text);

/** A PDF's own text, whose confidence is 1, stays as it is. */
function tidiedLines(lines) {
  return lines.flatMap((line) => {
    const words = line.words
      .map((word) => (word.confidence < 1 ? { ...word, text: tidied(word.text) } : word))
      .filter((word) => !isSpeck(word));
    return words.some((word) => line.isBoxed || !isSmudge(word))
      ? { ...line, words: words.map(withCompanyForm) }
      : [];
  });
}

/** A caption that wraps in its column is joined again, or its value would stand between its two halves. */
function withWholeCaptions(rows) {
  rows.forEach((row, at) => {
    const [[caption], [rest] = []] = [row, rows[at + 1]];
    if (row.length !== 2 || !rest || row[1].isBoxed || rest.words.some(({ text }) => /\d\d/.test(text)))
      return;
    const [{ box }, next] = [caption.words[0], rest.words[0]];
    const isUnder = Math.abs(next.box.x - box.x) < box.height && next.box.y - box.y < 2.6 * box.height;
    // Abbreviations are often read in small letters.
    if (isUnder && /^(?!инн|кбк|октмо|бик|кпп|уин|суип)[а-я]/.test(next.text))
      caption.words.push(...rows[at + 1].shift().words);
  });
  return rows.filter((row) => row.length > 0);
}

/** @returns {Sheet} */
export function toSheet(textLines) {
  let text = '';
  function spanned(separator, write) {
    const start = text.length;
    const part = write();
    text = text.trimEnd();
    const end = text.length;
    text += separator;
    return { ...part, start, end };
  }
  const addWord = (word) =>
    spanned(' ', () => {
      text += word.text;
      return word;
    });
  const addLine = (line) => spanned('\t', () => ({ ...line, words: line.words.map(addWord) }));
  const rows = withWholeCaptions(rowsOf(tidiedLines(textLines))).map((row) =>
    spanned('\n', () => ({ lines: row.map(addLine) })),
  );
  const lines = rows.flatMap((row) => row.lines);
  return { text, plain: plainOf(text), rows, lines, words: lines.flatMap((line) => line.words) };
}

/** The words, lines or rows that a span touches. */
export const within = (parts, { start, end }) => parts.filter((part) => part.start < end && part.end > start);

/** The word, line or row that a span ends in. */
export const endingIn = (parts, { end }) => parts.find((part) => part.end + 1 >= end);
