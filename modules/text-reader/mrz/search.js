import { findBlobs, findSpots } from './blobs.js';
import { findChains } from './chains.js';

// Most zones show at about this size, where looking is cheap. Other sizes are tried only if none does.
const FIRST_SIDE = 800;
const SMALLEST_SIDE = 120;
const LARGEST_SIDE_FOR_SPOTS = 1100;
const INK_DEPTHS = [0.25, 0.5];
const CHAINS_PER_SEARCH = 10;

const sideOf = ({ width, height }) => Math.max(width, height);
const remoteness = (level) => Math.abs(Math.log(sideOf(level) / FIRST_SIDE));

/** Likely starts of a row, found lazily and the cheapest first. */
export function* chainsOf(pyramid) {
  const levels = pyramid.filter((level) => sideOf(level) >= SMALLEST_SIDE);
  for (const level of levels.sort((a, b) => remoteness(a) - remoteness(b))) {
    const longest = (blobs) => findChains(blobs, level.scale).slice(0, CHAINS_PER_SEARCH);
    for (const depth of INK_DEPTHS) yield* longest(findBlobs(level.grey, depth));
    if (sideOf(level) <= LARGEST_SIDE_FOR_SPOTS) yield* longest(findSpots(level.grey));
  }
}
