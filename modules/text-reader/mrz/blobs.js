import { soften } from '../image/grey.js';

// Step 1: find the patches of ink that are about the size of a character.

const BLOCK = 8;
const LEAST_CONTRAST = 4;
const [SMALLEST, LARGEST] = [4, 64];

function measureBlocks({ width, height, data }, columns, rows) {
  const sums = new Int32Array(columns * rows);
  const counts = new Int32Array(columns * rows);
  const darkest = new Uint8Array(columns * rows).fill(255);
  for (let y = 0; y < height; y += 1) {
    for (let column = 0, block = ((y / BLOCK) | 0) * columns; column < columns; column += 1, block += 1) {
      const start = y * width + column * BLOCK;
      const end = Math.min(start + BLOCK, (y + 1) * width);
      let sum = 0;
      let least = darkest[block];
      for (let at = start; at < end; at += 1) {
        sum += data[at];
        least = Math.min(least, data[at]);
      }
      sums[block] += sum;
      counts[block] += end - start;
      darkest[block] = least;
    }
  }
  return { sums, counts, darkest };
}

/** For each block, the brightness that lies `depth` of the way from its surroundings' mean to their darkest. */
function findThresholds(grey, columns, depth) {
  const rows = Math.ceil(grey.height / BLOCK);
  const { sums, counts, darkest } = measureBlocks(grey, columns, rows);
  const thresholds = new Int16Array(columns * rows);
  for (let row = 0; row < rows; row += 1) {
    for (let column = 0; column < columns; column += 1) {
      let sum = 0;
      let count = 0;
      let least = 255;
      for (let y = Math.max(0, row - 1); y <= Math.min(rows - 1, row + 1); y += 1) {
        for (let x = Math.max(0, column - 1); x <= Math.min(columns - 1, column + 1); x += 1) {
          sum += sums[y * columns + x];
          count += counts[y * columns + x];
          least = Math.min(least, darkest[y * columns + x]);
        }
      }
      thresholds[row * columns + column] =
        sum / count - Math.max(LEAST_CONTRAST, depth * (sum / count - least));
    }
  }
  return thresholds;
}

/** The border stays clear, so that a flood never leaves the image. */
function markInk(grey, depth) {
  const { width, height, data } = grey;
  const columns = Math.ceil(width / BLOCK);
  const thresholds = findThresholds(grey, columns, depth);
  const ink = new Uint8Array(data.length);
  for (let y = 1; y < height - 1; y += 1) {
    const rowEnd = (y + 1) * width - 1;
    let block = ((y / BLOCK) | 0) * columns;
    for (let at = y * width + 1, blockEnd = y * width + BLOCK; at < rowEnd; blockEnd += BLOCK) {
      const threshold = thresholds[block++];
      // The sign bit, since a branch here is mispredicted at every edge.
      for (const end = Math.min(blockEnd, rowEnd); at < end; at += 1) ink[at] = (data[at] - threshold) >>> 31;
    }
  }
  return ink;
}

/** Erases the ink that touches `start`, and gives its middle and size if it could be a character. */
function flood(ink, width, start, stack) {
  let [left, right, top, bottom] = [width, 0, ink.length, 0];
  let area = 0;
  ink[start] = 0;
  stack[0] = start;
  for (let pending = 1; pending > 0; area += 1) {
    const at = stack[--pending];
    const y = (at / width) | 0;
    left = Math.min(left, at - y * width);
    right = Math.max(right, at - y * width);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    for (let middle = at - width; middle <= at + width; middle += width) {
      for (let next = middle - 1; next <= middle + 1; next += 1) {
        if (ink[next] === 0) continue;
        ink[next] = 0;
        stack[pending++] = next;
      }
    }
  }
  const size = Math.max(right - left, bottom - top) + 1;
  const isCharacter = size >= SMALLEST && size <= LARGEST && area >= 1.4 * size;
  return isCharacter ? { x: (left + right + 1) / 2, y: (top + bottom + 1) / 2, size } : null;
}

/** `[{x, y, size}]`. A greater `depth`, from 0 to 1, keeps only the cores of strokes, which parts blurred characters. */
export function findBlobs(grey, depth) {
  const ink = markInk(grey, depth);
  const stack = new Int32Array(ink.length);
  const blobs = [];
  for (let at = ink.indexOf(1); at >= 0; at = ink.indexOf(1, at)) {
    const blob = flood(ink, grey.width, at, stack);
    if (blob) blobs.push(blob);
  }
  return blobs;
}

const SPOT_DEPTH = 0.3;
// Spots have no size of their own. This one lets them chain at 3 to 9 pixels apart.
const SPOT_SIZE = 4.5;

/** Where the parabola through three values is lowest, from the middle one. */
const lowestBetween = (before, middle, after) => (before - after) / (2 * (before - 2 * middle + after));

/** Like blobs, for print so small or soft that it runs together: each character is still a darkest spot. */
export function findSpots(grey) {
  const smooth = soften(grey);
  const { width, data } = smooth;
  const ink = markInk(smooth, SPOT_DEPTH);
  const earlier = [1, width - 1, width, width + 1];
  const spots = [];
  for (let at = ink.indexOf(1); at >= 0; at = ink.indexOf(1, at + 1)) {
    if (!earlier.every((step) => data[at] < data[at - step] && data[at] <= data[at + step])) continue;
    spots.push({
      x: (at % width) + 0.5 + lowestBetween(data[at - 1], data[at], data[at + 1]),
      y: Math.floor(at / width) + 0.5 + lowestBetween(data[at - width], data[at], data[at + width]),
      size: SPOT_SIZE,
    });
  }
  return spots;
}
