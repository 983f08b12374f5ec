import { bestOf, editsBetween, editsEndingAt } from '../passport/printed/text.js';
import { endingIn, lastOf, plainOf, within } from './sheet.js';

// A value is found by its caption and its format, never by its place on the page.
// A format is `{pattern, read}`: `read(match)` gives the value, or null if the match is none.

const LETTERS_PER_SLIP = 5;
export const LEAST_CONFIDENCE = 0.5;
// In heights of a capital, from a caption down to its value.
const FURTHEST_BELOW = 4.5;

const isLetter = (char = '') => /[a-zа-яё]/i.test(char);
const countOf = (pattern, text) => text.split(pattern).length - 1;

/** Where a phrase begins a word, give or take a slip in five letters: spans, the best spelt first. */
function findPhrase({ plain }, phrase) {
  const edits = editsEndingAt(plainOf(phrase), plain);
  const allowed = Math.floor((phrase.length - 1) / LETTERS_PER_SLIP);
  const found = [];
  for (let end = 1; end < edits.length; end += 1) {
    const slips = edits[end];
    if (slips > allowed || slips > edits[end - 1] || slips >= edits[end + 1]) continue;
    const starts = Array.from({ length: 2 * slips + 1 }, (_, at) => end - phrase.length - slips + at);
    const start = bestOf(
      starts.filter((at) => at >= 0 && plain[at] !== ' ' && !isLetter(plain[at - 1])),
      (at) => -editsBetween(plainOf(phrase), plain.slice(at, end)),
    );
    if (start !== undefined) found.push({ start, end, slips });
  }
  return found.sort((a, b) => a.slips - b.slips || a.start - b.start);
}

/**
 * `phrases` are parted by bars, the likeliest first. `unless` and `notAfter` match what follows and what
 * precedes one that means something else, and `notItself` another caption that is only a slip away.
 */
export function findCaptions(sheet, phrases, { unless, notAfter, notItself } = {}) {
  return phrases
    .split('|')
    .flatMap((phrase) => findPhrase(sheet, phrase))
    .filter(
      ({ start, end }) =>
        !unless?.test(sheet.plain.slice(end, end + 40)) &&
        !notAfter?.test(sheet.plain.slice(0, start)) &&
        !notItself?.test(sheet.plain.slice(start)),
    );
}

export const findingAt = (sheet, span, value) => ({ ...span, value, words: within(sheet.words, span) });

/** Every value of a format in a span, read well or not. */
export function findValues(sheet, { pattern, read = ([text]) => text }, { start, end } = { start: 0 }) {
  const text = sheet.text.slice(0, end);
  const search = new RegExp(pattern.source, `g${pattern.flags}`);
  search.lastIndex = start;
  const found = [];
  for (let match = search.exec(text); match; match = search.exec(text)) {
    const isInsideWord = /^(\d\d|[a-zа-яё]{2})$/i.test(
      text.slice(Math.max(0, match.index - 1), match.index + 1),
    );
    const value = isInsideWord ? null : read(match);
    if (value === null) search.lastIndex = match.index + 1;
    else found.push(findingAt(sheet, { start: match.index, end: search.lastIndex }, value));
  }
  return found;
}

/** A number stands or falls by its digits, and other text by every word. */
export function isLegible({ words }) {
  const numbers = words.filter(({ text }) => /\d/.test(text));
  return (numbers.length > words.length / 2 ? numbers : words).every(
    ({ confidence }) => confidence >= LEAST_CONFIDENCE,
  );
}

/** Where a caption's value can be: the rest of its row, then what stands under it in the next two. */
function placesAfter(sheet, caption) {
  const row = endingIn(sheet.rows, caption);
  const [{ box }] = within(sheet.words, caption);
  const places = [{ start: caption.end, end: row.end }];
  let above = box;
  for (const next of sheet.rows.slice(sheet.rows.indexOf(row) + 1)) {
    const first = within(sheet.words, next).find((word) => word.box.x + word.box.width > box.x);
    if (!first) continue;
    if (
      places.length > 2 ||
      first.box.y - above.y > FURTHEST_BELOW * Math.max(above.height, first.box.height)
    )
      break;
    const { start } = endingIn(sheet.lines, first);
    places.push({
      start: /[а-я]{3}/i.test(sheet.text.slice(start, first.start)) ? first.start : start,
      end: next.end,
    });
    above = first.box;
  }
  return places;
}

function valueAt(sheet, caption, format, tail) {
  for (const [index, place] of placesAfter(sheet, caption).entries()) {
    // A narrow paper breaks a value over two rows.
    const [found] = findValues(sheet, format, {
      start: place.start,
      end: endingIn(sheet.rows, { end: place.end + 2 })?.end,
    });
    const isHere = found?.start < place.end;
    const before = sheet.text.slice(place.start, isHere ? found.start : place.end);
    // Digits are a value that could not be read, and a row that begins like a caption has a value of its own.
    if (countOf(/\d/, before.replace(/\d\d:\d\d(:\d\d)?|\S*[а-яa-z]{2}\S*/gi, '')) > 2) return null;
    if (index > 0 && (/^[^а-яa-z(]*[А-ЯA-Z][А-Яа-яA-Za-z]{2}/.test(before) || before.length > 40))
      return null;
    if (isHere && (index > 0 || before.length <= tail)) return found;
  }
  return null;
}

/**
 * The value of a format that stands after or under one of the captions, or undefined.
 * `tail` is how many characters a caption may run on for.
 */
export function valueAfter(sheet, phrases, format, { tail = 32, ...exceptions } = {}) {
  for (const caption of findCaptions(sheet, phrases, exceptions)) {
    const found = valueAt(sheet, caption, format, tail);
    if (found) return found;
  }
  return undefined;
}

/** The lines that carry on a value: in its own column, or after a comma or inside quotes. */
function continuationOf(sheet, words, captionLeft) {
  const [{ box }] = words;
  const below = sheet.rows[sheet.rows.indexOf(endingIn(sheet.rows, lastOf(words))) + 1];
  const next = below?.lines.find((line) => !sheet.text.slice(line.start, line.end).includes(':'));
  if (!next || next.words[0].box.y - lastOf(words).box.y > 2.6 * box.height) return words;
  const isInColumn =
    box.x > captionLeft + 3 * box.height && Math.abs(next.words[0].box.x - box.x) < box.height;
  const isUnfinished = /( .*,|«[^»]*| (д|кв|ул)\.)$/.test(words.map(({ text }) => text).join(' '));
  return isInColumn || isUnfinished ? continuationOf(sheet, [...words, ...next.words], captionLeft) : words;
}

/** The free text of a caption. It starts after a colon or with a capital, since a caption runs on in small letters. */
export function textAfter(sheet, phrases, exceptions) {
  for (const caption of findCaptions(sheet, phrases, exceptions)) {
    const first = placesAfter(sheet, caption)
      .flatMap((place) => within(sheet.words, place))
      .find(({ start, text }) => {
        const before = sheet.text.slice(caption.end, start);
        if (start <= caption.end || /(\([^)\t\n]*|\/[^:\t\n]*)$/.test(before)) return false;
        return /:\s$/.test(before) || /^([«"]?[А-ЯЁ].|\d|г\.)/.test(text);
      });
    if (!first) continue;
    const rest = within(sheet.words, { start: first.start, end: endingIn(sheet.rows, first).end });
    const last = rest.findIndex(
      ({ box }, at) => !(rest[at + 1]?.box.x - box.x - box.width < 2 * first.box.height),
    );
    const words = continuationOf(sheet, rest.slice(0, last + 1), within(sheet.words, caption)[0].box.x);
    const value = words
      .map(({ text }) => text)
      .join(' ')
      .replace(/[\s.,;:—-]+$/, '');
    return { start: first.start, end: lastOf(words).end, value, words };
  }
  return undefined;
}

/** A finding with its value changed by `convert`; undefined if there is none, or nothing is left. */
export function converted(finding, convert) {
  const value = finding && convert(finding.value);
  return value ? { ...finding, value } : undefined;
}
