import { brightnessAt } from '../image/grey.js';

// A frame places one character in the image: its centre {x, y}, `across` (the vector to the next
// character) and `down` (the vector from the top of a capital to its foot).
// A patch is what the network sees of a frame: the character, and a little of its neighbours.

export const PATCH_WIDTH = 17;
export const PATCH_HEIGHT = 21;
const SAMPLES_ACROSS = 12;
const SAMPLES_DOWN = 14;
// Keeps the grain of blank paper from being stretched into strokes.
const LEAST_SPREAD = 2;

/** The frame's patch, with light and contrast evened out. Ink is positive. */
export function cutPatch(grey, { x, y, across, down }) {
  const patch = new Float32Array(PATCH_WIDTH * PATCH_HEIGHT);
  const stepX = across.x / SAMPLES_ACROSS;
  const stepY = across.y / SAMPLES_ACROSS;
  let sum = 0;
  let squares = 0;
  for (let row = 0; row < PATCH_HEIGHT; row += 1) {
    const drop = (row - (PATCH_HEIGHT - 1) / 2) / SAMPLES_DOWN;
    const startX = x + down.x * drop - (stepX * (PATCH_WIDTH - 1)) / 2;
    const startY = y + down.y * drop - (stepY * (PATCH_WIDTH - 1)) / 2;
    for (let column = 0; column < PATCH_WIDTH; column += 1) {
      const brightness = brightnessAt(grey, startX + stepX * column, startY + stepY * column);
      patch[row * PATCH_WIDTH + column] = brightness;
      sum += brightness;
      squares += brightness * brightness;
    }
  }
  const mean = sum / patch.length;
  const spread = Math.sqrt(Math.max(0, squares / patch.length - mean * mean)) + LEAST_SPREAD;
  for (let at = 0; at < patch.length; at += 1) patch[at] = (mean - patch[at]) / spread;
  return patch;
}
