import { fromUnitSquare, resample } from '../image/perspective.js';
import { distance } from '../image/vectors.js';
import { evenLight } from './light.js';

// A phone's main camera, in lengths of its photo.
const FOCAL_LENGTH = 0.8;
// Resampling softens small print less when it enlarges a little. Time goes by the pixel, so there is a limit.
const [ENLARGEMENT, MOST_PIXELS, SHORTEST_SIDE] = [1.2, 2_000_000, 32];

/** The evenly lit page inside four corners of a photo, in the paper's own proportions. */
export function flatten(photo, corners) {
  const toPhoto = fromUnitSquare(corners);
  const [across, down] = [0, 1].map((axis) => {
    const [x, y, depth] = toPhoto.map((row) => row[axis]);
    const focal = FOCAL_LENGTH * Math.max(photo.width, photo.height);
    return Math.hypot(x - (depth * photo.width) / 2, y - (depth * photo.height) / 2, depth * focal);
  });
  const [top, right, bottom, left] = corners.map((corner, at) => distance(corner, corners[(at + 1) % 4]));
  const area = Math.min(MOST_PIXELS, Math.max(top, bottom) * Math.max(left, right) * ENLARGEMENT ** 2);
  const [width, height] = [across / down, down / across].map((ratio) =>
    Math.max(SHORTEST_SIDE, Math.round(Math.sqrt(area * ratio))),
  );
  return evenLight(
    resample(
      photo,
      toPhoto.map(([x, y, rest]) => [x / width, y / height, rest]),
      width,
      height,
    ),
  );
}
