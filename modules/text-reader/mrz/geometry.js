import { distance, lengthOf, minus, plus, scaled } from '../image/vectors.js';

// Beyond this angle, in radians, between a row's end and the stems of its characters, the rows are ragged.
const RAGGED = 0.13;

/** The point of the first row that stands straight above a frame of the last. */
function above(bottom, top) {
  const gap = distance(top, bottom);
  const alongStems = plus(bottom, scaled(bottom.down, -gap / lengthOf(bottom.down)));
  return { point: top, alongStems, isRagged: lengthOf(minus(top, alongStems)) > RAGGED * gap };
}

/** `{format, columns, corners}`: the middles of the zone's corner characters, clockwise from its first. */
export function findGeometry({ format, width }, cells) {
  const [first, last] = [cells[0], cells[cells.length - 1]];
  const [left, right] = [0, width - 1].map((column) => above(last[column].frame, first[column].frame));
  const tops = [left, right].map((end) => (left.isRagged || right.isRagged ? end.alongStems : end.point));
  const corners = [...tops, last[width - 1].frame, last[0].frame].map(({ x, y }) => ({ x, y }));
  return { format, columns: width, corners };
}
