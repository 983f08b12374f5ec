import { mapInk } from './ink.js';
import { findLines } from './lines.js';
import { cutStrip } from './strips.js';

export { createOcr } from './ocr.js';

// Sizes are pixels of the straightened page. Its bottom holds the zone, which must not confirm itself.
const ZONE_HEIGHT = 222;
const SMALLEST_LEGIBLE = 11;
const SMALLEST_VALUE = 18;
// A page has about 30 lines. This bounds the time that a busy background can take.
const MOST_LINES = 60;
const PLAINLY_LATIN = 0.9;

const FIRST_LOOK = { wash: 0.2, stretch: 0.9, beside: 0.12 };
const SECOND_LOOK = { wash: 0.3, stretch: 1.1, beside: 0.22 };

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
 * Only what may be a value is read again: from a differently cleaned image, and with the Cyrillic model.
 */
export function readPrinted(pagePixels, ocr) {
  const page = { ...pagePixels, height: pagePixels.height - ZONE_HEIGHT };
  const ink = mapInk(page, 0.4);
  const blackInk = mapInk(page, 1);

  function read(line) {
    const strip = cutStrip(ink, line, FIRST_LOOK);
    const words = ocr.readLine(strip, 'eng');
    const isLarge = line.height >= SMALLEST_VALUE;
    const hasNumber = words.some(({ text }) => /\d\d/.test(text));
    const isDoubtful = words.some(({ confidence }) => confidence < PLAINLY_LATIN);
    return {
      box: boxOf(line),
      size: line.height,
      words,
      secondWords: isLarge || hasNumber ? ocr.readLine(cutStrip(blackInk, line, SECOND_LOOK), 'eng') : [],
      cyrillicWords: isLarge && isDoubtful ? ocr.readLine(strip, 'rus') : [],
    };
  }

  return findLines(ink)
    .filter(({ height }) => height >= SMALLEST_LEGIBLE)
    .sort((a, b) => b.darkness - a.darkness)
    .slice(0, MOST_LINES)
    .map(read)
    .filter(({ words }) => words.length > 0);
}
