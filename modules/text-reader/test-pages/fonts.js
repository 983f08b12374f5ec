import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

const { resolve } = createRequire(import.meta.url);

// No system font is used, so a seed draws the same page on every machine.
const FILES = {
  'OCR-B': './fonts/OCRB.otf',
  Sans: '../../../assets/fonts/NotoSans-Regular.ttf',
  'Sans Bold': '../../../assets/fonts/NotoSans-Bold.ttf',
  Narrow: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  Serif: 'dejavu-fonts-ttf/ttf/DejaVuSerifCondensed.ttf',
  'Narrow Bold': 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
  'Narrow Italic': 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Oblique.ttf',
  'Serif Bold': 'dejavu-fonts-ttf/ttf/DejaVuSerifCondensed-Bold.ttf',
  Mono: 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
  'Mono Bold': 'dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf',
};
// These come as one file an alphabet.
for (const family of ['Arimo', 'Tinos', 'Cousine']) {
  const fileOf = (alphabet, weight) =>
    `@fontsource/${family}/files/${family}-${alphabet}-${weight}-normal.woff2`.toLowerCase();
  for (const [name, weight] of [
    [family, 400],
    [`${family} Bold`, 700],
  ]) {
    FILES[name] = fileOf('latin', weight);
    FILES[`${name} Cyrillic`] = fileOf('cyrillic', weight);
  }
}
for (const [name, file] of Object.entries(FILES)) GlobalFonts.registerFromPath(resolve(file), `Page ${name}`);

// Glyphs are shaped large and then scaled: at a size of 2 or 3 units their spacing is rounded coarsely.
const SHAPING_SIZE = 100;

const cssOf = (font) => `${SHAPING_SIZE}px "Page ${font}", "Page ${font} Cyrillic", "Page Sans"`;

export function widthOf(pen, text, { font, size }) {
  pen.font = cssOf(font);
  return (pen.measureText(text).width * size) / SHAPING_SIZE;
}

/** Writes one line with its baseline at `y`, narrowed if it would pass `maxWidth`. `weight` thickens it. */
export function write(pen, text, { x, y, font, size, colour, maxWidth = Infinity, weight = 0 }) {
  pen.save();
  pen.font = cssOf(font);
  pen.fillStyle = pen.strokeStyle = colour;
  const scale = size / SHAPING_SIZE;
  pen.translate(x, y);
  pen.scale(Math.min(scale, maxWidth / pen.measureText(text).width), scale);
  pen.fillText(text, 0, 0);
  pen.lineWidth = weight / scale;
  if (weight > 0) pen.strokeText(text, 0, 0);
  pen.restore();
}
