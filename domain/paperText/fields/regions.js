import regions from '../../reference/tables/regions.json' with { type: 'json' };
import { plainOf } from '../sheet.js';

const wordsOf = (text) => plainOf(text).split(/[^а-я-]+/);

// The word that tells a region from the others, without the ending that its case changes. The longest come first.
const STEMS = regions
  .map(({ code, nameRu }) => {
    const word = wordsOf(nameRu).find((each) => each.length > 3 && each !== 'республика');
    return { code, stem: word.length > 5 ? word.replace(/(ая|ии|[ая])$/, '') : word };
  })
  .sort((a, b) => b.stem.length - a.stem.length);

export const isRegion = (code) => regions.some((region) => region.code === code);

/** The code of the one region that a text names, or null. */
export function regionIn(text) {
  const codes = new Set(
    wordsOf(text).flatMap((word) => STEMS.find(({ stem }) => word.startsWith(stem))?.code ?? []),
  );
  return codes.size === 1 ? [...codes][0] : null;
}
