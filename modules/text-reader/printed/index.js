import { textOf } from '../../../domain/passport/printed/text.js';
import { mapInk } from './ink.js';
import { findLines, mayBeValue } from './lines.js';
import { cutStrip } from './strips.js';

export { createOcr } from './ocr.js';

// The straightened page's bottom 18.5 mm, in pixels, hold the zone, which must not confirm itself.
const ZONE_HEIGHT = 222;
// A page has about 30 lines. This bounds the time that a busy background can take.
const MOST_LINES = 60;

const CAPTION_LOOK = { wash: 0.15, capital: 16, stretch: 0.85, sharpen: 1.5, beside: 0.12 };
const FIRST_LOOK = { wash: 0.2, stretch: 0.9, beside: 0.12 };
const SECOND_LOOK = { wash: 0.25, capital: 17, stretch: 1, sharpen: 1, beside: 0.22 };
const NUMBER_LOOK = { wash: 0.3, stretch: 1.1, beside: 0.22 };
const CYRILLIC_LOOK = { wash: 0.2, stretch: 1, beside: 0.22 };

// The Latin model can be sure of a Cyrillic word, but then it finds none of these letters in it.
const mayBeCyrillic = ({ text, confidence }) =>
  confidence < 0.88 || (/[A-Z]{2}/.test(text) && !/[DFGLQRSVWZ]/.test(text));

const TITLE = /PASSPORT|REPUBLIC OF/;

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
  // Captions are often in colour, so only the second look fades it fully.
  const ink = mapInk(page, 0.4);
  const blackInk = mapInk(page, 1);

  function read(line) {
    const look = (map, how, model) =>
      ocr.readLine(cutStrip(map, line, how), model).map(({ text, confidence }) => ({ text, confidence }));
    const words = look(ink, mayBeValue(line) ? FIRST_LOOK : CAPTION_LOOK, 'eng');
    const isValue = mayBeValue(line) && /\w.*\w.*\w/.test(textOf(words)) && !TITLE.test(textOf(words));
    const hasNumber = /\d\d/.test(textOf(words));
    return {
      box: boxOf(line),
      size: line.height,
      words,
      secondWords: isValue || hasNumber ? look(blackInk, hasNumber ? NUMBER_LOOK : SECOND_LOOK, 'eng') : [],
      cyrillicWords:
        isValue && !/\d{4}/.test(textOf(words)) && words.some(mayBeCyrillic)
          ? look(ink, CYRILLIC_LOOK, 'rus')
          : [],
    };
  }

  return findLines(ink)
    .sort((a, b) => b.darkness - a.darkness)
    .slice(0, MOST_LINES)
    .map(read)
    .filter(({ words }) => words.length > 0);
}
