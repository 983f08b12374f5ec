import { distance, minus, plus, scaled, towards } from '../image/vectors.js';

// Step 2: link like-sized blobs that follow each other at a steady pitch, at any angle.
// One such chain anywhere in the zone is enough to start from.

const SQUARE = 24;
const SHORTEST_CHAIN = 6;
// The pitch, against the size of a blob: tall narrow type at one end, small fillers at the other.
const [LEAST_PITCH, GREATEST_PITCH] = [0.6, 2];
const SIZE_RATIO = 1.6;
const STEP_TOLERANCE = 0.24;

/** Gives a function that lists the blobs within reach of a point. */
function indexByPlace(blobs) {
  const squares = new Map();
  const squareOf = (coordinate) => Math.floor(coordinate / SQUARE);
  for (const blob of blobs) {
    const key = squareOf(blob.y) * 4096 + squareOf(blob.x);
    if (squares.has(key)) squares.get(key).push(blob);
    else squares.set(key, [blob]);
  }
  return function blobsNear({ x, y }, reach) {
    const found = [];
    for (let row = squareOf(y - reach); row <= squareOf(y + reach); row += 1) {
      for (let column = squareOf(x - reach); column <= squareOf(x + reach); column += 1) {
        for (const blob of squares.get(row * 4096 + column) ?? []) {
          if ((blob.x - x) ** 2 + (blob.y - y) ** 2 <= reach * reach) found.push(blob);
        }
      }
    }
    return found;
  };
}

const areAlike = (a, b) => a.size <= b.size * SIZE_RATIO && b.size <= a.size * SIZE_RATIO;

/** Adds blobs to the chain's end for as long as one stands where its last few steps point. */
function extend(chain, blobsNear) {
  for (;;) {
    const last = chain[chain.length - 1];
    const steps = Math.min(4, chain.length - 1);
    const expected = plus(last, minus(last, chain[chain.length - 1 - steps]), 1 / steps);
    const next = blobsNear(expected, distance(expected, last) * STEP_TOLERANCE).find((blob) =>
      areAlike(blob, last),
    );
    if (!next || chain.includes(next)) return chain;
    chain.push(next);
  }
}

/** Chains of points in the photo's own pixels, longest first. */
export function findChains(blobs, scale) {
  const blobsNear = indexByPlace(blobs);
  const chained = new Set();
  const chains = [];
  for (const blob of blobs) {
    if (chained.has(blob)) continue;
    // The nearest first, and none with a blob in between, or a chain could take every other character.
    const neighbours = blobsNear(blob, blob.size * GREATEST_PITCH).sort(
      (a, b) => distance(blob, a) - distance(blob, b),
    );
    for (const next of neighbours) {
      if (chained.has(next) || !areAlike(blob, next) || distance(blob, next) < blob.size * LEAST_PITCH)
        continue;
      const between = blobsNear(towards(blob, next, 0.5), distance(blob, next) * STEP_TOLERANCE);
      if (between.length > 0) continue;
      const chain = extend(extend([blob, next], blobsNear).reverse(), blobsNear);
      if (chain.length < SHORTEST_CHAIN) continue;
      chain.forEach((member) => chained.add(member));
      chains.push(chain.map((member) => scaled(member, 1 / scale)));
      break;
    }
  }
  return chains.sort((a, b) => b.length - a.length);
}
