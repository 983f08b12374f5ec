import { isDay } from '../../calendar/index.js';
import { plainCapitals } from './text.js';

const MONTH_NAMES = [
  'JAN|ЯНВ|YAN',
  'FEB|FEV|ФЕВ',
  'MAR|МАР',
  'APR|AVR|АПР',
  'MAY|MAI|МА[ИЯ]',
  'JU[NM]|JUIN|ИЮН|IYUN',
  'JUL|JUIL|ИЮЛ|IYUL',
  'AUG|AOU|АВГ|AVG',
  'SEP|СЕН|SEN',
  '[O0][CK]T|ОКТ',
  'N[O0][VY]|НОЯ',
  'DE[CK]|ДЕК',
].map((names) => new RegExp(names));

const DIGIT_FOR = {
  O: 0,
  '@': 0,
  Ø: 0,
  Q: 0,
  D: 0,
  I: 1,
  L: 1,
  '|': 1,
  ']': 1,
  T: 1,
  Z: 2,
  S: 5,
  $: 5,
  G: 6,
  B: 8,
};
const asDigits = (text) => text.replace(/\D/g, (char) => DIGIT_FOR[char] ?? char);

// The day, a month's name in one or two languages, the year: `19 MAY/MAI 24`, `05FEB1965`.
const NAMED_DATE =
  /([\dOIL@]\d|\d[OISB]?|O[IS])[ .-]*([^\d\s].{2,18}?)[ .-]*((?:19|2[0O@])[\dOISB@]{2}|[\dO@]\d)(?!\d)/g;
// Blur drops separators, so each is optional. A short year needs them, or any six digits would be a date.
const NUMBERED_DATES = [
  { pattern: /(?:^|\D)(\d\d)[^\dA-Z]{0,3}(\d\d)[^\dA-Z]{0,3}((?:19|20) ?\d ?\d)(?!\d)/g, order: [3, 2, 1] },
  { pattern: /(?:^|\D)((?:19|20)\d\d)[ ./-]+(\d\d)[ ./-]*(\d\d)(?!\d)/g, order: [1, 2, 3] },
  { pattern: /^\W*(\d\d)[ .,/-]+(\d\d)[ .,/-]+(\d\d)\W*$/g, order: [3, 2, 1] },
];

/** The later of two names is the English or French one. */
function monthIn(text) {
  const places = MONTH_NAMES.map((name) => text.search(name));
  const last = Math.max(...places);
  return last < 0 ? null : String(places.indexOf(last) + 1).padStart(2, '0');
}

function namedDates(text) {
  return [...text.matchAll(NAMED_DATE)].map(([, day, month, year]) => [
    asDigits(year),
    monthIn(month),
    asDigits(day).padStart(2, '0'),
  ]);
}

function numberedDates(text) {
  const digits = text.replace(/\S+/g, (word) => (/\d|^O[IL]$/.test(word) ? asDigits(word) : word));
  return NUMBERED_DATES.flatMap(({ pattern, order }) =>
    [...digits.matchAll(pattern)].map((match) => order.map((group) => match[group].replace(/ /g, ''))),
  );
}

/** The real days that a line spells, as YYYY-MM-DD. A two-digit year is the last one up to `latestYear`. */
export function datesIn(text, latestYear) {
  const capitals = plainCapitals(text);
  const inFull = (year) => (year.length === 4 ? year : latestYear - ((latestYear - year) % 100));
  return [...namedDates(capitals), ...numberedDates(capitals)]
    .map(([year, month, day]) => `${inFull(year)}-${month}-${day}`)
    .filter(isDay);
}

/** What is legible of a date that may be misread: its digits in printed order, a month's name as its number. */
export function dateDigitsIn(text) {
  const capitals = plainCapitals(text);
  const month = monthIn(capitals);
  const legible = month ? capitals.replace(/[^\d\s][^\d]*[A-Z]/, month) : asDigits(capitals);
  return legible.replace(/\D/g, '');
}
