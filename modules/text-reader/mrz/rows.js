import { brightnessAt } from '../image/grey.js';
import { distance, lengthOf, minus, plus, quarterTurn, scaled, towards } from '../image/vectors.js';
import { isInside, levelOf, look } from './look.js';
import { mean, highest, sum } from './numbers.js';

// Step 3: from a chain, follow its row character by character, then the rows above and below.
// The network corrects each step, so a row may bend, recede, or have characters that touch.
// A row is an array of sights from left to right, each with a `column` that the rows have in common.

const LONGEST_ROW = 52;
const SHORTEST_ROW = 12;
// A gap this long, from glare or a finger, is still stepped over.
const LONGEST_GAP = 4;
// How much of each correction is believed.
const GAIN = { place: 0.75, pitch: 0.13, height: 0.2 };
// From one row to the next, in character heights.
const [NEAREST_ROW, FURTHEST_ROW] = [1.1, 3.4];

export const isCharacter = (sight) => sight.presence > 0.5;

/** The sights to one side of `start`, nearest first. `direction` is 1 or -1. */
function follow(pyramid, start, direction) {
  const sights = [];
  let frame = start.corrected;
  let gap = 0;
  while (gap <= LONGEST_GAP && sights.length < LONGEST_ROW) {
    frame = { ...frame, ...plus(frame, frame.across, direction) };
    if (!isInside(pyramid, frame)) break;
    const sight = look(pyramid, frame);
    sight.column = start.column + direction * (sights.length + 1);
    sights.push(sight);
    gap = isCharacter(sight) ? 0 : gap + 1;
    if (gap > 0) continue;
    const trust = sight.presence * (1 - sight.damaged);
    frame = {
      ...towards(frame, sight.corrected, GAIN.place * trust),
      across: plus(frame.across, minus(sight.corrected, frame), direction * GAIN.pitch * trust),
      down: towards(frame.down, sight.corrected.down, GAIN.height * trust),
    };
  }
  return sights.slice(0, sights.length - gap);
}

function followRow(pyramid, first, column) {
  const start = { ...look(pyramid, first.corrected), column };
  if (!isCharacter(start)) return null;
  const row = [...follow(pyramid, start, -1).reverse(), start, ...follow(pyramid, start, 1)];
  return row.filter(isCharacter).length >= SHORTEST_ROW ? row : null;
}

const clearest = (sights) =>
  highest(sights, (sight) => Math.max(...sight.chances.subarray(0, -1)) - sight.damaged);

/** The row that a chain lies in, the right way up; or null if the chain is not text. */
export function findRow(pyramid, chain) {
  const middle = chain.length >> 1;
  const reach = Math.min(4, chain.length - 1 - middle);
  const step = scaled(minus(chain[middle + reach], chain[middle - reach]), 1 / (2 * reach));
  const [forwards, backwards] = [step, scaled(step, -1)].map((across) =>
    [-2, -1, 0, 1, 2].map((offset) =>
      look(pyramid, { ...chain[middle + offset], across, down: quarterTurn(across) }),
    ),
  );
  const uprightness = (sights) => mean(sights.map((sight) => sight.presence * (1 - sight.upsideDown)));
  const sights = highest([forwards, backwards], uprightness);
  return uprightness(sights) > 0.4 ? followRow(pyramid, clearest(sights), 0) : null;
}

const isAt = ({ frame }, point) => distance(frame, point) < lengthOf(frame.across) / 3;

/** Whether a chain's middle is characters that the row already has. */
export function liesOn(chain, row) {
  const middle = chain.length >> 1;
  return chain.slice(middle - 1, middle + 2).every((point) => row.some((sight) => isAt(sight, point)));
}

/** How much the brightness changes along a line this many character heights below the frames. */
function busynessAt(pyramid, frames, drop) {
  const { grey, scale } = levelOf(pyramid, frames[0]);
  let change = 0;
  for (const { x, y, across, down } of frames) {
    let before;
    for (let along = -0.5; along <= 0.5; along += 0.25) {
      const here = brightnessAt(
        grey,
        (x + across.x * along + down.x * drop) * scale,
        (y + across.y * along + down.y * drop) * scale,
      );
      change += Math.abs(here - (before ?? here));
      before = here;
    }
  }
  return change;
}

/** The distance to the nearest band of text on one side, in character heights. */
function findNextBand(pyramid, frames, side) {
  const [stride, half] = [0.1, 4];
  const count = Math.round((FURTHEST_ROW - NEAREST_ROW) / stride);
  const profile = Array.from({ length: count + 2 * half }, (_, at) =>
    busynessAt(pyramid, frames, side * (NEAREST_ROW + (at - half) * stride)),
  );
  const bands = profile.slice(0, count).map((_, at) => sum(profile.slice(at, at + 2 * half + 1)));
  const strong = 0.55 * Math.max(...bands);
  const isPeak = (band, at) =>
    band >= strong && band >= Math.max(...bands.slice(Math.max(0, at - half), at + half));
  return side * (NEAREST_ROW + bands.findIndex(isPeak) * stride);
}

/** The row above (`side` -1) or below (1), or null. */
export function findNextRow(pyramid, row, side) {
  const characters = row.filter(isCharacter);
  const drop = findNextBand(
    pyramid,
    characters.map(({ frame }) => frame),
    side,
  );
  for (const share of [0.5, 0.2, 0.8]) {
    const { frame, corrected, column } = characters[Math.floor(characters.length * share)];
    // Rows usually share their columns, but not on every specimen.
    const sights = [0, -0.33, 0.33].map((shift) =>
      look(pyramid, { ...frame, ...plus(plus(corrected, frame.down, drop), frame.across, shift) }),
    );
    const next = followRow(pyramid, clearest(sights), column);
    if (next && !next.some((sight) => row.some(({ frame }) => isAt(sight, frame)))) return next;
  }
  return null;
}
