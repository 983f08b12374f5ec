import { documentValues } from '../documents/index.js';
import { asciiDigits } from '../typing.js';

const NAME_FIELDS = /^(surname|givenNames|patronymic|holderName|employerName|host)/;
const SHORTEST_NAME = 3;
const HIDDEN = '…';

const EMAIL = /[^\s@]+@\S+/g;
const DIGITS_WITH_GAPS = /[A-Za-zА-Яа-я]{0,2}\d(?:(?:[\s()-]{0,2}|[./])\d){4,}/g;
const WORD = /[\p{L}\p{M}ʻʼ'‘’]+/gu;

const plain = (word) => word.toLowerCase().replace(/[ʻʼ'‘’]/g, '');

/** A question without emails, long numbers, or the names that stand in the worker's documents. */
export function anonymous(question, documents) {
  const names = documents
    .flatMap((document) => Object.entries(documentValues(document)))
    .filter(([field, value]) => NAME_FIELDS.test(field) && typeof value === 'string')
    .flatMap(([, value]) => value.match(WORD) ?? [])
    .map(plain)
    .filter((name) => name.length >= SHORTEST_NAME);
  const startsWithName = (word) => names.some((name) => word.startsWith(name));
  return asciiDigits(question)
    .replace(EMAIL, HIDDEN)
    .replace(DIGITS_WITH_GAPS, HIDDEN)
    .replace(WORD, (word) => (startsWithName(plain(word)) ? HIDDEN : word));
}
