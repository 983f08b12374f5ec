import { bestOf, findRoughly, lettersOf, readingsOf, textOf } from './text.js';

// ICAO 9303 has every caption in English, French or Spanish. Uzbek's are in Latin letters too.
// The fields that are never looked up are here so that their captions are not taken for values.
const CAPTIONS = {
  issueDate: ['date of issue', 'issue date', 'issued on', 'date de delivrance', 'berilgan sanasi'],
  expiryDate: ['date of expiry', 'expiry date', 'valid until', 'expiration', 'amal qilish muddati'],
  birthDate: ['date of birth', 'birth date', 'date de naissance', 'tugilgan sanasi'],
  birthPlace: ['place of birth', 'birthplace', 'lieu de naissance', 'tugilgan joyi'],
  authority: ['authority', 'issued by', 'autorite', 'kim tomonidan berilgan'],
  issuePlace: ['place of issue'],
  patronymic: ['patronymic', 'fathers name', 'otasining ismi'],
  documentNumber: ['passport no', 'passport number', 'document no', 'pasport raqami'],
  surname: ['surname', 'familiyasi'],
  givenNames: ['given name'],
  other: ['nationality', 'signature', 'personal number', 'country code'],
};
const PHRASES = Object.entries(CAPTIONS).flatMap(([name, phrases]) =>
  phrases.map((phrase) => ({ name, letters: lettersOf(phrase) })),
);
const MOST_WRONG_SHARE = 0.25;

/** The phrases in one reading, from left to right. Of two that overlap, the better read is kept. */
function phrasesIn(words) {
  const lineLetters = lettersOf(textOf(words));
  const found = PHRASES.map(({ name, letters }) => {
    const { edits, end } = findRoughly(letters, lineLetters);
    return { name, start: end - letters.length, end, wrongShare: edits / letters.length };
  })
    .filter(({ wrongShare }) => wrongShare <= MOST_WRONG_SHARE)
    .sort((a, b) => a.wrongShare - b.wrongShare);
  const overlap = (one, other) => Math.min(one.end, other.end) - Math.max(one.start, other.start) > 2;
  return found
    .filter((phrase, index) => !found.slice(0, index).some((better) => overlap(phrase, better)))
    .sort((a, b) => a.end - b.end)
    .filter(({ name }, index, phrases) => name !== phrases[index + 1]?.name);
}

/**
 * The captions in a line, each with its part of the line's box: those of neighbouring columns may run
 * together. `rest` is the words after the last one.
 */
function captionsIn(line) {
  const readings = readingsOf(line).map((words) => ({ words, phrases: phrasesIn(words) }));
  const { words, phrases = [] } = bestOf(readings, (reading) => reading.phrases.length) ?? {};
  const lettersBefore = (index) => lettersOf(textOf(words.slice(0, index))).length;
  const placeOf = (letters) => line.box.x + (line.box.width * letters) / lettersBefore(words.length);
  return phrases.map(({ name, end }, index) => {
    const isLast = index === phrases.length - 1;
    const x = placeOf(phrases[index - 1]?.end ?? 0);
    return {
      ...line,
      name,
      box: { ...line.box, x, width: (isLast ? rightOf(line) : placeOf(end)) - x },
      rest: isLast ? words.filter((_, at) => lettersBefore(at) >= end) : [],
    };
  });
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

/** A value that follows its caption in one line is told from a translation by its digits or its capitals. */
function valueInLine({ words, rest, box, size }) {
  const isValue =
    /\d\d/.test(textOf(rest)) || (/[a-z]{3}/.test(textOf(words)) && /^[^a-z/]{3,}$/.test(textOf(rest)));
  return isValue ? { box, size, words: rest, secondWords: [], cyrillicWords: [], captions: [] } : null;
}

function valueNear(caption, lines) {
  const isValue = (line) => line?.captions.length === 0;
  const under = lineUnder(caption, lines.filter(isValue));
  const beside = lineBeside(caption, lines);
  const isAligned = under && under.box.x - caption.box.x < 4 * under.size;
  return isAligned || !isValue(beside) ? under : beside;
}

/** The lines that are not captions, each with the `field` that a caption gives it, or null. */
export function labelLines(printedLines) {
  const lines = printedLines.map((line) => ({ ...line, captions: captionsIn(line), field: null }));
  const inLine = [];
  for (const caption of lines.flatMap(({ captions }) => captions)) {
    const own = valueInLine(caption);
    if (own) inLine.push(own);
    const valueLine = own ?? valueNear(caption, lines);
    if (valueLine) valueLine.field = caption.name;
  }
  return [...lines.filter(({ captions }) => captions.length === 0), ...inLine];
}
