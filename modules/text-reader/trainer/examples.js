import { scaled } from '../image/vectors.js';
import { ALPHABET, NONE } from '../mrz/network.js';
import { cutPatch } from '../mrz/patch.js';
import { loadFonts } from './fonts.js';
import { photograph } from './photograph.js';
import { PITCH, printSheet } from './print.js';

// An example is {patch, label, measures, flags}. What it cannot teach is left undefined.

const POOL_SIZE = 20000;
// Photographing costs as much as learning, so each character is framed more than once.
const FRAMES_PER_CHARACTER = 3;
const BLANKS_KEPT = 0.5;

/** How far a frame is off: well off while the reader still follows a row, nearly right afterwards. */
function chooseError(random) {
  const size = random.chance(0.4) ? 1 : 0.35;
  return {
    shiftAcross: random.bell(0.15 * size),
    shiftDown: random.bell(0.15 * size),
    stretch: random.bell(0.13 * size),
    slant: random.bell(0.15 * size),
    width: 1 + random.bell(0.06 * size),
    turn: random.bell(0.04 * size),
  };
}

function frameWith(error, centre, pitch, capHeight) {
  const across = { x: pitch * error.width, y: pitch * error.turn };
  const height = capHeight / Math.exp(error.stretch);
  const down = { x: -height * error.slant, y: height };
  return {
    x: centre.x - across.x * error.shiftAcross - down.x * error.shiftDown,
    y: centre.y - across.y * error.shiftAcross - down.y * error.shiftDown,
    across,
    down,
  };
}

/** A frame that a false start would give: far too large or small, between two rows, or across them. */
function spoil(frame, rowGap, random) {
  const { across, down } = frame;
  const zoomed = (wide, high) => ({ ...frame, across: scaled(across, wide), down: scaled(down, high) });
  const [large, small] = [random.between(1.8, 3), random.between(0.3, 0.5)];
  return random.pick([
    zoomed(large, large),
    zoomed(large, 1),
    zoomed(small, small),
    { ...frame, y: frame.y + rowGap / 2 },
    { ...frame, across: { x: 0, y: rowGap }, down: { x: -rowGap, y: 0 } },
  ]);
}

function exampleOf(cell, { capHeight, rowGap }, { grey, scale, blur }, random) {
  const error = chooseError(random);
  const frame = frameWith(error, scaled(cell, scale), PITCH * scale, capHeight * scale);
  if (random.chance(0.04)) {
    return {
      patch: cutPatch(grey, spoil(frame, rowGap * scale, random)),
      label: NONE,
      measures: {},
      flags: {},
    };
  }
  const patch = cutPatch(grey, frame);
  if (cell.isHidden || !ALPHABET.includes(cell.char)) {
    return { patch, label: NONE, measures: {}, flags: { upsideDown: cell.char === '>' || undefined } };
  }
  // Upside down, a 6 is a 9 and an M nearly a W, so such a patch teaches only the way up.
  if (random.chance(0.06)) return { patch: patch.reverse(), measures: {}, flags: { upsideDown: true } };
  return {
    patch,
    label: ALPHABET.indexOf(cell.char),
    measures: { ...error, blur },
    flags: { upsideDown: false, damaged: Boolean(cell.isDamaged) },
  };
}

/** An endless supply of fresh examples, shuffled across sheets. */
export function createExamples(random) {
  const fonts = loadFonts();
  const pool = [];

  async function addSheet() {
    const sheet = printSheet(random, fonts);
    const photo = await photograph(sheet.image, random);
    for (let round = 0; round < FRAMES_PER_CHARACTER; round += 1) {
      const chosen = sheet.cells.filter(({ char }) => char !== ' ' || random.chance(BLANKS_KEPT));
      pool.push(...chosen.map((cell) => exampleOf(cell, sheet, photo, random)));
    }
    // The canvas frees its memory only when the event loop turns.
    await new Promise(setImmediate);
  }

  return async function takeExamples(count) {
    while (pool.length < POOL_SIZE) await addSheet();
    return Array.from({ length: count }, () => {
      const at = Math.floor(random.next() * pool.length);
      const example = pool[at];
      pool[at] = pool[pool.length - 1];
      pool.pop();
      return example;
    });
  };
}
