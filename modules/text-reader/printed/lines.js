import { quantile } from '../mrz/numbers.js';
import { peaksAround, strokesOf } from './ink.js';
import { chainMarks, findMarks, toLine } from './marks.js';

// Sizes are pixels of the straightened page, which has 12 to the millimetre.
const MARK_HEIGHTS = { least: 8, most: 56 };
const SMALLEST_LEGIBLE = 11;
const SMALLEST_VALUE = 18;
const FAINTEST_INK = 34;
// Of the page's darkest print. Captions are darker than this, and most guilloche is not.
const FAINTEST_SHARE = 0.33;
// A stroke is what is this dark beside the darkest ink near it, which cuts guilloche away from letters.
const STROKE_SHARE = 0.55;
// Strokes' cores part a value from a caption that blur has joined to it.
const CORE_SHARE = 0.75;
const STEEPEST_SLOPE = 0.12;
// In heights of a capital.
const BRIDGED_GAP = 1.5;
const LONGEST_ADDITION = 8;

export const mayBeValue = ({ height }) => height >= SMALLEST_VALUE;

function isStrokeAt(ink, { left, baseline, slope, height, darkness }, x) {
  const bottom = Math.round(baseline + slope * (x - left));
  let inked = 0;
  for (let y = bottom - height; y < bottom; y += 1) {
    if (ink.data[y * ink.width + x] > darkness * STROKE_SHARE) inked += 1;
  }
  return inked > height / 5;
}

/** Takes in characters at either end that were broken, or stuck to a stamp or a caption, and so not chained. */
function lengthen(ink, line) {
  const [left, right] = [-1, 1].map((step) => {
    const start = step < 0 ? line.left : line.left + line.width - 1;
    let end = start;
    for (let x = start; x >= 0 && x < ink.width && Math.abs(x - end) < line.height * BRIDGED_GAP; x += step) {
      if (isStrokeAt(ink, line, x)) end = x;
    }
    // Ink that goes on and on is a pattern or the portrait.
    return Math.abs(end - start) > line.height * LONGEST_ADDITION ? start : end;
  });
  return {
    ...line,
    left,
    width: right + 1 - left,
    baseline: line.baseline + line.slope * (left - line.left),
  };
}

function isPartOf(line, other) {
  const baselineThere = other.baseline + other.slope * (line.left - other.left);
  return (
    line.left > other.left - line.height / 2 &&
    line.left + line.width < other.left + other.width + line.height / 2 &&
    Math.abs(line.baseline - baselineThere) < other.height / 4 &&
    Math.abs(line.height - other.height) < other.height / 4 &&
    line.darkness < other.darkness * 1.3
  );
}

/** Lines of text on an ink map. `baseline` is at the left end, and `height` that of a capital. */
export function findLines(ink) {
  const peaks = peaksAround(ink, 1);
  const printDarkness = quantile(peaks.data, 0.96);
  const faintest = Math.max(FAINTEST_INK, printDarkness * FAINTEST_SHARE);
  const linesAt = (share) =>
    chainMarks(findMarks(strokesOf(ink, peaks, faintest, share), MARK_HEIGHTS)).map(toLine);
  const candidates = [...linesAt(STROKE_SHARE), ...linesAt(CORE_SHARE).filter(mayBeValue)]
    .filter(
      ({ width, height, slope }) =>
        height >= SMALLEST_LEGIBLE && width > 2 * height && Math.abs(slope) < STEEPEST_SLOPE,
    )
    .sort((a, b) => b.width - a.width);

  const lines = [];
  for (const line of candidates) {
    if (lines.some((other) => isPartOf(line, other))) continue;
    lines.push(line.darkness > printDarkness * STROKE_SHARE ? lengthen(ink, line) : line);
  }
  return lines;
}
