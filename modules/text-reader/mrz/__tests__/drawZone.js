import { fileURLToPath } from 'node:url';
import { GlobalFonts, createCanvas } from '@napi-rs/canvas';

GlobalFonts.registerFromPath(
  fileURLToPath(new URL('../../test-pages/fonts/OCRB.otf', import.meta.url)),
  'Zone',
);

export const SIDE = 1000;
export const PITCH = 18;
const ROW_GAP = 36;

/** The middle of a character, from the middle of the zone. */
export const placeOf = (lines, line, column) => ({
  x: (column - (lines[0].length - 1) / 2) * PITCH,
  y: (line - (lines.length - 1) / 2) * ROW_GAP,
});

/** Pixels of a zone on plain paper. `after` draws over it, with the origin at the zone's middle. */
export function drawZone(lines, { degrees = 0, shift = 0, paper = '#ddd', ink = '#222', after } = {}) {
  const context = createCanvas(SIDE, SIDE).getContext('2d');
  context.fillStyle = paper;
  context.fillRect(0, 0, SIDE, SIDE);
  context.translate(SIDE / 2 + shift, SIDE / 2);
  context.rotate((degrees * Math.PI) / 180);
  Object.assign(context, {
    font: `${PITCH * 1.38}px Zone`,
    textAlign: 'center',
    fillStyle: ink,
  });
  lines.forEach((text, line) =>
    [...text].forEach((char, column) => {
      const { x, y } = placeOf(lines, line, column);
      context.fillText(char, x, y + PITCH / 2);
    }),
  );
  after?.(context);
  return context.getImageData(0, 0, SIDE, SIDE);
}
