import { datesIn } from './dates.js';
import { labelLines } from './labels.js';
import { confidenceOf, textOf } from './text.js';

const TITLE = /PASSPORT|REPUBLIC/;
const WORDINGS = ['birthPlace', 'authority', 'issuePlace', 'patronymic'];
const CLEAR = 0.9;
// The zone has no centuries, so any will do.
const LATEST_YEAR = 2099;

/** The zone's names, number and state. They begin a line, follow its five-letter head or stand between fillers. */
function wordsOfZone(zoneLines) {
  const starts = zoneLines.flatMap((line) => [line, line.slice(2, 5), line.slice(5)]);
  return new Set(starts.flatMap((text) => `${text}<${text.slice(0, 9)}`.match(/\w{3,}/g) ?? []));
}

const afterSlash = (words) => words.slice(words.map(({ text }) => text).lastIndexOf('/') + 1);

/**
 * Of lines that were read once, those that may hold a value: `{line, field, isSettled}`. A second Latin reading
 * would change nothing for a settled one, which repeats the zone or is a clearly read wording.
 */
export function findValueLines(lines, zoneLines) {
  const zoneWords = wordsOfZone(zoneLines);
  const isZoneDay = (day) => zoneLines.join().includes(day.slice(2).replace(/-/g, ''));
  const fields = new Map(labelLines(lines).map(({ words, field }) => [words, field]));

  return lines.flatMap((line) => {
    const [text, field, latin] = [textOf(line.words), fields.get(line.words), afterSlash(line.words)];
    const hasNumber = /\d\d/.test(text);
    const isWording = WORDINGS.includes(field);
    const isHeading = !fields.has(line.words) || field === 'other' || (TITLE.test(text) && !isWording);
    if (!hasNumber && (isHeading || !/\w.*\w.*\w/.test(text))) return [];

    const days = datesIn(text, LATEST_YEAR);
    const isSettled =
      (days.length === 1 && isZoneDay(days[0])) ||
      (latin.length > 0 && latin.every((word) => zoneWords.has(word.text))) ||
      (isWording && !hasNumber && confidenceOf(latin) >= CLEAR);
    return { line, field, isSettled };
  });
}
