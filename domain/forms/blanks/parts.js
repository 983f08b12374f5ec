/**
 * The parts that an official blank is described with. Lengths are millimetres, from the page's top left corner.
 *
 * @typedef {object} Blank
 * @property {object} style The sizes of its boxes, lines and type.
 * @property {{parts: Part[], shift?: number[]}[]} pages `shift` moves a whole page.
 *
 * @typedef {object} Part
 * @property {'caption'|'boxes'|'frame'|'line'|'tearLine'|'photo'} shape
 * @property {Entry} [entry] What is written in it (entries.js). Parts with one entry continue each other.
 * @property {number} [count] How many letters it takes.
 */

// A frame or a line has no boxes, and takes as many letters as fit at this width.
const LETTER_WIDTH = 2.1;

/** Moves `parts` down to `top`. A row may hold rows. */
export const row = (top, ...parts) => parts.flat(2).map((part) => ({ ...part, y: top + (part.y ?? 0) }));

/** Words level with their row's boxes. `look` has `y`, `size`, `leading`, `isBold` and `isCentred`. */
export const caption = (x, words, look) => ({ shape: 'caption', x, lines: words.split('\n'), ...look });
export const centred = (x, words, look) => caption(x, words, { isCentred: true, ...look });
export const heading = (x, words, look) => centred(x, words, { isBold: true, ...look });

export const boxes = (x, right, count, entry) => ({ shape: 'boxes', x, right, count, entry });

const unboxed = (shape) => (x, right, entry) => ({
  shape,
  x,
  right,
  count: Math.floor((right - x) / LETTER_WIDTH) - 1,
  entry,
});
export const frame = unboxed('frame');
export const line = unboxed('line');
export const stampFrame = (x, right, height) => ({ ...frame(x, right), height });
