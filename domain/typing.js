import { isDay } from './calendar/index.js';

// The zero of each digit set on our users' keyboards: Devanagari, Arabic, Persian and full-width.
const ZEROS = [0x966, 0x660, 0x6f0, 0xff10];
const DAY_FORMS = [
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})$/,
  /^(?<year>\d{4})\.(?<month>\d\d)\.(?<day>\d\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];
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

/** A passport may name the month in two languages, which must then agree. */
function withMonthInDigits(parts) {
  const [month, ...others] = parts.slice(1, -1).map(monthOf);
  return month && others.every((other) => other === month) ? [parts[0], month, ...parts.slice(-1)] : parts;
}

export function asciiDigits(text) {
  return text.replace(/[०-९٠-٩۰-۹０-９]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9));
  });
}

/** A typed date, day first as every paper here prints it, as YYYY-MM-DD; null if it is no real day. */
export function readDay(text) {
  const parts = asciiDigits(text.normalize())
    .replace(/г(ода|\.)?\s*$/i, '')
    .split(/[\s.,/\-‐-―−«»"]+/)
    .filter(Boolean);
  const dotted = withMonthInDigits(parts).join('.');
  const match = DAY_FORMS.map((form) => form.exec(dotted)).find(Boolean);
  if (!match) return null;
  const { year, month, day } = match.groups;
  const isoDay = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(year) >= 1900 && isDay(isoDay) ? isoDay : null;
}
