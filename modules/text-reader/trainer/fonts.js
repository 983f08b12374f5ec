import { GlobalFonts, createCanvas } from '@napi-rs/canvas';

// From Debian's fonts-ocr-b, fonts-dejavu-core, fonts-liberation, fonts-noto-mono and fonts-urw-base35.
const FONT_FOLDER = '/usr/share/fonts';
const STANDARD = ['opentype/ocr-b/OCRB.otf', 'opentype/ocr-b/OCRBS.otf'];
// Some issuers, and many specimens, use another face. These also keep the network from learning one outline.
const OTHERS = [
  'truetype/dejavu/DejaVuSansMono.ttf',
  'truetype/dejavu/DejaVuSansMono.ttf',
  'truetype/dejavu/DejaVuSansMono-Bold.ttf',
  'truetype/dejavu/DejaVuSans.ttf',
  'truetype/liberation/LiberationMono-Regular.ttf',
  'truetype/liberation/LiberationMono-Bold.ttf',
  'truetype/liberation/LiberationSans-Regular.ttf',
  'truetype/noto/NotoMono-Regular.ttf',
  'truetype/noto/NotoSansMono-Regular.ttf',
  'opentype/urw-base35/NimbusMonoPS-Bold.otf',
];

export const FONT_SIZE = 100;

function loadFont(file) {
  const family = file.replace(/\W/g, '');
  if (!GlobalFonts.registerFromPath(`${FONT_FOLDER}/${file}`, family)) {
    throw new Error(`The trainer needs the font ${FONT_FOLDER}/${file}`);
  }
  const context = createCanvas(1, 1).getContext('2d');
  const css = `${FONT_SIZE}px ${family}`;
  context.font = css;
  const boxes = new Map();

  /** The ink's size, and its middle from the pen's position. */
  function boxOf(char) {
    if (!boxes.has(char)) {
      const ink = context.measureText(char);
      boxes.set(char, {
        width: ink.actualBoundingBoxRight + ink.actualBoundingBoxLeft,
        height: ink.actualBoundingBoxAscent + ink.actualBoundingBoxDescent,
        x: (ink.actualBoundingBoxRight - ink.actualBoundingBoxLeft) / 2,
        y: (ink.actualBoundingBoxDescent - ink.actualBoundingBoxAscent) / 2,
      });
    }
    return boxes.get(char);
  }
  return { css, boxOf };
}

export const loadFonts = () => ({ standard: STANDARD.map(loadFont), others: OTHERS.map(loadFont) });
