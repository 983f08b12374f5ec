import { withDigits } from '../../../domain/paperText/sheet.js';
import { cutStrip } from '../printed/strips.js';

const TIGHT = { above: 0.2, below: 0.33 };
// Small and narrow, which is quick, and good enough for words. Numbers are then read until two looks agree.
const FIRST_LOOK = {
  model: 'rus',
  capital: 16,
  stretch: 0.95,
  wash: 0.03,
  sharpen: 2.2,
  beside: 0.25,
  reach: TIGHT,
};
const LATIN_LOOK = { ...FIRST_LOOK, model: 'eng', capital: 18, stretch: 0.95, wash: 0.1, sharpen: 1.5 };
const LOOKS = [
  FIRST_LOOK,
  LATIN_LOOK,
  { ...FIRST_LOOK, capital: 20, stretch: 1, wash: 0.15, sharpen: 1 },
  { ...LATIN_LOOK, capital: 22, stretch: 0.85, wash: 0, sharpen: 2.5 },
];
const [DOUBTFUL, AGREED] = [0.6, 0.8];
// No field holds ООО read as noughts, a clause's number, a day of birth or a bank account.
const NO_VALUE = /^([0О]{3}|\d\.(\d\d?\.)?|\d\d\.\d\d\.19\d\d|(031|301|40\d)\d{17})$/;
// Heights of a capital, in pixels.
const [SMALL_PRINT, LARGE_PRINT] = [13, 28];
const [LARGE_PRINT_WASH, LARGE_PRINT_SQUEEZE] = [0.22, 0.15];

const digitsOf = (words) => words.map(({ text }) => withDigits(text).replace(/\D/g, '')).join('');
const isNumber = (word) =>
  digitsOf([word]).length >= Math.min(4, word.text.length / 5) && !/^[А-Яа-я(]+\d$|[$]/.test(word.text);
const leastConfidence = (words) => Math.min(...words.map(({ confidence }) => confidence));
const namesIn = (words) =>
  words.filter(({ text }) => /^.?([А-Я-]{4,}|[А-Я][а-я]+(ов|ев|ва|ич|на))[^А-Яа-я/]*$/.test(text));

/** Small print needs sharpening. Large print can be read narrower, and is rid of the guilloche behind it. */
function suitedTo({ height }, look) {
  const smallness = Math.max(0, Math.min(1, (LARGE_PRINT - height) / (LARGE_PRINT - SMALL_PRINT)));
  return {
    ...look,
    stretch: look.stretch * (1 - LARGE_PRINT_SQUEEZE * (1 - smallness)),
    sharpen: look.sharpen * smallness,
    wash: look.wash + LARGE_PRINT_WASH * (1 - smallness),
  };
}

/** Splits words into runs that are all numbers, or all not. */
function runsOf(words) {
  const runs = [];
  words.forEach((word, at) => {
    if (at > 0 && isNumber(word) === isNumber(words[at - 1])) runs[runs.length - 1].push(word);
    else runs.push([word]);
  });
  return runs;
}

/** The clearest column of a line near `x`, since the models place a word only roughly. */
function gapNear({ width, data }, line, x) {
  const bottom = Math.round(line.baseline + line.slope * (x - line.left));
  const [reach, half] = [0.5, 0.15].map((share) => Math.ceil(line.height * share));
  let [best, least] = [x, Infinity];
  for (let middle = Math.round(x) - reach; middle <= x + reach; middle += 1) {
    let inked = Math.abs(middle - x);
    for (let y = Math.round(bottom - line.height); y < bottom; y += 1) {
      for (let at = y * width + middle - half; at <= y * width + middle + half; at += 1) inked += data[at];
    }
    if (inked < least) [best, least] = [middle, inked];
  }
  return best;
}

/**
 * Takes looks until two have the same `keyOf` their words, one from each model. A model repeats its own
 * mistakes, so it is believed alone only if the other can't make up its mind.
 */
function agreeOn(looks, wordsOf, keyOf) {
  const models = new Set(looks.map(({ model }) => model));
  const readings = [];
  const alike = ({ key }) => readings.filter((other) => key && other.key === key);
  for (const look of looks) {
    const words = wordsOf(look);
    readings.push({ model: look.model, words, key: keyOf(words) });
    const same = alike(readings[readings.length - 1]);
    if (same.length > 1 && new Set(same.map(({ model }) => model)).size === models.size)
      return { agreed: same[0], readings };
  }
  // The Russian model takes a slash, a rule or ₽ for one more digit.
  const seesSign = ({ key, words }) =>
    key.length + 1 === readings[0].key.length && words.some(({ text }) => /[/|P]/.test(text));
  const repeated = readings.filter((reading) => alike(reading).length > 1);
  return { agreed: repeated.length === 2 ? repeated[0] : repeated.find(seesSign), readings };
}

/**
 * Gives `readWords(ink, line)`, whose words are `{text, confidence, from, to}`, and `columnsRead()`.
 * A number that no two looks agree on has a confidence of 0. `latin` is a word as the Latin model has it.
 */
export function createWordReader(ocr) {
  let columns = 0;

  function read(ink, line, look, part) {
    const strip = cutStrip(ink, line, { ...suitedTo(line, look), ...(part && { beside: 0 }) }, part);
    columns += strip.width;
    return ocr.readLine(strip, look.model).map(({ left, width, ...word }) => ({
      ...word,
      from: strip.placeOf(left),
      to: strip.placeOf(left + width),
    }));
  }

  function confirm(ink, line, first, part) {
    const { agreed, readings } = agreeOn(
      LOOKS,
      (look) => (look === FIRST_LOOK ? first : read(ink, line, look, part)),
      digitsOf,
    );
    const seconders = (word, words) =>
      words.filter((other) => isNumber(other) && digitsOf([other]) === digitsOf([word]));
    const inLatin = readings.filter(({ model }) => model === 'eng').flatMap(({ words }) => words);
    // Cut out of its line, a digit or two may be read short. Only another number speaks against the first look.
    const key = digitsOf(first);
    const rivals = readings.filter((other) => other.key.length >= key.length);
    const isUnopposed = key.length <= 2 && rivals.length > 1 && rivals.every((other) => other.key === key);
    return (agreed?.words ?? first).map((word) => {
      const latin = seconders(word, inLatin)[0]?.text;
      return { ...word, latin, confidence: agreed || latin || isUnopposed ? AGREED : 0 };
    });
  }

  /** A short line with a doubtful name in it gets a second look. */
  function readLine(ink, line) {
    const first = read(ink, line, FIRST_LOOK);
    const least = leastConfidence(namesIn(first));
    if (least > DOUBTFUL || first.length > 6 || first.some(({ text }) => text.includes('/'))) return first;
    const second = read(ink, line, LOOKS[2]);
    return namesIn(second).length >= namesIn(first).length && leastConfidence(namesIn(second)) > least
      ? second
      : first;
  }

  function readWords(ink, line) {
    const runs = runsOf(readLine(ink, line));
    const margin = line.height * LATIN_LOOK.beside;
    const startOf = (at) => {
      if (at === 0 || at === runs.length)
        return at === 0 ? line.left - margin : line.left + line.width + margin;
      return gapNear(ink, line, runs[at][0].from - margin);
    };
    return runs.flatMap((run, at) => {
      const part = isNumber(run[0]) &&
        !NO_VALUE.test(run.map(({ text }) => text).join(' ')) && [startOf(at), startOf(at + 1)];
      return part && part[1] > part[0] ? confirm(ink, line, run, part) : run;
    });
  }

  /** What stands in a group of boxes. The number of its characters is known, which is a check on each look. */
  function readBoxed({ ink, line, count, leadCount }) {
    function textOf(words) {
      const text = words
        .map((word) => word.text.toUpperCase())
        .join(leadCount > 0 ? '' : ' ')
        .replace(/^[^\wА-Я]+|[^\wА-Я]+$/g, '');
      const own = text.slice(leadCount);
      const isDigits = /^[\dОЗ ]+$/.test(own) && /\d/.test(text);
      if (text.replace(/ /g, '').length !== leadCount + count || /[A-Z]/.test(own)) return '';
      return isDigits ? own.replace(/О/g, '0').replace(/З/g, '3').replace(/ /g, '') : own;
    }
    const first = read(ink, line, FIRST_LOOK);
    const isWords = count > 4 && !first.some(isNumber);
    const isClear = isWords && textOf(first) && first.every(({ confidence }) => confidence > AGREED);
    const looks = isWords
      ? LOOKS.map((look) => (look.model === 'rus' ? look : { ...look, model: 'rus' }))
      : LOOKS;
    const words = isClear
      ? first
      : agreeOn(looks, (look) => (look === FIRST_LOOK ? first : read(ink, line, look)), textOf).agreed?.words;
    return [
      words ? { text: textOf(words), confidence: AGREED } : { text: textOf(first) || '?', confidence: 0 },
    ];
  }

  return { readWords, readBoxed, columnsRead: () => columns };
}
