import { transliterate } from '../transliterate.js';
import names from './names.json' with { type: 'json' };

// Where most workers are, with what they call these places.
const FIRST = new Map([
  ['77', 'Маскав|Мск|मॉस्को|मास्को'],
  ['50', 'Подмосковье|Москва|Маскав|मॉस्को|मास्को'],
  ['78', 'Питер|СПб|St Petersburg|सेंट पीटर्सबर्ग'],
  ['47', 'Ленобласть|Санкт-Петербург|Питер|Petersburg|सेंट पीटर्सबर्ग'],
]);

/** The regions in the picker's order, each with the `keywords` that find it: its other names and its cities. */
export function searchableRegions(regions) {
  const first = [...FIRST.keys()].flatMap((code) => regions.filter((region) => region.code === code));
  return [...new Set([...first, ...regions])].map(({ code, nameRu }) => {
    const known = [nameRu, names[code], FIRST.get(code)].filter(Boolean).join('|');
    return { code, nameRu, keywords: `${known}|${transliterate(known)}` };
  });
}
