import sharp from 'sharp';
import { brightnessAt } from '../image/grey.js';
import { PITCH } from './print.js';

// Turns a printed sheet into a poor photo of it. Images here are grey, with floats from 0 to 1.

sharp.concurrency(1);
sharp.cache(false);

function paint({ width, height }, valueAt) {
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) data[y * width + x] = valueAt(x, y, y * width + x);
  }
  return { width, height, data };
}

/** Shrinks the sheet, and bends its strokes a little so that no two outlines are alike. */
function shrinkAndWarp(image, random, scale) {
  const size = { width: Math.floor(image.width * scale), height: Math.floor(image.height * scale) };
  const wave = (length) => {
    const [amplitude, frequency, phase] = [
      random.between(0, 0.7),
      random.between(0.1, 0.35),
      random.between(0, 7),
    ];
    return Float32Array.from({ length }, (_, at) => amplitude * Math.sin((at / scale) * frequency + phase));
  };
  const [sideways, upwards, bend] = [wave(size.width), wave(size.height), wave(size.height)];
  const reach = 0.25 / scale;
  return paint(size, (column, row) => {
    const x = (column + 0.5) / scale + sideways[column] + bend[row];
    const y = (row + 0.5) / scale + upwards[row];
    if (scale > 0.7) return brightnessAt(image, x, y);
    const upper = brightnessAt(image, x - reach, y - reach) + brightnessAt(image, x + reach, y - reach);
    return (
      (upper + brightnessAt(image, x - reach, y + reach) + brightnessAt(image, x + reach, y + reach)) / 4
    );
  });
}

/** The weighted mean of shifted copies. A tap is [x, y, weight], in whole pixels. */
function mix({ width, height, data }, taps) {
  const total = taps.reduce((sum, [, , weight]) => sum + weight, 0);
  const mixed = new Float32Array(data.length);
  for (const [shiftX, shiftY, weight] of taps) {
    const share = weight / total;
    for (let y = 0; y < height; y += 1) {
      const from = Math.max(0, Math.min(height - 1, y + shiftY)) * width;
      for (let x = 0; x < width; x += 1) {
        const source = x + shiftX;
        mixed[y * width + x] += share * data[from + (source < 0 ? 0 : source < width ? source : width - 1)];
      }
    }
  }
  return { width, height, data: mixed };
}

const range = (reach) => Array.from({ length: 2 * reach + 1 }, (_, at) => at - reach);

function soften(image, sigma) {
  if (sigma < 0.3) return image;
  const bell = range(Math.ceil(sigma * 2.3)).map((at) => [at, Math.exp(-(at ** 2) / (2 * sigma ** 2))]);
  const across = mix(
    image,
    bell.map(([at, weight]) => [at, 0, weight]),
  );
  return mix(
    across,
    bell.map(([at, weight]) => [0, at, weight]),
  );
}

function shake(image, length, angle) {
  const steps = Math.ceil(length / 2);
  const along = (step, part) => Math.round((step / steps) * (length / 2) * part);
  return mix(
    image,
    range(steps).map((step) => [along(step, Math.cos(angle)), along(step, Math.sin(angle)), 1]),
  );
}

function defocus(image, radius) {
  const square = range(Math.ceil(radius)).flatMap((y, _, all) =>
    all.map((x) => [x, y, Math.min(1, radius + 0.5 - Math.hypot(x, y))]),
  );
  return mix(
    image,
    square.filter(([, , weight]) => weight > 0),
  );
}

/** One kind of blur, and its size as a Gaussian's sigma in pixels. */
function blur(image, random, pitch) {
  const sigma = pitch * (random.chance(0.68) ? random.between(0, 0.1) : random.between(0.08, 0.26));
  const kind = random.next();
  if (kind < 0.2 && sigma > 0.5) {
    return { sigma, image: shake(soften(image, sigma * 0.3), sigma * 3.6, random.between(0, Math.PI)) };
  }
  if (kind < 0.32 && sigma < 2.4) return { sigma, image: defocus(image, sigma * 1.9) };
  return { sigma, image: soften(image, sigma) };
}

/** What phones and scanners do to text: sharpen it, or push it to black and white. */
function enhance(image, random) {
  const kind = random.next();
  if (kind > 0.25) return image;
  if (kind < 0.07) {
    const [middle, steepness] = [random.between(0.55, 0.75), random.between(5, 25)];
    return paint(image, (x, y, at) => 1 / (1 + Math.exp((middle - image.data[at]) * steepness)));
  }
  const [soft, amount] = [soften(image, random.between(0.7, 1.5)), random.between(0.4, 1.8)];
  return paint(image, (x, y, at) => image.data[at] + amount * (image.data[at] - soft.data[at]));
}

/** Bytes, under uneven light, with the edge of a shadow and sensor noise. */
function expose(image, random) {
  const paper = random.chance(0.8) ? random.between(150, 290) : random.between(35, 150);
  const ink = paper * random.next() ** 2 * 0.7;
  const noise = (paper - ink) * random.next() ** 2.5 * 0.12;
  const shadow = random.chance(0.3) ? random.between(0.2, 0.65) : 0;
  const [angle, softness] = [random.between(0, 7), random.between(1, 30)];
  const [normalX, normalY] = [Math.cos(angle) / softness, Math.sin(angle) / softness];
  const { data } = paint(image, (x, y, at) => {
    const side = (x - image.width / 2) * normalX + (y - image.height / 2) * normalY;
    const light = 1 - shadow * Math.max(0, Math.min(1, side));
    return (ink + (paper - ink) * image.data[at]) * light + (random.next() - random.next()) * 2.4 * noise;
  });
  return { ...image, data: new Uint8ClampedArray(data) };
}

async function compress({ width, height, data }, quality) {
  const raw = { width, height, channels: 1 };
  const jpeg = await sharp(data, { raw })
    .toColourspace('b-w')
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer();
  return {
    width,
    height,
    data: new Uint8ClampedArray(await sharp(jpeg).toColourspace('b-w').raw().toBuffer()),
  };
}

/** `{grey, scale, blur}`: the photo in bytes, its size against the sheet's, and its blur in pitches. */
export async function photograph(sheet, random) {
  const pitch = random.chance(0.35) ? random.between(5.5, 10) : random.between(10, 18);
  const scale = pitch / PITCH;
  const { image, sigma } = blur(shrinkAndWarp(sheet, random, scale), random, pitch);
  const exposed = expose(enhance(image, random), random);
  const grey = random.chance(0.5) ? await compress(exposed, Math.round(random.between(12, 90))) : exposed;
  // Pixels themselves blur by about half their width.
  return { grey, scale, blur: Math.hypot(sigma, 0.5) / pitch };
}
