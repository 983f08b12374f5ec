import { createCanvas } from '@napi-rs/canvas';
import { write } from './fonts.js';

const PIXELS_PER_MM = 14;

/**
 * Draws a sheet in millimetres and gives its pixels. `above` adds that much paper over the page's top edge,
 * as the facing page of an open passport: `page` is the part that a photo is framed on.
 */
export function drawSheet({ width, height, above = 0, pixelsPerMm = PIXELS_PER_MM, radius = 3 }, draw) {
  const toPixels = (length) => Math.round(length * pixelsPerMm);
  const canvas = createCanvas(toPixels(width), toPixels(height + above));
  const pen = canvas.getContext('2d');
  pen.scale(pixelsPerMm, pixelsPerMm);
  pen.translate(0, above);
  pen.beginPath();
  pen.roundRect(0, -above, width, height + above, radius);
  pen.clip();
  draw(pen);
  const { data } = pen.getImageData(0, 0, canvas.width, canvas.height);
  return { width: canvas.width, height: canvas.height, data, pageTop: toPixels(above) };
}

function strokeCurve(pen, steps, pointAt) {
  pen.beginPath();
  for (let step = 0; step <= steps; step += 1) pen.lineTo(...pointAt(step / steps));
  pen.stroke();
}

/** Tinted paper under guilloche: a field of waves and a rosette. */
export function drawSecurityPaper(pen, random, { width, height, top = 0, hue }) {
  const tint = pen.createLinearGradient(0, top, width, top + height * random.next());
  [0, 0.5, 1].forEach((stop) =>
    tint.addColorStop(stop, `hsl(${(hue + stop * 120) % 360}, 45%, ${random.integer(84, 94)}%)`),
  );
  pen.fillStyle = tint;
  pen.fillRect(0, top, width, height);

  pen.lineWidth = random.between(0.06, 0.13);
  pen.strokeStyle = `hsla(${hue}, 55%, 45%, ${random.between(0.15, 0.45)})`;
  const [gap, swing, waves] = [random.between(0.9, 1.8), random.between(1, 4), random.between(10, 40)];
  for (let y = top; y < top + height; y += gap) {
    strokeCurve(pen, 90, (along) => [along * width, y + swing * Math.sin(along * waves + y / 4)]);
  }

  pen.strokeStyle = `hsla(${(hue + 150) % 360}, 60%, 45%, ${random.between(0.2, 0.45)})`;
  const [centreX, centreY] = [width * random.between(0.4, 0.8), top + height * random.between(0.3, 0.6)];
  const [radius, petals] = [height * random.between(0.2, 0.35), random.integer(6, 14)];
  for (let ring = 0; ring < 10; ring += 1) {
    strokeCurve(pen, 160, (along) => {
      const angle = along * 2 * Math.PI;
      const reach = radius * (0.7 + 0.3 * Math.sin(angle * petals + ring * 0.63));
      return [centreX + reach * Math.cos(angle), centreY + reach * Math.sin(angle)];
    });
  }
}

/** A faceless head and shoulders, in a box of 3 by 4. */
export function drawPortrait(pen, random, { x, y, width }) {
  const fillOval = (colour, centreY, radiusX, radiusY) => {
    pen.fillStyle = colour;
    pen.beginPath();
    pen.ellipse(1.5, centreY, radiusX, radiusY, 0, 0, 2 * Math.PI);
    pen.fill();
  };
  pen.save();
  pen.translate(x, y);
  pen.scale(width / 3, width / 3);
  pen.beginPath();
  pen.rect(0, 0, 3, 4);
  pen.clip();
  fillOval(`hsl(210, 15%, ${random.integer(80, 95)}%)`, 2, 4, 4);
  fillOval(`hsl(${random.integer(0, 359)}, 25%, ${random.integer(15, 40)}%)`, 4.2, 1.5, 1.3);
  fillOval(`hsl(25, 25%, ${random.integer(8, 25)}%)`, 1.45, 0.9, 1);
  fillOval(`hsl(25, 40%, ${random.integer(48, 72)}%)`, 1.9, 0.78, 1.05);
  pen.restore();
}

export function drawSignature(pen, random, { x, y, colour }) {
  const [loops, lean] = [random.between(20, 45), random.between(3, 9)];
  pen.strokeStyle = colour;
  pen.lineWidth = 0.22;
  strokeCurve(pen, 120, (along) => [
    x + along * 20 + 1.5 * Math.cos(along * loops),
    y + 2 * Math.sin(along * loops) * Math.cos(along * lean),
  ]);
}

export function drawSpecimenMark(pen, { x, y, size, opacity = 0.55 }) {
  pen.save();
  pen.translate(x, y);
  pen.rotate(-0.45);
  write(pen, 'SPECIMEN', { x: 0, y: 0, font: 'Sans Bold', size, colour: `rgba(215, 30, 40, ${opacity})` });
  pen.restore();
}
