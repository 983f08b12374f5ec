import { highest, median, quantile, range, sum } from '../mrz/numbers.js';
import { chainMarks, findMarks, heightOf, toLine } from '../printed/marks.js';
import { baselineAt } from '../printed/strips.js';

const MARK_HEIGHTS = { least: 5, most: 130 };
const SMALLEST_LEGIBLE = 7;
const STEEPEST_SLOPE = 0.3;
// In heights of a capital: the gap that a line crosses, the spacing of its bends, and the shortest with a slope.
const [JOINED_GAP, BEND_SPACING, SHORTEST_SLOPED] = [1.5, 14, 5];
// Of a line's darkness. Thin strokes are this faint, and break up into no mark at all.
const FAINT_SHARE = 0.4;

const middleOf = ({ left, right }) => (left + right) / 2;

/** How far under a straight line's baseline the ink really ends, between two columns. */
function dropBetween({ width, data }, line, from, to) {
  const reach = Math.ceil(line.height * 0.45);
  const rows = new Float64Array(2 * reach + 4);
  for (let x = Math.round(from); x < to; x += 1) {
    const top = Math.round(baselineAt(line, x)) - reach - 2;
    for (let row = 0; row < rows.length; row += 1) rows[row] += data[(top + row) * width + x] ?? 0;
  }
  const fallAt = (at) => rows[at] + 2 * rows[at + 1] - 2 * rows[at + 2] - rows[at + 3];
  return highest(range(0, 2 * reach + 1), fallAt) - reach;
}

/** Where a line's ink ends, going left or right by `step`. It stops at a table's upright rule, or a picture. */
function endOf({ width, data }, line, step) {
  const least = line.darkness * FAINT_SHARE;
  const height = Math.round(line.height);
  const rises = [Math.round(height * 1.25), height >> 1, -(height >> 2)];
  const isTall = (at) => rises.every((rise) => data[at - rise * width] > least * 0.6);
  let end = step < 0 ? line.left : line.left + line.width - 1;
  for (let x = end; x >= 0 && x < width && Math.abs(x - end) < height * 0.9; x += step) {
    const foot = Math.round(baselineAt(line, x)) * width + x;
    if (isTall(foot + step) || isTall(foot + 2 * step)) break;
    for (let rise = 1; rise <= height; rise += 1) if (data[foot - rise * width] > least) end = x;
  }
  return end;
}

/** A line whose `height` is its capitals', though most letters are small, and whose baseline bends with the paper. */
function measure(ink, marks) {
  const straight = toLine(marks);
  if (
    straight.width < SHORTEST_SLOPED * straight.height ||
    Math.abs(straight.slope) * straight.width < straight.height * 0.4
  )
    straight.slope = 0;
  straight.baseline = median(
    marks.map((mark) => mark.bottom - straight.slope * (middleOf(mark) - straight.left)),
  );
  const count = Math.round(straight.width / straight.height / BEND_SPACING);
  const placeOf = (at) => straight.left + straight.width * Math.max(0, Math.min(1, at / count));
  const bends = range(0, Math.max(1, count) + 1).map((at) =>
    dropBetween(ink, straight, placeOf(at - 1.01), placeOf(at + 1)),
  );
  const line = {
    ...straight,
    bends,
    marks,
    darkness: quantile(
      marks.map(({ darkness }) => darkness),
      0.5,
    ),
  };
  const rises = marks.map((mark) => baselineAt(line, middleOf(mark)) - mark.top);
  line.height = Math.max(1, Math.min(quantile(rises, marks.length > 25 ? 0.98 : 1), 1.45 * median(rises)));
  const [left, right] = [-1, 1].map((step) => endOf(ink, line, step));
  return {
    ...line,
    left,
    width: right + 1 - left,
    baseline: line.baseline + line.slope * (left - line.left),
  };
}

const gapBetween = (a, b) => Math.max(a.left - b.left - b.width, b.left - a.left - a.width);

/** What a shorter line is to a longer one: more of its `text`, `specks` such as its commas, or nothing. */
function relationOf(piece, line) {
  const gap = gapBetween(piece, line);
  if (gap > JOINED_GAP * line.height) return null;
  const x = Math.max(piece.left, line.left);
  const drop = (baselineAt(piece, x) - baselineAt(line, x)) / line.height;
  const size = piece.height / line.height;
  const isAlike = gap < 0 || Math.abs(Math.log(piece.darkness / line.darkness)) < 0.5;
  if (size > 0.55 && size < 1.9 && drop > -0.25 && drop < 0.42 && isAlike) return 'text';
  return gap < 0 && drop - size / 2 > -1.2 && drop - size / 2 < 0.25 && size < 1.6 ? 'specks' : null;
}

/** Not an upright rule, a curl of guilloche or a sliver of the table at the page's edge. */
function mayBeText(mark, page) {
  const [width, height] = [mark.right - mark.left, heightOf(mark)];
  const isInside = mark.left > 0 && mark.top > 0 && mark.right < page.width && mark.bottom < page.height;
  return isInside && mark.area > 0.17 * width * height && (height <= 24 || height < 6 * width);
}

const isStub = ([mark, next]) => !next && heightOf(mark) > 4 * (mark.right - mark.left);
const inkIn = ({ marks }) => sum(marks.map(({ left, right, darkness }) => (right - left) * darkness));

/** Lines of text of any size among the strokes of an ink map, from the top down. */
export function findTextLines(ink, strokes) {
  const marks = findMarks(strokes, MARK_HEIGHTS).filter((mark) => mayBeText(mark, ink));
  const pieces = chainMarks(marks)
    .filter((chain) => !isStub(chain))
    .map((chain) => measure(ink, chain))
    .sort((a, b) => inkIn(b) - inkIn(a));
  const lines = [];
  while (pieces.length > 0) {
    let line = pieces.shift();
    for (let at = 0; at < pieces.length; at += 1) {
      const relation = relationOf(pieces[at], line);
      if (!relation) continue;
      const [piece] = pieces.splice(at, 1);
      if (relation === 'text')
        line = measure(
          ink,
          [...line.marks, ...piece.marks].sort((a, b) => a.left - b.left),
        );
      at = relation === 'text' ? -1 : at - 1;
    }
    // Stubs of a table's rules chain up too, with nothing of theirs between them.
    if (sum(line.marks.map(({ left, right }) => right - left)) > line.width / 4) lines.push(line);
  }
  // What is short and much fainter than the page's print is guilloche or a watermark.
  const faint =
    FAINT_SHARE *
    quantile(
      marks.map(({ darkness }) => darkness),
      0.9,
    );
  return lines
    .filter(({ width, height, darkness }) => darkness > faint || width > 2.2 * height)
    .filter(
      ({ width, height, slope }) =>
        height >= SMALLEST_LEGIBLE && width > height * 0.5 && Math.abs(slope) < STEEPEST_SLOPE,
    )
    .sort((a, b) => a.baseline - b.baseline);
}
