import { overviewOf } from '../image/overview.js';
import { findEdges } from './edges.js';
import { crossingOf, fitted, placeOn, sidesOf } from './sides.js';
import { findStraightLines } from './straightLines.js';

const OVERVIEW_SIDE = 310;
const [BROAD_LINES, THIN_LINES] = [36, 14];
// The sine of the sharpest corner that perspective gives.
const LEAST_TURN = 0.72;
// Shares of the picture: how far outside it a corner may lie, and the shortest side and least area of a paper.
const [OVERHANG, SHORTEST_SIDE, LEAST_AREA] = [0.12, 0.08, 0.04];

// An outline scores by the pixel of its length.
const COST_OF_LENGTH = 0.37;
const COST_OF_ROUGHNESS = 0.7;
// A paper's edges end at its corners. One that goes on for these pixels belongs to something larger.
const [OVERRUN, COST_OF_OVERRUN] = [16, 1.2];
// Where a paper runs out of the picture, the border stands for its side.
const COST_OF_BORDER = 30;
const LEAST_SCORE = 45;
// Scores are divided by this power of the area, so that a small clear outline beats a large faint one.
const SIZE_DISCOUNT = 0.2;
const LEAST_SUPPORT = 0.22;
// With no more contrast than this to what lies round it, an outline is a frame printed on the paper.
// One that leans on the picture's border needs more, or any plank of a table would do.
const [LEAST_CONTRAST, LEAST_CONTRAST_AT_BORDER] = [3, 16];
// Every so many pixels are looked at for print, which is this dark and covers this share of a picture.
const [PRINT_SAMPLING, PRINT_SHADE, LEAST_PRINT] = [13, 0.7, 0.006];

function bordersOf(edges) {
  return [edges.width, edges.height, edges.width, edges.height].map((length, turn) => ({
    ...sidesOf(edges, { angle: (turn * Math.PI) / 2, offset: length / 2 - 0.01 })[0],
    isBorder: true,
  }));
}

/** The corner from side `a` to side `b`, if a paper can have it. */
function cornerOf({ width, height }, a, b) {
  if (a.cos * b.sin - a.sin * b.cos < LEAST_TURN) return null;
  const { x, y } = crossingOf(a, b);
  if (Math.abs(x) > width * (0.5 + OVERHANG) || Math.abs(y) > height * (0.5 + OVERHANG)) return null;
  const [end, start] = [placeOn(a, { x, y }), placeOn(b, { x, y })];
  const overrun =
    a.support[end + OVERRUN] - a.support[end + 2] + b.support[start - 2] - b.support[start - OVERRUN];
  return { x, y, end, start, cost: COST_OF_OVERRUN * overrun };
}

/** The score of a side between two corners, with the cost of the second. */
function scoreOf({ support, roughness, isBorder, reach }, { start }, { end, cost }) {
  const length = end - start;
  const edge = support[end] - support[start];
  if (length < reach * SHORTEST_SIDE || (!isBorder && edge < LEAST_SUPPORT * length)) return -Infinity;
  const gain = isBorder ? -COST_OF_BORDER : edge - COST_OF_LENGTH * length;
  return gain - COST_OF_ROUGHNESS * (roughness[end] - roughness[start]) - cost;
}

/** No stretch of a side scores more than this. */
function ceilingOf({ support, roughness }) {
  let [lowest, ceiling] = [0, 0];
  for (let at = 0; at < support.length; at += 1) {
    const sum = support[at] - COST_OF_LENGTH * at - COST_OF_ROUGHNESS * roughness[at];
    lowest = Math.min(lowest, sum);
    ceiling = Math.max(ceiling, sum - lowest);
  }
  return ceiling;
}

const areaOf = (a, b, c, d) => ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;

/** Each side of an outline with the places where it starts and ends. */
const stretchesOf = (sides, corners) =>
  sides.map((side, at) => ({ side, from: corners[(at + 3) % 4].start, to: corners[at].end }));

function standsOut(stretches) {
  const seen = stretches.filter(({ side }) => !side.isBorder);
  const least = seen.length > 2 ? LEAST_CONTRAST : LEAST_CONTRAST_AT_BORDER;
  const clear = seen.filter(
    ({ side: { contrast }, from, to }) => contrast[to] - contrast[from] > least * (to - from),
  );
  return clear.length >= 2;
}

/** Longer for its width than a till roll, as the space between two rules is. */
function isBand(stretches) {
  const lengths = stretches.map(({ from, to }) => to - from);
  return Math.max(...lengths) > 6 * Math.min(...lengths);
}

function bestOutline(edges, sides) {
  const corners = sides.map((a) => sides.map((b) => cornerOf(edges, a, b)));
  const followers = corners.map((row) => row.flatMap((corner, at) => (corner ? at : [])));
  const leastArea = LEAST_AREA * edges.width * edges.height;
  const leastDivisor = leastArea ** SIZE_DISCOUNT;
  const ceilings = sides.map(ceilingOf);
  const lastCeilings = followers.map((row) => Math.max(...row.map((at) => ceilings[at])));
  let best = { merit: 0 };
  // An outline is met once, from its first side in the list.
  for (let a = 0; a < sides.length; a += 1) {
    for (const b of followers[a]) {
      if (b < a) continue;
      for (const c of followers[b]) {
        if (c < a) continue;
        const [ab, bc] = [corners[a][b], corners[b][c]];
        const first = scoreOf(sides[b], ab, bc);
        const ceiling = first + ceilings[c] + ceilings[a];
        const needed = Math.max(LEAST_SCORE, best.merit * leastDivisor);
        if (ceiling + lastCeilings[c] < needed) continue;
        for (const d of followers[c]) {
          if (d < a || ceiling + ceilings[d] < needed) continue;
          const cd = corners[c][d];
          const da = corners[d][a];
          if (!da) continue;
          const score =
            first + scoreOf(sides[c], bc, cd) + scoreOf(sides[d], cd, da) + scoreOf(sides[a], da, ab);
          if (!(score > needed)) continue;
          const area = areaOf(ab, bc, cd, da);
          const merit = score / area ** SIZE_DISCOUNT;
          if (area < leastArea || merit <= best.merit) continue;
          const stretches = stretchesOf([sides[a], sides[b], sides[c], sides[d]], [ab, bc, cd, da]);
          if (standsOut(stretches) && !isBand(stretches)) best = { merit, stretches };
        }
      }
    }
  }
  return best.stretches;
}

/** A portrait, a QR code or a table in a close-up: it is no brighter than what is round it, and that has print. */
function isPrintedOnPaper({ width, height, shades: [light] }, channels, outline) {
  const [inside, outside] = [0, 1].map(() => ({ count: 0, light: 0, print: 0 }));
  for (let at = 0; at < light.length; at += PRINT_SAMPLING) {
    const x = (at % width) - width / 2;
    const y = at / width - height / 2;
    let beyond = -Infinity;
    for (const { side } of outline) beyond = Math.max(beyond, x * side.cos + y * side.sin - side.offset);
    if (Math.abs(beyond) < 3) continue;
    const part = beyond < 0 ? inside : outside;
    part.count += 1;
    part.light += light[at];
    part.print += +(channels[1].data[at] < light[at] * PRINT_SHADE);
  }
  const isBrighter = inside.light / inside.count > (1.03 * outside.light) / outside.count;
  return !isBrighter && outside.print > LEAST_PRINT * (inside.count + outside.count);
}

/** The four corners `{x, y}` of the paper in a photo, clockwise from the top left one; or null if none shows. */
export function findCorners(pixels) {
  const { step, channels } = overviewOf(pixels, OVERVIEW_SIDE);
  const edges = findEdges(channels);
  const lines = [
    ...findStraightLines(edges, edges.broad, BROAD_LINES),
    ...findStraightLines(edges, edges.thin, THIN_LINES),
  ];
  const outline = bestOutline(edges, [...lines.flatMap((line) => sidesOf(edges, line)), ...bordersOf(edges)]);
  if (!outline || isPrintedOnPaper(edges, channels, outline)) return null;

  const sides = outline.map(({ side, from, to }) => fitted(edges, fitted(edges, side, from, to), from, to));
  const top = sides.findIndex(({ sin }) => sides.every((other) => sin <= other.sin));
  return sides.map((_, at) => {
    const { x, y } = crossingOf(sides[(top + at + 3) % 4], sides[(top + at) % 4]);
    return { x: (x + edges.width / 2) * step, y: (y + edges.height / 2) * step };
  });
}
