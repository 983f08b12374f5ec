import moment from 'moment';

// The zero of each digit set on our users' keyboards: Devanagari, Arabic, Persian and full-width.
const ZEROS = [0x966, 0x660, 0x6f0, 0xff10];
const DAY_FORMATS = ['D.M.YYYY', 'DD.MM.YYYY', 'D.MM.YYYY', 'DD.M.YYYY', 'YYYY.MM.DD', 'DDMMYYYY'];

export function asciiDigits(text) {
  return text.replace(/[०-९٠-٩۰-۹０-９]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9));
  });
}

/** A typed date, day first as every paper here prints it, as YYYY-MM-DD; null if it is no real day. */
export function readDay(text) {
  const parts = asciiDigits(text)
    .replace(/г\.?\s*$/, '')
    .split(/[\s.,/\-–]+/)
    .filter(Boolean);
  const day = moment.utc(parts.join('.'), DAY_FORMATS, 'en', true);
  return day.isValid() && day.year() >= 1900 ? day.format('YYYY-MM-DD') : null;
}
