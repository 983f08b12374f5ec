import { isDay } from './calendar/index.js';

// The zero of each digit set on our users' keyboards: Devanagari, Arabic, Persian and full-width.
const ZEROS = [0x966, 0x660, 0x6f0, 0xff10];
// Direction marks, soft hyphens and variation selectors come along with text that is pasted from a messenger.
const INVISIBLE =
  /[\u00AD\u061C\u180E\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]|\u034F/g;
// So do joiners, but after a Devanagari or Arabic letter one is part of the spelling.
const JOINERS = /([\u0620-\u064A\u066E-\u06D3]|[\u0900-\u0963])?(?:\u200C|\u200D)+/g;
export const APOSTROPHES = /['`´‘’ʻʼʹ′]/g;

const DAY_FORMS = [
  // Two digits are a year too, unless they are the start of a longer one that is still being typed.
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4}|(?!19|20)\d\d)$/,
  /^(?<year>\d{4})\.(?<month>\d\d)\.(?<day>\d\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];
const FIRST_SHORT_YEAR_OF_1900S = 50;
const DATE_PARTS = /\d+|[^\d\s.,/\-‐-―−«»"“”]+/g;
// "Year" in Russian, Uzbek (in both alphabets), Tajik and Kyrgyz, and the endings of ordinal numbers.
const FILLER = /^(г|года?|y|yil(da|ning)?|й|йил(да|нинг)?|с|соли?|ж|жыл(ы|дын)?|[ую]ми?|го|st|nd|rd|th)$/i;
// How each month begins in Russian (as in Tajik and Kyrgyz), English, Uzbek and Hindi.
const MONTH_STEMS = [
  'янв|jan|yan|जन',
  'фев|feb|fev|फ',
  'мар|mar|मार्च',
  'апр|apr|अप्र',
  'май|мая|may|मई',
  'июн|jun|iyun|जून',
  'июл|jul|iyul|जुल',
  'авг|aug|avg|अग',
  'сен|sep|sen|सित',
  'окт|oct|okt|अक्',
  'ноя|nov|noy|नव',
  'дек|dec|dek|दिस',
].map((stems) => new RegExp(`^(${stems})`, 'i'));
const monthOf = (word) => MONTH_STEMS.findIndex((stem) => stem.test(word)) + 1;

/** The numbers of a date, with a named month put between day and year. A passport names it in two languages. */
function numbersOf(parts) {
  const numbers = parts.filter((part) => /^\d/.test(part));
  const [month, ...others] = parts.filter((part) => !/^\d/.test(part) && !FILLER.test(part)).map(monthOf);
  if (month === undefined) return numbers;
  if (numbers.length !== 2 || others.some((other) => other !== month)) return [];
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return [day, month, year];
}

export function asciiDigits(text) {
  return text.replace(/[०-९٠-٩۰-۹０-９]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9));
  });
}

export const withoutInvisible = (text) =>
  text.replace(INVISIBLE, '').replace(JOINERS, (joined, letter) => (letter ? joined : ''));

/** The first step in reading any typed or pasted value: nothing invisible, ASCII digits and single spaces. */
export const readText = (text) =>
  asciiDigits(withoutInvisible(text).normalize('NFC')).replace(/\s+/g, ' ').trim();

/** A typed date, day first as every paper here prints it, as YYYY-MM-DD; null if it is no real day. */
export function readDay(text) {
  const dotted = numbersOf(readText(text).match(DATE_PARTS) ?? []).join('.');
  const match = DAY_FORMS.map((form) => form.exec(dotted)).find(Boolean);
  if (!match) return null;
  const { year: typedYear, month, day } = match.groups;
  const year = typedYear.padStart(4, Number(typedYear) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19');
  const isoDay = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(year) >= 1900 && isDay(isoDay) ? isoDay : null;
}
