import codeRows from 'i18n-iso-countries/codes.json' with { type: 'json' };

const twoLetterCodes = new Map(codeRows.map(([alpha2, alpha3]) => [alpha3, alpha2]));
const MOST_WORKERS = ['UZB', 'TJK', 'KGZ', 'IND', 'KAZ', 'ARM', 'AZE', 'BLR', 'MDA', 'GEO'];

/** ISO alpha-3 codes, as passports print them, with the commonest citizenships first. */
export const COUNTRY_CODES = [...new Set([...MOST_WORKERS, ...twoLetterCodes.keys()])];

// What citizens call their country in Russian, where ISO's Russian table says otherwise.
export const OWN_RUSSIAN_NAMES = { KGZ: 'Кыргызстан', BLR: 'Беларусь', MDA: 'Молдова', TKM: 'Туркменистан' };

/** `names` is one language's table from i18n-iso-countries. */
export function countryName(code, names) {
  return [names.countries[twoLetterCodes.get(code)] ?? code].flat()[0];
}
