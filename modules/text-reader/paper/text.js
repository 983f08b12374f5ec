import { denoised } from '../image/grey.js';
import { isScreenshot } from '../page/screens.js';
import { mapInk, peaksAround, strokesOf } from '../printed/ink.js';
import { takeBoxes } from './boxes.js';
import { isUnderlined, takeRules } from './rules.js';
import { mapScreenInk } from './screenInk.js';
import { findTextLines } from './textLines.js';
import { createWordReader } from './words.js';

const COLOUR_FADE = 0.15;
// Print is darker than this, and than this share of the page's darkest. Watermarks and most guilloche are not.
const [FAINTEST_INK, FAINTEST_SHARE] = [36, 0.3];
const STROKE_SHARE = 0.48;
// About 2,500 characters. This bounds the time that a page of small print can take.
const MOST_COLUMNS = 30_000;

function wordBox(line, { from, to }) {
  const baseline = line.baseline + line.slope * ((from + to) / 2 - line.left);
  return { x: from, y: baseline - line.height, width: to - from, height: line.height };
}

/** The print on an upright page, as the `TextLine`s of domain/paperText. */
export function readText(page, ocr) {
  const ink = isScreenshot(page) ? mapScreenInk(page) : mapInk(page, COLOUR_FADE, denoised);
  const { readWords, readBoxed, columnsRead } = createWordReader(ocr);
  const boxed = takeBoxes(ink).map((group) => ({
    isBoxed: true,
    words: readBoxed(group).map(({ text, confidence }) => ({
      text,
      confidence,
      box: group.box,
    })),
  }));

  const peaks = peaksAround(ink, 1);
  const darkest = peaks.data.slice().sort()[Math.floor(peaks.data.length * 0.99)];
  const strokes = strokesOf(ink, peaks, Math.max(FAINTEST_INK, darkest * FAINTEST_SHARE), STROKE_SHARE);
  const rules = takeRules(strokes, ink);
  const printed = findTextLines(ink, strokes).map((line) => ({
    words: (columnsRead() < MOST_COLUMNS ? readWords(ink, line) : []).map(
      ({ text, confidence, latin, ...place }) => {
        const box = wordBox(line, place);
        return { text, confidence, latin, box, isUnderlined: isUnderlined(box, rules) };
      },
    ),
  }));
  return [...boxed, ...printed].filter(({ words }) => words.length > 0);
}
