import { greater, viewOf } from '../image/grey.js';
import { median, quantile } from '../mrz/numbers.js';

// A mark is the bounds of strokes that touch: a character, or a run of them that blur has joined.

// In heights of a capital. A monospaced date has gaps of over one.
const WIDEST_GAP = 1.9;
const MOST_SLOPES = 16;

const middleOf = ({ top, bottom }) => (top + bottom) / 2;
export const heightOf = ({ top, bottom }) => bottom - top;

/** Notes in `runs` the left, right and darkest ink of each run of strokes in a row. Gives how many numbers that is. */
function findRuns(data, view, first, end, runs) {
  let count = 0;
  for (let at = first; at < end;) {
    while (at + 4 <= end && view.getInt32(at, true) === 0) at += 4;
    while (at < end && data[at] === 0) at += 1;
    if (at === end) break;
    runs[count] = at - first;
    let darkness = data[at];
    const even = Math.imul(darkness, 0x01010101);
    while (at + 4 <= end && view.getInt32(at, true) === even) at += 4;
    for (; at < end && data[at] > 0; at += 1) darkness = greater(darkness, data[at]);
    runs[count + 1] = at - first;
    runs[count + 2] = darkness;
    count += 3;
  }
  return count;
}

function grow(mark, left, right, bottom, darkness, area) {
  mark.left = Math.min(mark.left, left);
  mark.right = Math.max(mark.right, right);
  mark.bottom = Math.max(mark.bottom, bottom);
  mark.darkness = Math.max(mark.darkness, darkness);
  mark.area += area;
}

/** The marks whose height is from `least` to `most`, from left to right, each with its `area` and `darkness`. */
export function findMarks({ width, height, data }, { least, most }) {
  const view = viewOf(data);
  // Two marks that turn out to touch become the earlier one, which is then the other's owner.
  const [marks, owners] = [[], []];
  function ownerOf(index) {
    while (owners[index] !== index) index = owners[index] = owners[owners[index]];
    return index;
  }
  function join(kept, lost) {
    const { left, right, bottom, darkness, area } = marks[lost];
    grow(marks[kept], left, right, bottom, darkness, area);
    owners[lost] = kept;
    return kept;
  }

  // Once a run is part of a mark, its third number is that mark's index.
  function linkRow(y, runs, count, above, aboveCount) {
    for (let at = 0, first = 0; at < count; at += 3) {
      const left = runs[at];
      const right = runs[at + 1];
      while (first < aboveCount && above[first + 1] <= left) first += 3;
      let own = -1;
      for (let over = first; over < aboveCount && above[over] < right; over += 3) {
        const other = ownerOf(above[over + 2]);
        own = own < 0 || own === other ? other : join(Math.min(own, other), Math.max(own, other));
      }
      if (own < 0) {
        own = marks.length;
        owners.push(own);
        marks.push({ left, right, top: y, bottom: 0, darkness: 0, area: 0 });
      }
      grow(marks[own], left, right, y + 1, runs[at + 2], right - left);
      runs[at + 2] = own;
    }
  }

  const rows = [0, 1].map(() => new Int32Array(2 * width + 3));
  for (let y = 0, aboveCount = 0; y < height; y += 1) {
    const count = findRuns(data, view, y * width, (y + 1) * width, rows[y & 1]);
    linkRow(y, rows[y & 1], count, rows[1 - (y & 1)], aboveCount);
    aboveCount = count;
  }
  return marks
    .filter((mark, at) => owners[at] === at && heightOf(mark) >= least && heightOf(mark) <= most)
    .sort((a, b) => a.left - b.left);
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
