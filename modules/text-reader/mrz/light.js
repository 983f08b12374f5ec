import { brightnessAt } from '../image/grey.js';
import { levelOf } from './look.js';
import { median, quantile, range } from './numbers.js';

// Plain brightness, from 0 to 255, which the network never sees: its patches are evened out.

const grid = (acrosses, downs) => downs.flatMap((down) => acrosses.map((across) => ({ across, down })));
// Close enough together to meet a thin stem.
const BODY = grid(
  range(-6, 6).map((at) => at * 0.075),
  [-0.5, -0.33, -0.17, 0, 0.17, 0.33, 0.5],
);
// Where no character has ink: its two sides.
const SIDES = grid([-0.5, 0.5], [-0.45, -0.3, -0.15, 0, 0.15, 0.3, 0.45]);

/** The brightest and darkest of a frame's body, and the darkest of its sides. */
export function lightAt(pyramid, frame) {
  const { grey, scale } = levelOf(pyramid, frame);
  const { x, y, across, down } = frame;
  const brightnessOf = (spot) =>
    brightnessAt(
      grey,
      (x + across.x * spot.across + down.x * spot.down) * scale,
      (y + across.y * spot.across + down.y * spot.down) * scale,
    );
  const body = BODY.map(brightnessOf);
  return { paper: Math.max(...body), ink: Math.min(...body), sides: Math.min(...SIDES.map(brightnessOf)) };
}

/** The light that most of these frames have. Glare pales many at once, so ink is taken from the darker ones. */
export function usualLight(lights) {
  const all = (name) => lights.map((light) => light[name]);
  return { paper: median(all('paper')), ink: quantile(all('ink'), 0.3), sides: median(all('sides')) };
}
