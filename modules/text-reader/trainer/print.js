import { createCanvas } from '@napi-rs/canvas';
import { ALPHABET } from '../mrz/network.js';
import { FONT_SIZE } from './fonts.js';

// Prints a sheet of a few rows of random zone characters, as crisp as a press would.

export const PITCH = 22;
const ROWS = 4;
const COLUMNS = 22;
// Twins that blur into each other come up more often.
const CHARACTERS = `${ALPHABET}000OOODQMMNNHHWK1I8B5S2ZEF<<`;
const FOREIGN = [...'abdefghkmnqrty.,:-/()>>+=%&#?"'];

const grey = (level, alpha = 1) => `rgba(${level | 0},${level | 0},${level | 0},${alpha})`;

/** Runs of characters, fillers and blanks, with now and then something that no zone holds. */
function composeRow(random) {
  const row = [];
  while (row.length < COLUMNS) {
    const kind = random.next();
    if (kind < 0.03) row.push(...'<'.repeat(random.between(2, 6)));
    else if (kind < 0.06) row.push(...' '.repeat(random.between(1, 4)));
    else if (kind < 0.085) row.push(random.pick(FOREIGN));
    else row.push(random.pick(CHARACTERS));
  }
  return [' ', ...row.slice(0, COLUMNS - 2), ' '];
}

function chooseType(random, fonts) {
  const isStandard = random.chance(0.72);
  return {
    font: random.pick(isStandard ? fonts.standard : fonts.others),
    capHeight: PITCH * (random.chance(0.8) ? random.between(0.88, 1.12) : random.between(0.75, 1.45)),
    letterWidth: PITCH * random.between(0.55, 0.8),
    digitScale: 1 + random.bell(0.02),
    fillerScale: random.between(isStandard ? 0.78 : 0.85, isStandard ? 1.1 : 1.4),
    fillerDrop: random.bell(0.035),
    // The stroke added to the outline, or taken from it, in font units.
    weight: random.chance(0.25) ? -random.between(0, 3.5) : random.next() ** 2 * 9,
  };
}

function printCharacter(context, random, type, { char, x, y }) {
  const { font, capHeight, letterWidth, weight } = type;
  const box = font.boxOf(char);
  const capital = font.boxOf('H');
  const isFiller = char === '<';
  const height = isFiller ? type.fillerScale : /\d/.test(char) ? type.digitScale : 1;
  const scaleX = Math.min(letterWidth / font.boxOf('0').width, (PITCH * 0.92) / box.width);
  const scaleY = (capHeight / capital.height) * height;
  context.setTransform(
    scaleX * (1 + random.bell(0.035)),
    random.bell(0.002),
    random.bell(0.003),
    scaleY * (1 + random.bell(0.012)),
    x,
    y + (isFiller ? type.fillerDrop * capHeight : 0),
  );
  const pen = [-box.x, isFiller ? -box.y : -capital.y];
  context.fillText(char, ...pen);
  if (Math.abs(weight) > FONT_SIZE / 200) context.strokeText(char, ...pen);
}

function printCharacters(context, random, type, cells) {
  context.font = type.font.css;
  context.fillStyle = grey(0);
  context.strokeStyle = grey(type.weight < 0 ? 255 : 0);
  context.lineWidth = Math.abs(type.weight);
  context.lineJoin = 'round';
  for (const cell of cells.filter(({ char }) => char !== ' ')) printCharacter(context, random, type, cell);
  context.resetTransform();
}

/** The wavy security lines under the text. */
function printGuilloche(context, random, { width, height }) {
  const [amplitude, wavelength, slope] = [random.between(2, 25), random.between(6, 40), random.bell(0.2)];
  context.strokeStyle = grey(0, random.between(0.04, 0.3));
  context.lineWidth = random.between(0.6, 2.2);
  for (let y = 0, gap = random.between(9, 30); y < height; y += gap) {
    const phase = random.between(0, 7);
    context.beginPath();
    for (let x = 0; x < width; x += 12) {
      context.lineTo(x, y + slope * (x - width / 2) + amplitude * Math.sin(x / wavelength + phase));
    }
    context.stroke();
  }
}

/** A pale emblem or a SPECIMEN stamp. */
function printWatermark(context, random, { width, height }) {
  context.fillStyle = grey(0, random.between(0.08, 0.4));
  context.translate(random.between(0, width / 2), random.between(0, height));
  context.rotate(random.bell(0.4));
  context.scale(random.between(0.3, 1.2), random.between(0.3, 1.2));
  context.fillText(Array.from({ length: 8 }, () => random.pick(ALPHABET)).join(''), 0, 0);
  context.resetTransform();
}

/** The page's edges and printed boxes, which run close to the zone and must not be read as I or 1. */
function printRules(context, random, { width, height }, { capHeight }, rowGap) {
  for (const x of [PITCH, width - PITCH].filter(() => random.chance(0.5))) {
    const outwards = x === PITCH ? -1 : 1;
    const thickness = random.chance(0.5) ? random.between(1, 5) : PITCH;
    context.fillStyle = grey(0, random.between(0.2, 1));
    context.fillRect(x + outwards * random.between(0, PITCH * 0.7), 0, outwards * thickness, height);
  }
  if (random.chance(0.25)) {
    const y =
      rowGap * Math.ceil(random.next() * ROWS) + random.pick([-1, 1]) * capHeight * random.between(0.62, 0.9);
    context.fillRect(0, y - 1, width, random.between(1, 3));
  }
}

const SAMPLE_POINTS = [-0.45, -0.22, 0, 0.22, 0.45].flatMap((down) =>
  [-0.27, 0, 0.27].map((across) => [across, down]),
);

/** Covers part of the sheet with glare, a finger or a blot, and notes on each cell how much of it is hidden. */
function cover(context, random, sheet, cells, { capHeight }) {
  const isGlare = random.chance(0.6);
  const level = isGlare ? 255 : random.between(0, 255);
  const [x, y] = [random.between(0, sheet.width), random.between(0, sheet.height)];
  const [radiusX, radiusY] = [6, 2].map((most) => PITCH * (0.2 + most * random.next() ** 2));
  const core = isGlare ? random.between(0.1, 0.9) : 0.93;
  const strength = isGlare ? Math.min(1, random.between(0.6, 1.4)) : 1;

  context.setTransform(radiusX, 0, 0, radiusY, x, y);
  const fade = context.createRadialGradient(0, 0, core, 0, 0, 1);
  fade.addColorStop(0, grey(level, strength));
  fade.addColorStop(1, grey(level, 0));
  context.fillStyle = fade;
  context.fillRect(-1, -1, 2, 2);
  context.resetTransform();

  for (const cell of cells) {
    const hidden = SAMPLE_POINTS.map(([across, down]) => {
      const distance = Math.hypot(
        (cell.x + across * PITCH - x) / radiusX,
        (cell.y + down * capHeight - y) / radiusY,
      );
      return strength * Math.max(0, Math.min(1, (1 - distance) / (1 - core)));
    });
    cell.isDamaged ||= Math.max(...hidden) > 0.7;
    cell.isHidden ||= hidden.filter((share) => share > 0.93).length >= SAMPLE_POINTS.length - 2;
  }
}

/** `{image, cells, capHeight, rowGap}`: a grey image of floats from 0 (ink) to 1 (paper), and what stands where. */
export function printSheet(random, fonts) {
  const type = chooseType(random, fonts);
  const rowGap = type.capHeight * random.between(1.3, 2.4);
  const sheet = { width: COLUMNS * PITCH, height: Math.ceil(rowGap * (ROWS + 1)) };
  const cells = Array.from({ length: ROWS }, () => composeRow(random)).flatMap((row, line) =>
    row.map((char, column) => ({
      char,
      x: (column + 0.5 + random.bell(0.02)) * PITCH,
      y: (line + 1) * rowGap + random.bell(0.25),
    })),
  );

  const context = createCanvas(sheet.width, sheet.height).getContext('2d');
  context.fillStyle = grey(255);
  context.fillRect(0, 0, sheet.width, sheet.height);
  printCharacters(context, random, type, cells);
  if (random.chance(0.5)) printGuilloche(context, random, sheet);
  if (random.chance(0.25)) printWatermark(context, random, sheet);
  printRules(context, random, sheet, type, rowGap);
  // Paper is darker than glare.
  const paper = random.between(0.65, 1);
  context.fillStyle = grey(0, 1 - paper);
  context.fillRect(0, 0, sheet.width, sheet.height);
  for (let spots = random.chance(0.3) ? 5 : 0; spots > 0; spots -= 1)
    cover(context, random, sheet, cells, type);

  const rgba = context.getImageData(0, 0, sheet.width, sheet.height).data;
  const data = new Float32Array(sheet.width * sheet.height);
  for (let at = 0; at < data.length; at += 1) data[at] = rgba[at * 4] / 255 / paper;
  return { image: { ...sheet, data }, cells, capHeight: type.capHeight, rowGap };
}
