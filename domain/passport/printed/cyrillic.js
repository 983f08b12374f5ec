import { bestOf, confidenceOf, lettersOf } from './text.js';

const LEAST_CONFIDENCE = 0.8;
const PATRONYMIC = /^[А-ЯЁ]{2,}[ОЕ]В(ИЧ|НА)$/i;

// How passports spell each letter in Latin. The model knows only Russian letters, so it reads Tajik Ғ Қ Ҳ Ҷ
// and Kyrgyz Ң Ө Ү as the ones they are built on, whose spellings are listed with those.
const SPELLINGS = Object.fromEntries(
  `А:A Б:B В:V Г:G,GH Д:D Е:E,YE,IE,YO Ё:E,YO,IO Ж:ZH,J З:Z И:I,Y Й:I,Y,J К:K,Q Л:L М:M Н:N,NG О:O П:P Р:R С:S Т:T
  У:U Ф:F Х:KH,H,X Ц:TS,C Ч:CH,J Ш:SH Щ:SHCH Ъ:,IE Ы:Y,I Ь: Э:E,O Ю:YU,IU Я:YA,IA 9:O`
    .split(/\s+/)
    .map((entry) => [entry[0], entry.slice(2).split(',')]),
);
// What the Latin spelling reveals: a Tajik Ҷ, which Russian papers write with two letters, dots that were
// missed, and a Kyrgyz Ө that was read as Э or 9.
const CORRECTIONS = { 'Ч:J': 'ДЖ', 'Е:YO': 'Ё', 'Э:O': 'О', '9:O': 'О' };
const inRussian = (letter, spelling) => CORRECTIONS[`${letter}:${spelling}`] ?? letter;

/** The Cyrillic word in Russian letters, if it spells exactly the Latin one; otherwise null. */
function matchSpelling(cyrillic, latin) {
  if (cyrillic === '') return latin === '' ? '' : null;
  for (const spelling of SPELLINGS[cyrillic[0]] ?? []) {
    const rest = latin.startsWith(spelling)
      ? matchSpelling(cyrillic.slice(1), latin.slice(spelling.length))
      : null;
    if (rest !== null) return inRussian(cyrillic[0], spelling) + rest;
  }
  return null;
}

function findOnLine({ cyrillicWords, box }, latinWords) {
  const printed = cyrillicWords.flatMap(({ text }) => text.toUpperCase().match(/[А-ЯЁ9]+/g) ?? []);
  const words = latinWords.map((latin) => printed.map((word) => matchSpelling(word, latin)).find(Boolean));
  return words.every(Boolean) ? [{ value: words.join(' '), box, words: cyrillicWords }] : [];
}

/** A name as printed in Cyrillic: `{value, box}`, or null. Only a reading that spells the Latin name counts. */
export function findCyrillicName(lines, latinName) {
  if (!latinName) return null;
  const latinWords = latinName.split(/[ -]/).map(lettersOf);
  const best = bestOf(
    lines.flatMap((line) => findOnLine(line, latinWords)),
    ({ words }) => confidenceOf(words),
  );
  return best ? { value: best.value, box: best.box } : null;
}

/** For a page that has the patronymic in Cyrillic alone. A surname may end the same way. */
export function findCyrillicPatronymic(lines, surname) {
  const isPatronymic = ({ text, confidence }) =>
    confidence >= LEAST_CONFIDENCE &&
    PATRONYMIC.test(text) &&
    !matchSpelling(text.toUpperCase(), lettersOf(surname ?? ''));
  const line = lines.find(({ cyrillicWords }) => cyrillicWords.some(isPatronymic));
  return line ? { value: line.cyrillicWords.find(isPatronymic).text.toUpperCase(), box: line.box } : null;
}
