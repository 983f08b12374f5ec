// Cards are the small exercises beside the bank: words, letters and listening drills. They are marked and
// repeated as items are, but tell the forecast nothing.
import { withoutStress } from './marking.js';
import { inStudyOrder, ROUND_LENGTH } from './practice.js';
import { shuffled } from './shuffle.js';

/**
 * @typedef {object} Card
 * @property {string} id Of its progress record.
 * @property {'meaning' | 'letter' | 'spelling' | 'heard'} asks
 * @property {string} russian With its stress.
 * @property {string} sound
 * @property {string} text The right option.
 * @property {string[]} rivals The texts from which the wrong options are drawn.
 * @property {string} [meaning]
 */

const WRONG_OPTIONS = 2;

// A record's id is ASCII, and spelling in Latin would make one word of «брат» and «брать».
const idOf = (kind, word) =>
  `${kind}-${[...word].map((letter) => letter.charCodeAt(0).toString(36)).join('')}`;

/** With no `meanings`, as when the app is in Russian, a word is asked by ear. */
export function wordCards(deck, meanings) {
  const rivals = deck.map(({ word }) => meanings[word] ?? word);
  return deck.map(({ word, stressed }, index) => ({
    id: idOf('word', word),
    asks: meanings[word] ? 'meaning' : 'spelling',
    russian: stressed,
    sound: word,
    text: rivals[index],
    rivals,
  }));
}

/** A letter's sound in Devanagari, in Uzbek spelling or in plain Latin letters. The two signs have none. */
export const readingOf = ({ readsAs }, language) => readsAs?.[language] ?? readsAs?.en;

/** One lesson's letters by their sound, then their words by ear. */
export function letterCards({ letters }, language, meanings) {
  const soundOf = (entry) => readingOf(entry, language);
  const voiced = letters.filter(soundOf);
  const words = letters.map(({ word }) => withoutStress(word));
  return [
    ...voiced.map((entry) => ({
      id: idOf('letter', entry.letter),
      asks: 'letter',
      russian: `${entry.letter.toUpperCase()} ${entry.letter}`,
      sound: entry.sound,
      text: soundOf(entry),
      rivals: voiced.map(soundOf),
    })),
    ...letters.map((entry, index) => ({
      id: idOf('reading', words[index]),
      asks: 'spelling',
      russian: entry.word,
      sound: entry.wordSound,
      text: words[index],
      rivals: words,
      meaning: meanings[words[index]],
    })),
  ];
}

/** A drill's `sets` hold phrases that are easily confused. One with no figures to show is known by its meaning. */
export function drillCards({ sets }, meanings) {
  const textOf = ({ sound, figures }) => figures ?? meanings[sound];
  return sets.flatMap((set) =>
    set.map((phrase) => ({
      id: phrase.sound,
      asks: 'heard',
      russian: phrase.russian,
      sound: phrase.sound,
      text: textOf(phrase),
      rivals: set.map(textOf),
    })),
  );
}

const sensesOf = (text) => text.toLowerCase().split(/\s*[,;(]\s*/);

/** A card with options, as a round asks it. A synonym of the answer is never offered as wrong. */
export function asQuestion({ text, rivals, ...card }, random = Math.random) {
  const texts = [text];
  for (const rival of shuffled(rivals, random)) {
    if (texts.length > WRONG_OPTIONS) break;
    if (!texts.flatMap(sensesOf).some((sense) => sensesOf(rival).includes(sense))) texts.push(rival);
  }
  const options = texts.map((each, index) => ({ id: 'abc'[index], text: each }));
  return { ...card, kind: 'card', options: shuffled(options, random), answer: 'a' };
}

/** Due cards first, then new ones in the order given. */
export const cardRound = (study, cards, random = Math.random) =>
  inStudyOrder(study, cards)
    .slice(0, ROUND_LENGTH)
    .map((card) => asQuestion(card, random));

/** A lesson of the alphabet is behind the learner once each of its words has been tried. */
export const isLessonDone = ({ progress }, { letters }) =>
  letters.every(({ word }) => progress.get(idOf('reading', withoutStress(word)))?.seen);
