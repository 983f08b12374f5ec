import { median, quantile } from '../mrz/numbers.js';

// A mark is the bounds of strokes that touch: a character, or a run of them that blur has joined.

// In heights of a capital. A monospaced date has gaps of over one.
const WIDEST_GAP = 1.9;
const MOST_SLOPES = 16;

const middleOf = ({ top, bottom }) => (top + bottom) / 2;
export const heightOf = ({ top, bottom }) => bottom - top;

/** Erases the strokes that touch `start`, a row at a time, and gives their bounds, area and darkest ink. */
function takeMark({ width, data: strokes }, start) {
  const mark = { left: width, right: 0, top: (start / width) | 0, bottom: 0, darkness: 0, area: 0 };
  const pending = [start];
  while (pending.length > 0) {
    let at = pending.pop();
    if (strokes[at] === 0) continue;
    const y = (at / width) | 0;
    const first = y * width;
    const [above, below] = [y > 0 ? -width : 0, first + width < strokes.length ? width : 0];
    while (at > first && strokes[at - 1] > 0) at -= 1;
    const from = at;
    for (; at < first + width && strokes[at] > 0; at += 1) {
      if (strokes[at] > mark.darkness) mark.darkness = strokes[at];
      strokes[at] = 0;
      if (strokes[at + above] > 0 && (at === from || strokes[at + above - 1] === 0)) pending.push(at + above);
      if (strokes[at + below] > 0 && (at === from || strokes[at + below - 1] === 0)) pending.push(at + below);
    }
    mark.left = Math.min(mark.left, from - first);
    mark.right = Math.max(mark.right, at - first);
    mark.bottom = Math.max(mark.bottom, y + 1);
    mark.area += at - from;
  }
  return mark;
}

/** The marks whose height is from `least` to `most`, from left to right. It leaves `strokes` blank. */
export function findMarks(strokes, { least, most }) {
  const marks = [];
  const { data } = strokes;
  for (let at = 0; at < data.length; at += 1) {
    if (data[at] === 0) continue;
    const mark = takeMark(strokes, at);
    if (heightOf(mark) >= least && heightOf(mark) <= most) marks.push(mark);
  }
  return marks.sort((a, b) => a.left - b.left);
}

function endOf(marks) {
  const recent = marks.slice(-3);
  const greatest = (measure) => Math.max(...recent.map(measure));
  return {
    marks,
    middles: recent.map(middleOf),
    height: greatest(heightOf),
    right: greatest(({ right }) => right),
    darkness: greatest(({ darkness }) => darkness),
  };
}

/** How badly a mark would continue a chain with this end; Infinity if it cannot. */
function misfit(mark, { middles, height, right, darkness }) {
  const gap = (mark.left - right) / height;
  if (gap > WIDEST_GAP) return Infinity;
  let drift = Infinity;
  for (const middle of middles) drift = Math.min(drift, Math.abs(middleOf(mark) - middle) / height);
  if (drift >= 0.35) return Infinity;
  const growth = Math.abs(Math.log(heightOf(mark) / height));
  const fading = Math.abs(Math.log(mark.darkness / darkness));
  const fits = growth < (gap > 0.8 ? 0.4 : 0.65) && fading < 0.6;
  return fits ? Math.max(0, gap) / 2 + 2 * drift + growth + fading : Infinity;
}

/** Sorts marks into chains of neighbours that are alike in height and darkness. */
export function chainMarks(marks) {
  const ends = [];
  for (const mark of marks) {
    let [best, least] = [ends.length, Infinity];
    for (let at = 0; at < ends.length; at += 1) {
      const cost = misfit(mark, ends[at]);
      if (cost < least) [best, least] = [at, cost];
    }
    const chain = ends[best]?.marks ?? [];
    chain.push(mark);
    ends[best] = endOf(chain);
  }
  return ends.map((end) => end.marks);
}

/** The median slope between far-apart marks, which descenders and accents cannot sway. */
function slopeOf(allMarks, width) {
  const marks = allMarks.filter((_, at) => at % Math.ceil(allMarks.length / MOST_SLOPES) === 0);
  const slopes = marks.flatMap((from) =>
    marks
      .filter((to) => to.left - from.left > width / 3)
      .map((to) => (2 * (to.bottom - from.bottom)) / (to.left + to.right - from.left - from.right)),
  );
  return slopes.length > 2 ? median(slopes) : 0;
}

/** The straight line through a chain. `baseline` is at its left end. */
export function toLine(marks) {
  const { left } = marks[0];
  const width = Math.max(...marks.map(({ right }) => right)) - left;
  const slope = slopeOf(marks, width);
  return {
    left,
    width,
    slope,
    baseline: median(marks.map((mark) => mark.bottom - slope * ((mark.left + mark.right) / 2 - left))),
    height: quantile(marks.map(heightOf), 0.75),
    darkness: median(marks.map(({ darkness }) => darkness)),
  };
}
