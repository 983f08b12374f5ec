import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

const { resolve } = createRequire(import.meta.url);

// No system font is used, so a seed draws the same page on every machine.
const FILES = {
  'OCR-B': './fonts/OCRB.otf',
  Sans: '../../../assets/fonts/NotoSans-Regular.ttf',
  'Sans Bold': '../../../assets/fonts/NotoSans-Bold.ttf',
  'Narrow Bold': 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
  'Narrow Italic': 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Oblique.ttf',
  'Serif Bold': 'dejavu-fonts-ttf/ttf/DejaVuSerifCondensed-Bold.ttf',
  Mono: 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
  'Mono Bold': 'dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf',
};
for (const [name, file] of Object.entries(FILES)) GlobalFonts.registerFromPath(resolve(file), `Page ${name}`);

// Glyphs are shaped large and then scaled: at a size of 2 or 3 units their spacing is rounded coarsely.
const SHAPING_SIZE = 100;

/** Writes one line with its baseline at `y`, narrowed if it would pass `maxWidth`. `weight` thickens it. */
export function write(pen, text, { x, y, font, size, colour, maxWidth = Infinity, weight = 0 }) {
  pen.save();
  pen.font = `${SHAPING_SIZE}px "Page ${font}", "Page Sans"`;
  pen.fillStyle = pen.strokeStyle = colour;
  const scale = size / SHAPING_SIZE;
  pen.translate(x, y);
  pen.scale(Math.min(scale, maxWidth / pen.measureText(text).width), scale);
  pen.fillText(text, 0, 0);
  pen.lineWidth = weight / scale;
  if (weight > 0) pen.strokeText(text, 0, 0);
  pen.restore();
}
