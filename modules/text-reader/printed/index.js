import { isConfident } from '../../../domain/passport/printed/secondOpinion.js';
import { textOf } from '../../../domain/passport/printed/text.js';
import { findValueLines } from '../../../domain/passport/printed/valueLines.js';
import { mapInk } from './ink.js';
import { findLines, mayBeValue } from './lines.js';
import { cutStrip } from './strips.js';

export { createOcr } from './ocr.js';

// The straightened page's bottom 18.5 mm, in pixels, hold the zone, which must not confirm itself.
const ZONE_HEIGHT = 222;
// A page has about 30 lines. This bounds the time that a busy background can take.
const MOST_LINES = 60;

const CAPTION_LOOK = { wash: 0.15, capital: 15, stretch: 0.8, sharpen: 1.5, beside: 0.12 };
const FIRST_LOOK = { wash: 0.2, capital: 18, stretch: 0.9, beside: 0.12 };
const SECOND_LOOK = { wash: 0.25, capital: 17, stretch: 1, sharpen: 1, beside: 0.22 };
const NUMBER_LOOK = { wash: 0.3, stretch: 1.1, beside: 0.22 };
const CYRILLIC_LOOK = { wash: 0.2, stretch: 1, beside: 0.22 };

// The Latin model can be sure of a Cyrillic word, but then it finds none of these letters in it.
const mayBeCyrillic = ({ text, confidence }) =>
  confidence < 0.88 || (/[A-Z]{2}/.test(text) && !/[DFGLQRSVWZ]/.test(text));

/** In a line of two languages whose second is Latin, the part up to the slash. */
function cyrillicPart({ left }, words) {
  const slash = words.findIndex(({ text }) => text === '/');
  const rest = words.slice(slash + 1);
  return slash > 0 && rest.length > 0 && !rest.some(mayBeCyrillic) ? [left, words[slash].to] : undefined;
}

const withoutPlaces = (words) => words.map(({ text, confidence }) => ({ text, confidence }));

function boxOf({ left, width, baseline, height, slope }) {
  const fall = slope * width;
  return {
    x: left,
    y: Math.round(baseline - height + Math.min(0, fall)),
    width,
    height: Math.round(height + Math.abs(fall)),
  };
}

/**
 * Reads the page that `straightenPage` gave, line by line, with the `ocr` from `createOcr`.
 * Each line is `{box, size, words, secondWords, cyrillicWords}`, and each word `{text, confidence}`.
 * Only what may be a value is read again: with the Cyrillic model, and from a differently cleaned image
 * unless it repeats the `zoneLines`.
 */
export function readPrinted(pagePixels, ocr, zoneLines = []) {
  const page = { ...pagePixels, height: pagePixels.height - ZONE_HEIGHT };
  // Captions are often in colour, so only the second look fades it fully.
  const ink = mapInk(page, 0.4);
  const blackInk = mapInk(page, 1);

  function look(map, place, how, model, part) {
    const strip = cutStrip(map, place, how, part);
    return ocr.readLine(strip, model).map((word) => ({ ...word, to: strip.placeOf(word.left + word.width) }));
  }

  const lines = findLines(ink)
    .sort((a, b) => b.darkness - a.darkness)
    .slice(0, MOST_LINES)
    .map((place) => ({
      place,
      box: boxOf(place),
      size: place.height,
      words: look(ink, place, mayBeValue(place) ? FIRST_LOOK : CAPTION_LOOK, 'eng'),
      secondWords: [],
      cyrillicWords: [],
    }))
    .filter(({ words }) => words.length > 0);

  for (const { line, field, isSettled } of findValueLines(lines, zoneLines)) {
    const { place, words } = line;
    const hasNumber = /\d\d/.test(textOf(words));
    if (!isSettled && (hasNumber || mayBeValue(place)))
      line.secondWords = look(blackInk, place, hasNumber ? NUMBER_LOOK : SECOND_LOOK, 'eng');
    const needsRussian = /\d{4}/.test(textOf(words))
      ? !isSettled &&
        field !== 'authority' &&
        ![words, line.secondWords].some((all) => all.every(isConfident))
      : mayBeValue(place) && words.some(mayBeCyrillic);
    if (needsRussian) line.cyrillicWords = look(ink, place, CYRILLIC_LOOK, 'rus', cyrillicPart(place, words));
  }

  return lines.map(({ box, size, words, secondWords, cyrillicWords }) => ({
    box,
    size,
    words: withoutPlaces(words),
    secondWords: withoutPlaces(secondWords),
    cyrillicWords: withoutPlaces(cyrillicWords),
  }));
}
