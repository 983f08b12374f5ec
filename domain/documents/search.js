import { code, withLatinLookAlikes } from './reading.js';
import { DOCUMENT_SPECS } from './specs.js';
import { documentValues } from './values.js';

// Letters that a Russian keyboard lacks, and a zero, with what people type for them.
const STAND_INS = { Ё: 'Е', Ғ: 'Г', Ӣ: 'И', Қ: 'К', Ӯ: 'У', Ҳ: 'Х', Ҷ: 'Ч', Ң: 'Н', Ө: 'О', Ү: 'У', 0: 'O' };
const PUNCTUATION = /['`´‘’ʻʼʹ′"«»“”(),/]/g;
const UNSEARCHED_INPUTS = ['date', 'choice', 'months', 'country', 'region'];

const fold = (text) =>
  withLatinLookAlikes(
    [...code(text).replace(PUNCTUATION, '')].map((sign) => STAND_INS[sign] ?? sign).join(''),
  );

/** The numbers and names on a document. Its series and number also read as one. */
export function searchableValues(document) {
  const values = documentValues(document);
  const typed = DOCUMENT_SPECS[document.type].fields
    .filter(({ name, input }) => name in values && !UNSEARCHED_INPUTS.includes(input))
    .map(({ name }) => String(values[name]));
  return [...typed, `${values.series ?? ''}${values.number ?? ''}`];
}

/** Whether each word of `query` stands in one of `texts`, whatever the spacing, case or look-alike letters. */
export function matchesSearch(query, texts) {
  const searched = texts.map(fold).join('\n');
  const words = query.split(/\s+/).map(fold);
  // Digit groups are one number: "12 34" must not find a paper with a 12 here and a 34 there.
  const isNumber = words.filter((word) => /^[\dO]+$/.test(word)).length > 1;
  return searched.includes(fold(query)) || (!isNumber && words.every((word) => searched.includes(word)));
}
