import MiniSearch from 'minisearch';
import { asciiDigits } from '../typing.js';
import { toLatin } from '../toLatin.js';
import { GUIDE } from './guide/index.js';

const SHORTEST_PREFIX = 4;
const SHORTEST_FOREIGN = 5;
const SHORTEST_MISSPELT = 6;
const LONGEST_STEM = 16;

// Many keyboards lack the national letters, and Uzbek and Russian are typed in either alphabet.
const PLAIN = {
  ҳ: 'х',
  қ: 'к',
  ғ: 'г',
  ӯ: 'у',
  ў: 'о',
  ӣ: 'и',
  ҷ: 'ч',
  ө: 'о',
  ү: 'у',
  ң: 'н',
  ё: 'е',
  'ँ': 'ं',
};
const SOUNDS = { kh: 'h', x: 'h', q: 'k', zh: 'j', ts: 's', w: 'v' };

function wordsOf(text) {
  const plain = asciiDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/\u093c|['`ʻʼ‘’\p{Cf}]/gu, '')
    .replace(/./gu, (letter) => PLAIN[letter] ?? letter);
  const spelt = toLatin(plain).replace(/kh|zh|ts|[xqw]/g, (sound) => SOUNDS[sound]);
  return spelt.match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

const stems = Object.entries(GUIDE).flatMap(([language, guide]) =>
  Object.entries(guide.stems).flatMap(([cue, text]) =>
    wordsOf(text).map((stem) => ({ stem, cue, language })),
  ),
);
const vocabulary = new MiniSearch({ fields: ['stem'], storeFields: ['stem', 'cue', 'language'] });
vocabulary.addAll(stems.map((entry, id) => ({ id, ...entry })));

/** Most of these languages pile up endings, so a word is looked up by each of its beginnings. */
function beginningsOf(word) {
  const lengths = Array.from({ length: Math.min(word.length, LONGEST_STEM) }, (_, index) => index + 1);
  return lengths
    .filter((length) => length >= Math.min(SHORTEST_PREFIX, word.length))
    .map((length) => word.slice(0, length));
}

function cueOf(word, language) {
  const isExact = ({ stem }) => word.startsWith(stem) && (stem === word || stem.length >= SHORTEST_PREFIX);
  const isOwn = (entry) => entry.language === language;
  const isLikely = (entry) =>
    isExact(entry)
      ? isOwn(entry) || entry.stem === word || entry.stem.length >= SHORTEST_FOREIGN
      : entry.stem.length >= SHORTEST_MISSPELT && entry.stem[0] === word[0];
  const [best] = vocabulary
    .search(beginningsOf(word).join(' '), { fuzzy: 1, filter: isLikely })
    .sort((a, b) => isExact(b) - isExact(a) || isOwn(b) - isOwn(a) || b.stem.length - a.stem.length);
  return best?.cue;
}

/** What a question is about, in any of the six languages; `language` settles words that two of them share. */
export const cuesOf = (question, language) =>
  [...new Set([...new Set(wordsOf(question))].map((word) => cueOf(word, language)))].filter(Boolean);
