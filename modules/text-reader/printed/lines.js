import { peaksAround, withBlocks } from './ink.js';

// Sizes are pixels of the straightened page, which has 12 to the millimetre.
const [LEAST_HEIGHT, MOST_HEIGHT] = [8, 56];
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
// In heights of a capital. A monospaced date has gaps of over one.
const WIDEST_GAP = 1.9;
const BRIDGED_GAP = 1.5;
const LONGEST_ADDITION = 8;

export const mayBeValue = ({ height }) => height >= SMALLEST_VALUE;

const middleOf = ({ top, bottom }) => (top + bottom) / 2;
const heightOf = ({ top, bottom }) => bottom - top;
const quantile = (values, share) => values.sort((a, b) => a - b)[Math.floor((values.length - 1) * share)];

/** Erases the strokes that touch `start`, and gives their bounds and darkest ink. */
function takeMark({ width, data: strokes }, start) {
  const mark = { left: width, right: 0, top: Infinity, bottom: 0, darkness: 0 };
  const pending = [start];
  while (pending.length > 0) {
    const at = pending.pop();
    if (!strokes[at]) continue;
    const [x, y] = [at % width, (at / width) | 0];
    mark.left = Math.min(mark.left, x);
    mark.right = Math.max(mark.right, x + 1);
    mark.top = Math.min(mark.top, y);
    mark.bottom = Math.max(mark.bottom, y + 1);
    mark.darkness = Math.max(mark.darkness, strokes[at]);
    strokes[at] = 0;
    if (x > 0 && strokes[at - 1]) pending.push(at - 1);
    if (x < width - 1 && strokes[at + 1]) pending.push(at + 1);
    if (strokes[at - width]) pending.push(at - width);
    if (strokes[at + width]) pending.push(at + width);
  }
  return mark;
}

/** Characters, and runs of them that blur has joined, from left to right. */
function findMarks(strokes) {
  const marks = [];
  for (let at = 0; at < strokes.data.length; at += 1) {
    if (strokes.data[at]) marks.push(takeMark(strokes, at));
  }
  return marks
    .filter((mark) => heightOf(mark) >= LEAST_HEIGHT && heightOf(mark) <= MOST_HEIGHT)
    .sort((a, b) => a.left - b.left);
}

/** How badly a mark would continue a chain; Infinity if it cannot. */
function misfit(mark, chain) {
  const recent = chain.slice(-3);
  const height = Math.max(...recent.map(heightOf));
  const gap = (mark.left - Math.max(...recent.map(({ right }) => right))) / height;
  if (gap > WIDEST_GAP) return Infinity;
  const drift = Math.min(...recent.map((other) => Math.abs(middleOf(mark) - middleOf(other)))) / height;
  const growth = Math.abs(Math.log(heightOf(mark) / height));
  const fading = Math.abs(Math.log(mark.darkness / Math.max(...recent.map(({ darkness }) => darkness))));
  const fits = drift < 0.35 && growth < (gap > 0.8 ? 0.4 : 0.65) && fading < 0.6;
  return fits ? Math.max(0, gap) / 2 + 2 * drift + growth + fading : Infinity;
}

function chainMarks(marks) {
  const chains = [];
  for (const mark of marks) {
    const misfits = chains.map((chain) => misfit(mark, chain));
    const least = Math.min(...misfits);
    if (least < Infinity) chains[misfits.indexOf(least)].push(mark);
    else chains.push([mark]);
  }
  return chains;
}

/** The median slope between far-apart marks, which descenders and accents cannot sway. */
function slopeOf(marks, width) {
  const slopes = marks.flatMap((from) =>
    marks
      .filter((to) => to.left - from.left > width / 3)
      .map((to) => (2 * (to.bottom - from.bottom)) / (to.left + to.right - from.left - from.right)),
  );
  return slopes.length > 2 ? quantile(slopes, 0.5) : 0;
}

function toLine(marks) {
  const { left } = marks[0];
  const width = Math.max(...marks.map(({ right }) => right)) - left;
  const slope = slopeOf(marks, width);
  const bottoms = marks.map((mark) => mark.bottom - slope * ((mark.left + mark.right) / 2 - left));
  return {
    left,
    width,
    slope,
    baseline: quantile(bottoms, 0.5),
    height: quantile(marks.map(heightOf), 0.75),
    darkness: quantile(
      marks.map(({ darkness }) => darkness),
      0.5,
    ),
  };
}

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
  const printDarkness = quantile(peaks.data.slice(), 0.96);
  const faintest = Math.max(FAINTEST_INK, printDarkness * FAINTEST_SHARE);
  const linesAt = (share) => {
    const strokes = withBlocks(ink, peaks, (value, peak) =>
      peak > faintest && value > peak * share ? value : 0,
    );
    return chainMarks(findMarks(strokes)).map(toLine);
  };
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
