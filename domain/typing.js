import { isDay } from './calendar/index.js';

// The zero of each digit set on our users' keyboards: Devanagari, Arabic, Persian and full-width.
const ZEROS = [0x966, 0x660, 0x6f0, 0xff10];
const DAY_FORMS = [
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})$/,
  /^(?<year>\d{4})\.(?<month>\d\d)\.(?<day>\d\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];
// Contracts write the month out in Russian, and passports abbreviate it in English.
const MONTH_STEMS =
  'янв|jan фев|feb мар|mar апр|apr ма[йя]|may июн|jun июл|jul авг|aug сен|sep окт|oct ноя|nov дек|dec'
    .split(' ')
    .map((stems) => new RegExp(`^(${stems})`, 'i'));
const monthNumber = (part) => MONTH_STEMS.findIndex((stem) => stem.test(part)) + 1 || part;

export function asciiDigits(text) {
  return text.replace(/[०-९٠-٩۰-۹０-９]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9));
  });
}

/** A typed date, day first as every paper here prints it, as YYYY-MM-DD; null if it is no real day. */
export function readDay(text) {
  const parts = asciiDigits(text)
    .replace(/г(ода|\.)?\s*$/, '')
    .split(/[\s.,/\-–«»"]+/)
    .filter(Boolean)
    .map((part, place) => (place === 1 ? monthNumber(part) : part));
  const match = DAY_FORMS.map((form) => form.exec(parts.join('.'))).find(Boolean);
  if (!match) return null;
  const { year, month, day } = match.groups;
  const isoDay = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(year) >= 1900 && isDay(isoDay) ? isoDay : null;
}
