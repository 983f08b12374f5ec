import { lineUnder } from './labels.js';
import { bestOf, confidenceOf, lettersOf, readingsOf, textOf } from './text.js';

const LEAST_CONFIDENCE = 0.6;
const SURELY_CYRILLIC = 0.75;
const WITHOUT_LATIN_TWIN = /^(?=.*[А-Я]{4}).*[БГДЖЗИЙЛПФЦЧШЩЫЬЭЮЯ]/i;
// In heights of a capital, from one line of a value to its next.
const WIDEST_LEADING = 1.9;
const NOT_STATED = /^X+$/;
const PATRONYMIC = /^([A-Zʻ'‘’]{2,}[OE]V(ICH|NA)|[A-Zʻ'‘’]{3,} (UGLI|OGLI|OGLY|O.G.LI|[KQ]IZI|KYZY|UULU))$/;

/** A value printed in two languages has a slash between them. */
function languagesOf(words) {
  const parts = [[]];
  for (const word of words) {
    word.text.split('/').forEach((text, index) => {
      if (index > 0) parts.push([]);
      if (/[\p{L}\d]/u.test(text) || text === '-') parts[parts.length - 1].push({ ...word, text });
    });
  }
  return parts.filter((part) => /\p{L}{2}/u.test(textOf(part)));
}

/** Each model reads the other's alphabet as look-alikes, so it takes a whole word with a letter that has no twin. */
const isSurelyCyrillic = (words = []) =>
  confidenceOf(words) >= SURELY_CYRILLIC && WITHOUT_LATIN_TWIN.test(textOf(words));

/** The best-read wording of a line, in capitals, or null if none is good enough to offer. Latin comes first. */
function wordingOf(line) {
  const cyrillic = languagesOf(line.cyrillicWords);
  const latin = readingsOf(line).flatMap((words) =>
    languagesOf(words).filter((_, part) => !isSurelyCyrillic(cyrillic[part])),
  );
  const isConfirmed = (words) => latin.filter((other) => textOf(other) === textOf(words)).length > 1;
  const options = [
    ...latin.map((words) => ({ words, score: confidenceOf(words) + (isConfirmed(words) ? 0.2 : 0) })),
    ...cyrillic.filter(isSurelyCyrillic).map((words) => ({ words, score: LEAST_CONFIDENCE })),
  ];
  const best = bestOf(options, ({ score }) => score);
  if (!best || best.score < LEAST_CONFIDENCE) return null;
  return textOf(best.words)
    .toUpperCase()
    .replace(/^[^\p{L}\d]+|[^\p{L}\d)]+$/gu, '');
}

function continuationOf(line, lines) {
  const next = lineUnder(line, lines);
  const continues =
    next &&
    !next.field &&
    next.box.y - line.box.y < line.size * WIDEST_LEADING &&
    Math.abs(next.box.x - line.box.x) < line.size &&
    Math.abs(next.size - line.size) < line.size * 0.15;
  return continues ? next : null;
}

function boxAround(upper, lower) {
  const x = Math.min(upper.x, lower.x);
  const right = Math.max(upper.x + upper.width, lower.x + lower.width);
  return { x, y: upper.y, width: right - x, height: lower.y + lower.height - upper.y };
}

/** The text of one or two lines that a field's caption names, as `{value, box}`, or null. */
export function findWording(lines, field) {
  const line = lines.find((candidate) => candidate.field === field && wordingOf(candidate));
  if (!line) return null;
  const next = continuationOf(line, lines);
  const rest = next && wordingOf(next);
  return rest
    ? { value: `${wordingOf(line)} ${rest}`, box: boxAround(line.box, next.box) }
    : { value: wordingOf(line), box: line.box };
}

/** By its caption or by its ending. One that the zone already holds among the names is not offered again. */
export function findPatronymic(lines, names) {
  const found = lines
    .map((line) => ({
      value: wordingOf(line) ?? '',
      box: line.box,
      isCaptioned: line.field === 'patronymic',
    }))
    .filter(
      ({ value }) => /^[A-Z][A-Zʻ'‘’ -]{2,}$/.test(value) && !lettersOf(names).includes(lettersOf(value)),
    )
    .filter(({ value }) => !NOT_STATED.test(value))
    .find(({ value, isCaptioned }) => isCaptioned || PATRONYMIC.test(value));
  return found ? { value: found.value, box: found.box } : null;
}
