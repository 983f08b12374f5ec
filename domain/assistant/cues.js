import MiniSearch from 'minisearch';
import { wordsOf } from './spelling.js';
import { STEMS } from './guides.js';

const SHORTEST_BORROWED = 5;
const SHORTEST_MISSPELT = 7;
const LONGEST_STEM = 16;
// Looking for a misspelling is the slow part, so a long question gets it for its first strange words only.
const MOST_CORRECTIONS = 20;
// A guess at these is costly: `elsewhere` refuses a question, and one letter turns "gives" into "doesn't give".
const NEVER_CORRECTED = ['plain', 'elsewhere', 'aside', 'get', 'taken', 'late'];
// Speakers of every language borrow words from these.
const BORROWED_FROM = ['ru', 'en'];

function parseStem(text, cue, language) {
  const parts = text.split('_').map((part) => ({ text: wordsOf(part)[0], isBeginning: part.endsWith('*') }));
  return { parts, letters: parts.map((part) => part.text).join(''), cue, language };
}

const stems = Object.entries(STEMS).flatMap(([language, lists]) =>
  Object.entries(lists).flatMap(([cue, list]) =>
    list.split(' ').map((text) => parseStem(text, cue, language)),
  ),
);
const stemsByFirstPart = new Map();
for (const stem of stems) {
  const [{ text }] = stem.parts;
  stemsByFirstPart.set(text, [...(stemsByFirstPart.get(text) ?? []), stem]);
}

const isCorrectable = ({ parts, letters, cue }) =>
  parts.length === 1 && letters.length >= SHORTEST_MISSPELT && !NEVER_CORRECTED.includes(cue);

const longStems = new MiniSearch({ fields: ['letters'] });
longStems.addAll(stems.map((stem, id) => ({ ...stem, id })).filter(isCorrectable));

/** Most of these languages pile up endings, so a word is looked up by each of its beginnings. */
const beginningsOf = (word) =>
  Array.from({ length: Math.min(word.length, LONGEST_STEM) }, (_, index) => word.slice(0, index + 1));

const fits = ({ text, isBeginning }, word = '') => (isBeginning ? word.startsWith(text) : word === text);

const stemsAt = (words, start) =>
  beginningsOf(words[start])
    .flatMap((beginning) => stemsByFirstPart.get(beginning) ?? [])
    .filter(({ parts }) => parts.every((part, offset) => fits(part, words[start + offset])));

/** People don't always write in the language of the app, which only settles a tie. */
function languageOf(stemsOfWords, appLanguage) {
  const wordsIn = (language) =>
    stemsOfWords.filter((found) => found.some((stem) => stem.language === language)).length;
  return Object.keys(STEMS).reduce(
    (best, next) => (wordsIn(next) > wordsIn(best) ? next : best),
    appLanguage,
  );
}

function bestOf(found, language) {
  const isOwn = (stem) => stem.language === language;
  const isBorrowed = (stem) =>
    BORROWED_FROM.includes(stem.language) && stem.letters.length >= SHORTEST_BORROWED;
  return found
    .filter((stem) => isOwn(stem) || isBorrowed(stem) || stem.cue === 'plain')
    .sort(
      (a, b) => b.parts.length - a.parts.length || b.letters.length - a.letters.length || isOwn(b) - isOwn(a),
    )[0];
}

const swapsOf = (word) =>
  beginningsOf(word)
    .slice(2)
    .map(
      ({ length }) => word.slice(0, length - 2) + word[length - 1] + word[length - 2] + word.slice(length),
    );

/** The stem that a word would have with one letter put right, or two swapped back. */
function corrected(word, language) {
  const query = beginningsOf(word).filter((text) => text === word || text.length >= SHORTEST_MISSPELT);
  const found = longStems
    .search(query.join(' '), { fuzzy: 1 })
    .map(({ id }) => stems[id])
    .filter((stem) => stem.letters[0] === word[0])
    .filter(({ parts, letters }) => parts[0].isBeginning || word.length <= letters.length + 1);
  const swapped = swapsOf(word).flatMap((each) => stemsAt([each], 0).filter(isCorrectable));
  return bestOf([...found, ...swapped], language);
}

/** The `cues` in a question, in any of the six languages, and the number of `strangeWords` that no stem fits. */
export function readQuestion(question, appLanguage) {
  const words = wordsOf(question);
  const stemsOfWords = words.map((_, start) => stemsAt(words, start));
  const language = languageOf(stemsOfWords, appLanguage);
  const cues = new Set();
  let [corrections, strangeWords] = [0, 0];
  for (let at = 0; at < words.length;) {
    let stem = bestOf(stemsOfWords[at], language);
    if (!stem && corrections++ < MOST_CORRECTIONS) stem = corrected(words[at], language);
    if (stem) cues.add(stem.cue);
    else if (!/^\d/.test(words[at])) strangeWords += 1;
    at += stem?.parts.length ?? 1;
  }
  cues.delete('plain');
  const isPolite = cues.delete('courtesy');
  return { cues, strangeWords, isPolite };
}
