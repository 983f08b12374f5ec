import { transliterate } from '../transliterate.js';
import { asciiDigits } from '../typing.js';

// Many keyboards lack the national letters, and some Hindi vowels are often swapped.
const PLAIN = {
  ҳ: 'h',
  х: 'h',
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
  'ी': 'ि',
  'ॉ': 'ा',
  ई: 'इ',
};
// Uzbek and Russian are typed in either alphabet.
const SOUNDS = { x: 'h', q: 'k', zh: 'j', w: 'v', y: 'i', न्: 'ं' };
const SOUND = new RegExp(Object.keys(SOUNDS).join('|'), 'g');

// Short words keep their double letters, or "INN" would be "in".
const undoubled = (word) => (word.length > 3 ? word.replace(/(\p{L})\1+/gu, '$1') : word);

/** The words of a text, spelt so that the usual ways of typing a word come out the same. */
export function wordsOf(text) {
  const plain = asciiDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/\u093c|['`ʻʼ‘’\p{Cf}]/gu, '')
    .replace(/./gu, (letter) => PLAIN[letter] ?? letter);
  const spelt = transliterate(plain).replace(SOUND, (sound) => SOUNDS[sound]);
  return (spelt.match(/[\p{L}\p{M}]+|\d+/gu) ?? []).map(undoubled);
}
