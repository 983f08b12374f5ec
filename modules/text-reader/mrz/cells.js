import { distance, lengthOf, plus, scaled } from '../image/vectors.js';
import { lightAt } from './light.js';
import { FIRST, SECOND, isInside, look } from './look.js';
import { CLASS_COUNT } from './network.js';
import { mean, range } from './numbers.js';
import { isCharacter } from './rows.js';

// Step 5: draw a smooth line through each row, and look again at every cell on it.
// A cell is {frame, chances, blur, damaged, light, isInside}.

// How many columns away a character still has a say in a cell's place, and in its height and slant.
const REACH = { place: 3, height: 7 };
// A clear character this many pitches off the line is believed: the type is not evenly spaced.
const UNEVEN = 0.14;
const CERTAIN = 0.995;

/** The straight line that best fits a vector of the sights near a column: its value there, and its slope. */
function fitNear(sights, column, reach, vectorOf) {
  let [total, offsets, squares] = [0, 0, 0];
  const values = { x: 0, y: 0 };
  const products = { x: 0, y: 0 };
  for (const sight of sights) {
    const offset = sight.column - column;
    const remoteness = (offset * offset) / (reach * reach);
    const weight = (sight.presence * (1.01 - sight.damaged)) / (1 + remoteness * remoteness);
    const { x, y } = vectorOf(sight);
    total += weight;
    offsets += weight * offset;
    squares += weight * offset * offset;
    values.x += weight * x;
    values.y += weight * y;
    products.x += weight * offset * x;
    products.y += weight * offset * y;
  }
  const slope = scaled(plus(products, values, -offsets / total), 1 / (squares - offsets ** 2 / total));
  return { value: scaled(plus(values, slope, -offsets), 1 / total), slope };
}

function smoothFrame(sights, column) {
  const { value, slope } = fitNear(sights, column, REACH.place, ({ corrected }) => corrected);
  return {
    ...value,
    across: slope,
    down: fitNear(sights, column, REACH.height, ({ corrected }) => corrected.down).value,
  };
}

function meanChances(sights) {
  const chances = new Float64Array(CLASS_COUNT);
  for (const sight of sights) {
    for (let at = 0; at < CLASS_COUNT; at += 1) chances[at] += sight.chances[at] / sights.length;
  }
  return chances;
}

function readCell(pyramid, smooth, followed) {
  const isOffLine =
    followed &&
    Math.max(...followed.chances) > 0.9 &&
    isCharacter(followed) &&
    distance(followed.corrected, smooth) > UNEVEN * lengthOf(smooth.across);
  const frame = isOffLine ? { ...smooth, x: followed.corrected.x, y: followed.corrected.y } : smooth;

  const second = look(pyramid, frame, SECOND);
  // What the first network saw on its way stands, unless either has any doubt.
  const isSettled = followed && Math.max(...meanChances([followed, second])) > CERTAIN;
  const sights = [isSettled ? followed : look(pyramid, frame, FIRST), second];
  return {
    frame,
    chances: meanChances(sights),
    blur: mean(sights.map(({ blur }) => blur)),
    damaged: mean(sights.map(({ damaged }) => damaged)),
    light: lightAt(pyramid, frame),
    isInside: isInside(pyramid, frame),
  };
}

/** `cells[line][column]` for a placement. */
export function readCells(pyramid, { grammar, rows, starts }) {
  return rows.map((row, line) => {
    const columns = range(starts[line], starts[line] + grammar.width);
    const characters = row.filter((sight) => isCharacter(sight) && columns.includes(sight.column));
    return columns.map((column) =>
      readCell(pyramid, smoothFrame(characters, column), row[column - row[0].column]),
    );
  });
}
