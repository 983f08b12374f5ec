import { createCanvas } from '@napi-rs/canvas';

// Patterns are drawn round the middle of the photo, this far to each side, and turned at random.
const REACH = 1100;

const hsl = (hue, saturation, lightness, opacity = 1) =>
  `hsla(${hue}, ${saturation}%, ${lightness}%, ${opacity})`;
const anyColour = (random, darkest, lightest) =>
  hsl(random.integer(0, 359), random.integer(0, 45), random.integer(darkest, lightest));

function fill(pen, colour, ...box) {
  pen.fillStyle = colour;
  pen.fillRect(...(box.length > 0 ? box : [-REACH, -REACH, 2 * REACH, 2 * REACH]));
}

function stripes(pen, colour, pitch, width) {
  for (let y = -REACH; y < REACH; y += pitch) fill(pen, colour, -REACH, y, 2 * REACH, width);
}

function grid(pen, ...stripe) {
  stripes(pen, ...stripe);
  pen.rotate(Math.PI / 2);
  stripes(pen, ...stripe);
}

function mottle(pen, random, { count, size, opacity }) {
  for (let index = 0; index < count; index += 1) {
    pen.fillStyle = hsl(0, 0, random.pick([0, 100]), opacity);
    pen.beginPath();
    pen.ellipse(
      random.around(REACH),
      random.around(REACH),
      random.between(1, size),
      random.between(1, size),
      random.next(),
      0,
      7,
    );
    pen.fill();
  }
}

const TOPS = {
  wood(pen, random) {
    const [hue, lightness] = [random.integer(15, 40), random.integer(18, 72)];
    fill(pen, hsl(hue, random.integer(25, 60), lightness));
    for (let y = -REACH; y < REACH; y += random.between(2, 14)) {
      pen.rotate(random.around(0.002));
      fill(
        pen,
        hsl(hue, 45, lightness + random.around(16), 0.4),
        -REACH,
        y,
        2 * REACH,
        random.between(2, 22),
      );
    }
    if (random.chance(0.6)) stripes(pen, hsl(hue, 30, 12, 0.7), random.between(200, 500), 4);
  },
  checkedCloth(pen, random) {
    const pitch = random.between(50, 200);
    fill(pen, anyColour(random, 65, 92));
    grid(pen, hsl(random.integer(0, 359), 45, 30, random.between(0.25, 0.5)), pitch, pitch / 2);
  },
  stripedBlanket(pen, random) {
    fill(pen, anyColour(random, 30, 75));
    stripes(pen, anyColour(random, 15, 85), random.between(90, 300), random.between(15, 70));
    mottle(pen, random, { count: 40, size: 300, opacity: 0.03 });
  },
  tiles(pen, random) {
    fill(pen, anyColour(random, 45, 82));
    grid(pen, anyColour(random, 15, 45), random.between(180, 600), random.between(4, 12));
  },
  stone(pen, random) {
    fill(pen, anyColour(random, 25, 75));
    mottle(pen, random, { count: 5000, size: random.between(6, 25), opacity: 0.2 });
  },
  paleDesk(pen, random) {
    fill(pen, hsl(random.integer(20, 60), random.integer(0, 15), random.integer(72, 90)));
    mottle(pen, random, { count: 50, size: 250, opacity: 0.012 });
  },
  darkDesk: (pen, random) => fill(pen, anyColour(random, 6, 28)),
};

/** The table's edge, a phone, a pen: straight things that are not the paper. */
function clutter(pen, random) {
  if (random.chance(0.3))
    fill(pen, anyColour(random, 5, 80), -REACH, random.between(520, 700), 2 * REACH, REACH);
  for (const [width, length] of [
    [320, 640],
    [26, 560],
  ]) {
    pen.rotate(random.around(Math.PI));
    if (random.chance(0.3))
      fill(pen, anyColour(random, 5, 70), random.between(550, 750), -length / 2, width, length);
  }
}

/** What a paper with these `corners` lies on: `{name, paint}`, where `paint` is as `photograph` takes it. */
export function chooseTableTop(random, { width, height, corners }) {
  const name = random.pick(['wood', ...Object.keys(TOPS)]);
  const pen = createCanvas(width, height).getContext('2d');
  const scale = Math.max(width, height) / 1600;
  pen.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  pen.rotate(random.pick([0, Math.PI / 2]) + random.around(0.3));
  TOPS[name](pen, random);
  clutter(pen, random);

  pen.setTransform(1, 0, 0, 1, random.around(4), random.around(4));
  pen.beginPath();
  corners.forEach((corner) => pen.lineTo(...corner));
  pen.closePath();
  pen.strokeStyle = hsl(0, 0, 0, random.between(0.01, 0.07));
  for (const spread of [3, 7, 12, 18]) Object.assign(pen, { lineWidth: spread }).stroke();

  const { data } = pen.getImageData(0, 0, width, height);
  function paint(colour, x, y) {
    for (let channel = 0; channel < 3; channel += 1) colour[channel] = data[(y * width + x) * 4 + channel];
  }
  return { name, paint };
}
