import { APOSTROPHES, readDay, readText } from '../typing.js';
import { DOCUMENT_SPECS } from './specs.js';

// Capitals that look the same in both alphabets, position by position.
const CYRILLIC_TWINS = 'АВЕКМНОРСТУХ';
const LATIN_TWINS = 'ABEKMHOPCTYX';

const swapLetters = (from, to) => (text) =>
  [...text].map((letter) => to[from.indexOf(letter)] ?? letter).join('');
export const withLatinLookAlikes = swapLetters(CYRILLIC_TWINS, LATIN_TWINS);
const toCyrillic = swapLetters(LATIN_TWINS, CYRILLIC_TWINS);

const NUMBER_SIGN = /№|#|\bN(?:O\.|[º°])/g;
// Only where digits alone belong: before a passport's number, N is part of it.
const CAPTION = /^(NO?|ИНН|INN|СНИЛС|НОМЕР):?(?=\d)/;
const SEPARATORS = /[\s.\-\u2010-\u2015\u2212]/g;

const freeCode = (text) => readText(text.toUpperCase().replace(NUMBER_SIGN, ' '));
export const code = (text) => freeCode(text).replace(SEPARATORS, '');

/**
 * Repairs a word in which a few look-alikes from the other alphabet have slipped in. A word wholly
 * in the other alphabet stays as typed: ОМАР is not OMAP.
 */
function mendWords(text, ownLetter, convert, wholeName) {
  return text.replace(/[^\s-]+/g, (word) =>
    ownLetter.test(word) && wholeName.test(convert(word)) ? convert(word) : word,
  );
}

export const LATIN_NAME = /^[A-ZÀ-ɏƏʻʼ .-]+$/;
export const CYRILLIC_NAME = /^[Ѐ-ӿ' .-]+$/;

function latinName(text) {
  // Uzbek writes ʻ after O and G, and ʼ elsewhere, whichever mark the keyboard offered.
  const name = text.toUpperCase().replace(APOSTROPHES, 'ʼ');
  return mendWords(name, /[A-Z]/, withLatinLookAlikes, LATIN_NAME).replace(/([OG])ʼ/g, '$1ʻ');
}

const cyrillicName = (text) =>
  mendWords(text.toUpperCase().replace(APOSTROPHES, "'"), /[Ѐ-ӿ]/, toCyrillic, CYRILLIC_NAME);

/** Papers print a name in either alphabet. A mixed one is mended towards the alphabet of most of its letters. */
export const isCyrillic = (text) => text.split(/[Ѐ-ӿ]/).length > text.split(/[A-Z]/i).length;

const READERS = {
  date: (text) => readDay(text) ?? text,
  months: (text) => (/^\d+$/.test(text) ? Number(text) : text),
  digits: (text) => code(text).replace(CAPTION, ''),
  latinCode: (text) => withLatinLookAlikes(code(text)),
  cyrillicCode: (text) => toCyrillic(code(text)),
  freeCode,
  phone: (text) => code(text).replace(/[()]/g, ''),
  latinName,
  cyrillicName,
  fullName: (text) => (isCyrillic(text) ? cyrillicName : latinName)(text),
};

/** The value to store for what was typed. What can't be read stays, for validation to name. */
export function readValue(field, typed) {
  const text = readText(String(typed ?? ''));
  return READERS[field.input]?.(text) ?? text;
}

export function readValues(type, typed) {
  return Object.fromEntries(
    DOCUMENT_SPECS[type].fields.map((field) => [field.name, readValue(field, typed[field.name])]),
  );
}
