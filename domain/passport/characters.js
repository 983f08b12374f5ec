export const FILLER = '<';
export const UNREADABLE = '?';

export const isDigit = (char) => /^\d$/.test(char);
export const isLetter = (char) => /^[A-Z]$/.test(char);

/** Anything outside the zone's 37 characters is unreadable. */
export function toZoneCharacter(char) {
  return /^[a-z\d<]$/i.test(char) ? char.toUpperCase() : UNREADABLE;
}

const WEIGHTS = [7, 3, 1];

/** The check digit of ICAO 9303 part 3, as a character; null if the text has an unreadable one. */
export function checkDigit(text) {
  if (text.includes(UNREADABLE)) return null;
  const sum = [...text].reduce(
    (total, char, index) => total + (char === FILLER ? 0 : parseInt(char, 36)) * WEIGHTS[index % 3],
    0,
  );
  return String(sum % 10);
}

// Pairs that blur into each other in OCR-B. A character's likeliest twin comes first.
const LOOKALIKES = '0O 0D 0Q 1I 1L 2Z 4A 5S 6G 7T 8B K< 08 17 38 56 68 OD OQ MH MN FE FP'.split(' ');

export function lookalikesOf(char) {
  return LOOKALIKES.filter((pair) => pair.includes(char)).map((pair) => pair.replace(char, ''));
}
