import { bestOf, findRoughly, lettersOf, readingsOf, textOf } from './text.js';

// ICAO 9303 has every caption in English, French or Spanish. Uzbek's are in Latin letters too.
// The fields that are never looked up are here so that their captions are not taken for values.
const CAPTIONS = {
  issueDate: ['date of issue', 'issue date', 'issued on', 'date de delivrance', 'berilgan sanasi'],
  expiryDate: ['date of expiry', 'expiry date', 'valid until', 'expiration', 'amal qilish muddati'],
  birthDate: ['date of birth', 'birth date', 'date de naissance', 'tugilgan sanasi'],
  birthPlace: ['place of birth', 'birthplace', 'lieu de naissance', 'tugilgan joyi'],
  authority: ['authority', 'place of issue', 'issued by', 'autorite', 'kim tomonidan berilgan'],
  patronymic: ['patronymic', 'fathers name', 'otasining ismi'],
  documentNumber: ['passport no', 'passport number', 'document no', 'pasport raqami'],
  surname: ['surname', 'familiyasi'],
  givenNames: ['given name'],
  other: ['nationality', 'signature', 'personal no', 'country code'],
};
const PHRASES = Object.entries(CAPTIONS).flatMap(([name, phrases]) =>
  phrases.map((phrase) => ({ name, letters: lettersOf(phrase) })),
);
const MOST_WRONG_SHARE = 0.22;

/** Which field's caption a line holds, and the words that follow it there; null for any other line. */
function readCaption(line) {
  const matches = readingsOf(line).flatMap((words) => {
    const lineLetters = lettersOf(textOf(words));
    return PHRASES.map(({ name, letters }) => {
      const { edits, end } = findRoughly(letters, lineLetters);
      return { name, words, end, wrongShare: edits / letters.length };
    });
  });
  const best = bestOf(matches, ({ wrongShare }) => -wrongShare);
  if (!best || best.wrongShare > MOST_WRONG_SHARE) return null;
  const isPast = (_, index) => lettersOf(textOf(best.words.slice(0, index))).length >= best.end;
  return { name: best.name, rest: best.words.filter(isPast) };
}

const rightOf = ({ box }) => box.x + box.width;
const middleOf = ({ box }) => box.y + box.height / 2;
const overlapOf = (one, other) => Math.min(rightOf(one), rightOf(other)) - Math.max(one.box.x, other.box.x);

/** The line that stands right under another. Small print between them, such as a translation, is passed over. */
export function lineUnder(upper, lines) {
  const dropTo = (line) => (middleOf(line) - middleOf(upper)) / ((line.size + upper.size) / 2);
  const under = lines.filter(
    (line) =>
      line.size > upper.size * 0.85 && dropTo(line) > 0.7 && dropTo(line) < 3.3 && overlapOf(upper, line) > 0,
  );
  return bestOf(
    under,
    (line) => overlapOf(upper, line) / upper.box.width + line.size / upper.size - dropTo(line) / 2,
  );
}

function lineBeside(caption, lines) {
  const beside = lines.filter(
    (line) =>
      line.box.x >= rightOf(caption) && Math.abs(middleOf(line) - middleOf(caption)) < line.size * 0.6,
  );
  return bestOf(beside, ({ box }) => -box.x);
}

/** A value follows its caption in the same line, or stands under it, or failing that beside it. */
function valueLineOf(captionLine, lines) {
  const { rest } = captionLine.caption;
  const isCapitalCaption = !/[a-z]{3}/.test(textOf(captionLine.words));
  if (/\d\d/.test(textOf(rest)) || (!isCapitalCaption && /^[^a-z/]{3,}$/.test(textOf(rest)))) {
    return { ...captionLine, words: rest, secondWords: [], cyrillicWords: [], caption: null };
  }
  const under = lineUnder(
    captionLine,
    lines.filter(({ caption }) => !caption),
  );
  const beside = lineBeside(captionLine, lines);
  const isUnderAligned = under && under.box.x - captionLine.box.x < 4 * under.size;
  return isUnderAligned || !beside || beside.caption ? under : beside;
}

/** The page's lines, with `caption` on those that are one, and `field` on those that a caption names. */
export function labelLines(readLines) {
  const lines = readLines.map((line) => ({ ...line, caption: readCaption(line), field: null }));
  for (const captionLine of lines.filter(({ caption }) => caption)) {
    const valueLine = valueLineOf(captionLine, lines);
    if (!valueLine) continue;
    valueLine.field = captionLine.caption.name;
    if (!lines.includes(valueLine)) lines.push(valueLine);
  }
  return lines;
}
