import { usualLight } from './light.js';
import { NONE } from './network.js';
import { median } from './numbers.js';

// Step 7: lower the confidence wherever the photo is poor. An E that has lost its foot to glare is
// a perfectly good F, so how well a character reads is not enough.

/** Blur is a Gaussian's sigma in pitches. Past this, wrong characters start to look right. */
export const GREATEST_BLUR = 0.17;
const MISREAD_WHEN_DAMAGED = 0.1;
const [CLEAR, DISTRUST_PER_UNCLEAR_CELL] = [0.99, 0.15];
// The code, the issuer and the first letters of the name.
const ROW_START = 8;
// Against the neighbours, in shares of their contrast between paper and ink.
const GREATEST_CHANGE = { brighterPaper: 0.15, palerInk: 0.45, darkerSides: 0.5 };
const NEIGHBOURS = 5;
const DOUBTFUL = 0.5;

const around = (row, column, reach) => row.slice(Math.max(0, column - reach), column + reach + 1);
const isHidden = ({ chances, damaged }) => chances[NONE] > 0.5 || damaged > 0.5;

/** Whether a highlight, a scratch or a stray line sets the cell apart from its neighbours. */
function isMarked({ light }, neighbours) {
  const usual = usualLight(neighbours.map((cell) => cell.light));
  const contrast = usual.paper - usual.ink;
  return (
    light.paper - usual.paper > contrast * GREATEST_CHANGE.brighterPaper ||
    light.ink - usual.ink > contrast * GREATEST_CHANGE.palerInk ||
    usual.sides - light.sides > contrast * GREATEST_CHANGE.darkerSides
  );
}

function isSuspect(row, column) {
  const neighbours = around(row, column, NEIGHBOURS);
  return (
    // Whatever hides a character may have taken a stroke from the next one too.
    around(row, column, 1).some(isHidden) ||
    // With its start hidden, a row may be counted from the wrong place, and a name lose its first letter.
    (column < ROW_START && row.slice(0, ROW_START).some(isHidden)) ||
    median(neighbours.map(({ blur }) => blur)) > GREATEST_BLUR ||
    isMarked(row[column], neighbours)
  );
}

export function lowerConfidences(cells, confidences) {
  // The networks judge each cell alone, but a photo that made some unclear has harmed the others too.
  const unclear = confidences.flat().filter((confidence) => confidence < CLEAR).length;
  const distrust = 1 + unclear * DISTRUST_PER_UNCLEAR_CELL;
  return confidences.map((row, line) =>
    row.map((confidence, column) => {
      const doubt = 1 - confidence + cells[line][column].damaged * MISREAD_WHEN_DAMAGED;
      const lowered = (1 - Math.min(1, doubt)) ** distrust;
      return isSuspect(cells[line], column) ? Math.min(lowered, DOUBTFUL) : lowered;
    }),
  );
}
