import { brightnessAt } from '../image/grey.js';
import { levelFor } from '../image/pyramid.js';
import { plus } from '../image/vectors.js';
import { FILLER } from './grammar.js';
import { isInside, levelOf } from './look.js';
import { NONE } from './network.js';
import { highest, mean, median, quantile, range } from './numbers.js';
import { isCharacter } from './rows.js';

// Step 7: lower the confidence wherever the photo is poor, and name what is wrong with it.

// Blur is a Gaussian's sigma in pitches. Past this, wrong characters start to look right.
const GREATEST_BLUR = 0.17;
const DOUBTFUL = 0.5;
const WEAK = 0.9;
// Brightness runs from 0 to 255.
const [DARK, GLARING] = [60, 248];
// A sharp edge makes most of its change within one pixel of the overview.
const [OVERVIEW_SIDE, EDGE_WIDTH, LEAST_SHARPNESS] = [500, 5, 0.4];

const SPOTS = [-0.4, -0.2, 0, 0.2, 0.4].flatMap((down) =>
  [-0.45, -0.25, 0, 0.25].map((across) => [across, down]),
);

/** The brightness of the paper and of the ink in a frame. */
function lightAt(pyramid, frame) {
  const { grey, scale } = levelOf(pyramid, frame);
  const levels = SPOTS.map(([across, down]) => {
    const { x, y } = plus(plus(frame, frame.across, across), frame.down, down);
    return brightnessAt(grey, x * scale, y * scale);
  });
  return { paper: Math.max(...levels), ink: Math.min(...levels) };
}

const isWashedOut = ({ paper, ink }, usual) =>
  paper >= Math.min(GLARING, usual.paper * 1.15) && ink > (usual.ink + usual.paper) / 2;

function usualLight(lights) {
  return {
    paper: median(lights.map(({ paper }) => paper)),
    ink: quantile(
      lights.map(({ ink }) => ink),
      0.3,
    ),
  };
}

/** `{confidences, problem}` for a zone that was read. */
export function judgeZone(pyramid, cells, readConfidences) {
  const confidences = cells.map((row, line) =>
    row.map((cell, column) => {
      const around = (reach) => row.slice(Math.max(0, column - reach), column + reach + 1);
      const isBlurred = median(around(4).map(({ blur }) => blur)) > GREATEST_BLUR;
      // Whatever hides a character may have taken a stroke from the next one too.
      const isBesideHidden = around(1).some(({ chances, damaged }) => chances[NONE] > 0.5 || damaged > 0.5);
      const limit = isBlurred || isBesideHidden ? DOUBTFUL : 1 - cell.damaged;
      return Math.min(readConfidences[line][column], limit);
    }),
  );

  const all = cells.flat();
  const weak = all.filter(
    (_, at) => confidences[Math.floor(at / cells[0].length)][at % cells[0].length] < WEAK,
  );
  return { confidences, problem: weak.length > 2 ? explainWeakness(pyramid, all, weak) : null };
}

function explainWeakness(pyramid, all, weak) {
  if (all.some((cell) => !cell.isInside)) return 'cutOff';
  const usual = usualLight(all.map(({ frame }) => lightAt(pyramid, frame)));
  if (usual.paper < DARK) return 'dark';
  if (weak.filter(({ frame }) => isWashedOut(lightAt(pyramid, frame), usual)).length >= 2) return 'glare';
  return weak.length > all.length * 0.15 ? 'blurred' : null;
}

/** What stopped a row of the zone from being read whole, if that shows. */
function explainRow(pyramid, row) {
  const beyond = (sight, steps) => ({ ...sight.frame, ...plus(sight.frame, sight.frame.across, steps) });
  const ends = [1, 2].flatMap((steps) => [beyond(row[0], -steps), beyond(row[row.length - 1], steps)]);
  const { frame: middle } = row[row.length >> 1];
  const sides = [-2.5, 2.5].map((drop) => plus(middle, middle.down, drop));
  const characters = row.filter(isCharacter);
  const usual = usualLight(characters.map(({ frame }) => lightAt(pyramid, frame)));

  if (usual.paper < DARK) return 'dark';
  if (!ends.slice(0, 2).every((end) => isInside(pyramid, end))) return 'cutOff';
  if (median(characters.map(({ blur }) => blur)) > GREATEST_BLUR) return 'blurred';
  const nearby = [
    ...ends,
    ...row.flatMap(({ frame }) => [-2, 0, 2].map((drop) => ({ ...frame, ...plus(frame, frame.down, drop) }))),
  ];
  const isGlaring = (frame) => lightAt(pyramid, frame).ink >= Math.min(GLARING, usual.paper * 1.15);
  if (usual.paper < GLARING && nearby.filter(isGlaring).length >= 2) return 'glare';
  return sides.every((side) => isInside(pyramid, side)) ? null : 'cutOff';
}

/** How much of the strongest edges' change happens within one pixel; 1 for a picture with no edges. */
function measureSharpness({ width, height, data }) {
  const spots = range(0, Math.floor(((height - EDGE_WIDTH) * width) / 7)).map((at) => at * 7);
  const strongest = (reach) =>
    Math.min(
      ...[reach, reach * width].map((step) =>
        quantile(
          spots.map((at) => Math.abs(data[at + step] - data[at])),
          0.995,
        ),
      ),
    );
  return strongest(EDGE_WIDTH) > 12 ? strongest(1) / strongest(EDGE_WIDTH) : 1;
}

/** Why no zone was read. `rows` are the rows of text that were followed. */
export function explainFailure(pyramid, rows) {
  const fillersIn = (row) => mean(row.map(({ chances }) => chances[FILLER])) * row.length;
  const likeliest = highest(rows, fillersIn);
  const problem = likeliest && fillersIn(likeliest) >= 4 && explainRow(pyramid, likeliest);
  if (problem) return problem;

  const { width, height } = pyramid[0].grey;
  const { grey } = levelFor(pyramid, Math.max(width, height), OVERVIEW_SIDE);
  if (quantile(grey.data, 0.95) < DARK) return 'dark';
  return grey.height > EDGE_WIDTH && measureSharpness(grey) < LEAST_SHARPNESS ? 'blurred' : 'noZone';
}
