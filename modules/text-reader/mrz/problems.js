import { soften } from '../image/grey.js';
import { levelFor } from '../image/pyramid.js';
import { plus } from '../image/vectors.js';
import { GREATEST_BLUR } from './doubts.js';
import { FILLER } from './grammar.js';
import { lightAt, usualLight } from './light.js';
import { isInside } from './look.js';
import { NONE } from './network.js';
import { highest, mean, median, quantile, range } from './numbers.js';
import { isCharacter } from './rows.js';

// Step 8: name what a new photo should mend: blurred, dark, glare, cutOff or noZone.

// Brightness runs from 0 to 255.
const [DARK, GLARING] = [60, 250];
const WEAK = 0.9;
const MOST_WEAK_SHARE = 0.15;
// In an overview of this size, a sharp photo has at least this much fine detail for its coarse detail.
const [OVERVIEW_SIDE, LEAST_SHARPNESS] = [500, 0.37];
const LEAST_DETAIL = 12;
// For Gaussian noise, the 99.7th percentile of its size against the median.
const NOISE_PEAK = 4.4;

function hasGlare(lights, usual) {
  const isWashedOut = ({ paper, ink }) =>
    paper >= Math.min(GLARING, usual.paper * 1.1) && ink > (usual.ink + usual.paper) / 2;
  return lights.filter(isWashedOut).length >= 2;
}

/** Why a zone was read poorly; null if it was read well, or if its doubts have no cause that shows. */
export function explainDoubts(cells, confidences) {
  const all = cells.flat();
  const weak = cells.flatMap((row, line) => row.filter((_, column) => confidences[line][column] < WEAK));
  if (all.some((cell) => !cell.isInside)) return 'cutOff';
  if (weak.length <= 2) return null;
  const lightsOf = (some) => some.map(({ light }) => light);
  const usual = usualLight(lightsOf(all));
  if (usual.paper < DARK) return 'dark';
  if (median(all.map(({ blur }) => blur)) > GREATEST_BLUR) return 'blurred';
  if (hasGlare(lightsOf(weak), usual)) return 'glare';
  return weak.length > all.length * MOST_WEAK_SHARE ? 'blurred' : null;
}

const moved = (frame, across, down) => ({
  ...frame,
  ...plus(plus(frame, frame.across, across), frame.down, down),
});

const endsOf = (row) => [moved(row[0].frame, -1.3, 0), moved(row[row.length - 1].frame, 1.3, 0)];

/** Whether the photo ends where a row's next character would stand. */
export function runsOffPhoto(pyramid, row) {
  return !endsOf(row).every((end) => isInside(pyramid, end));
}

/** What stopped a row of the zone from being read with its fellows, if that shows. */
function explainRow(pyramid, row) {
  const characters = row.filter(isCharacter);
  const usual = usualLight(characters.map(({ frame }) => lightAt(pyramid, frame)));
  const middle = row[row.length >> 1].frame;
  if (usual.paper < DARK) return 'dark';
  if (runsOffPhoto(pyramid, row)) return 'cutOff';
  if (median(characters.map(({ blur }) => blur)) > GREATEST_BLUR * 0.8) return 'blurred';

  // Blank paper is as pale as glare, but not as bright.
  const nearby = [
    ...endsOf(row),
    ...row.flatMap(({ frame }) => [-2.2, 0, 2.2].map((down) => moved(frame, 0, down))),
  ];
  const lights = nearby.filter((frame) => isInside(pyramid, frame)).map((frame) => lightAt(pyramid, frame));
  if (usual.paper < GLARING && hasGlare(lights, usual)) return 'glare';
  return [-2.8, 2.8].every((down) => isInside(pyramid, moved(middle, 0, down))) ? null : 'cutOff';
}

/** Clear fillers, and no spaces between words, mark a row as a piece of a zone. */
function likenessToZone(row) {
  const fillers = row.filter(({ chances }) => chances[FILLER] > 0.95).length;
  const isUnbroken = mean(row.map(({ chances }) => Math.max(...chances.subarray(0, NONE)))) > 0.75;
  return isUnbroken ? fillers : 0;
}

/** How sharply the brightness turns, at its strongest, between pixels `step` apart in the data. */
function strongestDetail({ data }, step) {
  const spots = range(0, Math.max(0, Math.floor((data.length - 2 * step) / 5))).map((at) => at * 5);
  const turns = Float64Array.from(spots, (at) =>
    Math.abs(data[at] - 2 * data[at + step] + data[at + 2 * step]),
  );
  // Most of a photo is plain, so the median shows its noise, which must not pass for detail.
  return Math.sqrt(Math.max(0, quantile(turns, 0.997) ** 2 - (NOISE_PEAK * median(turns)) ** 2));
}

function isBlurred(grey) {
  const smooth = soften(grey);
  const [fine, coarse] = [2, 6].map(
    (reach) => strongestDetail(smooth, reach) + strongestDetail(smooth, reach * grey.width),
  );
  return coarse > LEAST_DETAIL && fine < coarse * LEAST_SHARPNESS;
}

/** Why no zone was read. `rows` are the rows of text that were followed. */
export function explainFailure(pyramid, rows) {
  const likeliest = highest(rows, likenessToZone);
  const problem = likeliest && likenessToZone(likeliest) >= 2 && explainRow(pyramid, likeliest);
  if (problem) return problem;

  const { width, height } = pyramid[0];
  const { grey } = levelFor(pyramid, Math.max(width, height), OVERVIEW_SIDE);
  if (quantile(grey.data, 0.95) < DARK) return 'dark';
  return isBlurred(grey) ? 'blurred' : 'noZone';
}
