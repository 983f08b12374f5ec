// Finds a place by its name as any of our languages spells it.
import { transliterate } from './transliterate.js';

const plain = (text) =>
  text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[\s.'`‘’ʻʼ-]/g, '');

// Consonants that stand for one another between our alphabets.
const SOUNDS = {
  b: 'bबभ',
  d: 'dडढदध',
  f: 'fफ',
  g: 'gғगघ',
  k: 'kcqқकख',
  l: 'lल',
  m: 'mम',
  n: 'nңनणं',
  p: 'pप',
  r: 'rर',
  s: 'sसशषचछ',
  t: 'tटठतथ',
  v: 'vwव',
  z: 'zjҷजझ',
};
const SOUND_OF = new Map(
  Object.entries(SOUNDS).flatMap(([sound, letters]) => [...letters].map((letter) => [letter, sound])),
);

// "Region" and "city", which a worker adds in their own language.
const KIND_OF_PLACE =
  /^(oblas|obl$|oblus|region|viloyat|shah|shaҳ|shaar|gorod|city|kra[iy]|resp|republic|ओब्लास्ट|क्षेत्र|शहर)/;
const SHORTEST_SKELETON = 2;

/** The consonants of a name: vowels are what differs most between «Казань», "Qozon" and "कज़ान". */
function skeletonOf(name) {
  const words = transliterate(name.toLowerCase()).split(/[\s-]+/);
  const letters = words
    .filter((word) => !KIND_OF_PLACE.test(word))
    .join('')
    .replace(/kh/g, '')
    .replace(/ch/g, 's')
    .normalize('NFD');
  return [...letters]
    .map((letter) => SOUND_OF.get(letter) ?? '')
    .join('')
    .replace(/(.)\1+/g, '$1');
}

/** The `options` (`{value, label, keywords}`) that hold the query, or failing that, a name that sounds like it. */
export function findByName(options, query) {
  const namesOf = ({ value, label, keywords = '' }) => `${label}|${value}|${keywords}`;
  const spelled = options.filter((option) => plain(namesOf(option)).includes(plain(query)));
  const wanted = skeletonOf(query);
  if (spelled.length > 0 || wanted.length < SHORTEST_SKELETON) return spelled;
  const skeletons = options.map((option) => namesOf(option).split('|').map(skeletonOf));
  const having = (fits) => options.filter((_, index) => skeletons[index].some(fits));
  const same = having((skeleton) => skeleton === wanted);
  return same.length > 0 ? same : having((skeleton) => skeleton.startsWith(wanted));
}
