import sharp from 'sharp';

const UNIT_SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const FRAME_RATIO = 3 / 4;
// The least that sharp accepts.
const SMALLEST_BLUR = 0.3;

/**
 * Frames the page. Gives its `corners` in the photo, and `toPage(x, y)`: the place on it, in shares of its
 * size, that a pixel shows.
 */
export function aimCamera(aspect, { width: longSide, rotation, lean, curl, fill, shift, isUpright }) {
  const [cos, sin] = [Math.cos, Math.sin].map((part) => part((rotation * Math.PI) / 180));
  const shortSide = Math.round(longSide * FRAME_RATIO);
  const isWide = Math.abs(cos) >= Math.abs(sin) !== Boolean(isUpright);
  const [width, height] = isWide ? [longSide, shortSide] : [shortSide, longSide];

  // Here the page is one unit wide, with its centre at the origin.
  const corners = [-0.5, 0.5].flatMap((u) =>
    [-aspect / 2, aspect / 2].map((v) => {
      const depth = 1 - lean.x * u - lean.y * v;
      return { x: (u * cos - v * sin) / depth, y: (u * sin + v * cos) / depth };
    }),
  );
  const reach = Math.max(...corners.flatMap(({ x, y }) => [Math.abs(x) / width, Math.abs(y) / height]));
  const zoom = fill / (2 * reach);

  function toPage(column, row) {
    const [x, y] = [(column - width / 2) / zoom, (row - height / 2) / zoom];
    const [along, down] = [x * cos + y * sin + shift, y * cos - x * sin];
    const depth = 1 + lean.x * along + lean.y * down;
    const u = along / depth;
    return { x: u + 0.5, y: (down / depth + curl * (4 * u * u - 0.5)) / aspect + 0.5 };
  }
  function toPhoto([x, y]) {
    const [u, v] = [x - 0.5, (y - 0.5) * aspect - curl / 2];
    const depth = 1 - lean.x * u - lean.y * v;
    const [along, down] = [u / depth - shift, v / depth];
    return [width / 2 + zoom * (along * cos - down * sin), height / 2 + zoom * (along * sin + down * cos)];
  }
  return { width, height, toPage, corners: UNIT_SQUARE.map(toPhoto) };
}

/** Blends the sheet's four pixels round (x, y) over `colour`. */
function paintSheet(colour, { width, height, data }, x, y) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return;
  const [across, down] = [x % 1, y % 1];
  const upper = (Math.floor(y) * width + Math.floor(x)) * 4;
  const lower = upper + width * 4;
  if (data[upper + 3] < 255 || data[lower + 7] < 255) return;
  for (let channel = 0; channel < 3; channel += 1) {
    colour[channel] =
      (data[upper + channel] * (1 - across) + data[upper + 4 + channel] * across) * (1 - down) +
      (data[lower + channel] * (1 - across) + data[lower + 4 + channel] * across) * down;
  }
}

/** A table top or a cloth: one colour with a grain. */
function chooseSurface(random) {
  const base = random.between(35, 215);
  const tint = [base * random.between(0.9, 1.15), base, base * random.between(0.65, 1.1)];
  const [grain, pitchX, pitchY] = [random.between(0, 0.18), random.around(0.05), random.between(0.02, 0.3)];
  return (colour, x, y) => {
    const shade = 1 + grain * Math.sin(x * pitchX + y * pitchY + 3 * Math.sin(x / 170));
    for (let channel = 0; channel < 3; channel += 1) colour[channel] = tint[channel] * shade;
  };
}

function expose(sheet, conditions, paintSurface) {
  const { light, warmth, shadow, glare } = conditions;
  const pageHeight = sheet.height - sheet.pageTop;
  const aspect = pageHeight / sheet.width;
  const { width, height, toPage } = aimCamera(aspect, conditions);
  const cast = [1, 1 - warmth / 2, 1 - warmth * 1.5];
  const [shadowX, shadowY] = [Math.cos(shadow.angle), Math.sin(shadow.angle)];
  const data = new Uint8ClampedArray(width * height * 3);
  const colour = new Float32Array(3);

  for (let row = 0, at = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1, at += 3) {
      const { x, y } = toPage(column, row);
      paintSurface(colour, column, row);
      paintSheet(colour, sheet, x * sheet.width, sheet.pageTop + y * pageHeight);

      const intoShadow = ((x - 0.5) * shadowX + (y - 0.5) * shadowY - shadow.offset) / shadow.softness;
      const lit = light * (1 - (shadow.depth * (1 + intoShadow / (1 + Math.abs(intoShadow)))) / 2);
      const fromGlare = ((x - glare.x) ** 2 + ((y - glare.y) * aspect) ** 2) / glare.radius ** 2;
      const washed = fromGlare < 8 ? Math.min(1, glare.strength * Math.exp(-fromGlare)) : 0;
      for (let channel = 0; channel < 3; channel += 1) {
        data[at + channel] =
          colour[channel] * cast[channel] * lit * (1 - washed) + 255 * washed * Math.min(1, light * 2);
      }
    }
  }
  return { data, raw: { width, height, channels: 3 } };
}

/** Photographs a drawn sheet as a phone would: perspective and light, then the lens, the sensor and JPEG. */
export async function photograph(random, sheet, conditions, paintSurface = chooseSurface(random)) {
  const { data, raw } = expose(sheet, conditions, paintSurface);
  const focused =
    conditions.blur < SMALLEST_BLUR
      ? data
      : new Uint8ClampedArray(
          await sharp(data, { raw }).blur({ sigma: conditions.blur, minAmplitude: 0.01 }).raw().toBuffer(),
        );
  for (let at = 0; at < focused.length; at += 3) {
    // The difference of two even draws, times the root of 6, has a deviation of 1.
    const grain = (random.next() - random.next()) * Math.sqrt(6) * conditions.noise;
    for (let channel = 0; channel < 3; channel += 1) focused[at + channel] += grain;
  }
  return sharp(focused, { raw }).jpeg({ quality: conditions.jpegQuality }).toBuffer();
}
