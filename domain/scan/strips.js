// In character pitches. A strip has no room at its ends, where it would show half of the next field.
const STRIP_HEIGHT = 2.2;
const MARK_HEIGHT = 1.6;
// Round a printed line, in its heights.
const MARGIN = 0.5;

function boxAround(centres, cell) {
  const [xs, ys] = [centres.map(({ x }) => x), centres.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    x: left - cell.width / 2,
    y: top - cell.height / 2,
    width: Math.max(...xs) - left + cell.width,
    height: Math.max(...ys) - top + cell.height,
  };
}

function printedStrip({ x, y, width, height }) {
  const margin = height * MARGIN;
  const box = { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
  return { box, marks: [] };
}

function zoneStrip({ span: { line, from, to }, doubtful }, cells) {
  const row = cells[line];
  const pitch = (row[row.length - 1].x - row[0].x) / (row.length - 1);
  const around = (centres, height) => boxAround(centres, { width: pitch, height: pitch * height });
  const marked = doubtful.filter((at) => at.line === line && at.column >= from && at.column < to);
  return {
    box: around(row.slice(from, to), STRIP_HEIGHT),
    marks: marked.map(({ column }) => around([row[column]], MARK_HEIGHT)),
  };
}

/**
 * Where a reading came from on the straightened page: its `box`, and `marks` round its doubtful
 * characters, all in the page's pixels. `cells[line][column]` is a character's centre. Null if nowhere.
 */
export function stripOf(reading, cells) {
  if (reading?.span) return zoneStrip(reading, cells);
  return reading?.box ? printedStrip(reading.box) : null;
}
