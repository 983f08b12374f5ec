// A side is a straight line with the paper on one hand: its normal points away from the paper, and going
// along it goes clockwise round the paper. It holds running sums of what the picture shows along it.

// An edge counts if it lies this near, in pixels, and runs this nearly the same way.
const NEARNESS = [0.7, 1, 1, 1, 0.7];
const LEAST_COSINE = 0.93;
// How far to each hand the paper and the table are looked at.
const BAND = 4;
// Paper is seldom darker than what it lies on. An edge counts this much at the least, when it is by far.
const DARKER_PAPER = 0.45;

/** The strongest edge that runs along a line near (x, y): its strength, and in `found` its place. */
export function edgeNear({ width, height }, { strength, across, down }, { cos, sin }, x, y, found) {
  let best = 0;
  for (let aside = -2; aside <= 2; aside += 1) {
    const column = x + aside * cos;
    const row = y + aside * sin;
    if (column < 0 || row < 0 || column >= width || row >= height) continue;
    const at = (row | 0) * width + (column | 0);
    const value = strength[at] * NEARNESS[aside + 2];
    if (value <= best || Math.abs(across[at] * cos + down[at] * sin) < LEAST_COSINE) continue;
    best = value;
    if (found) Object.assign(found, { x: (column | 0) + 0.5, y: (row | 0) + 0.5 });
  }
  return best;
}

const indexAt = ({ width, height }, x, y) =>
  Math.max(0, Math.min(height - 1, y | 0)) * width + Math.max(0, Math.min(width - 1, x | 0));

const difference = ([light, warm, rosy], a, b) =>
  Math.abs(light[a] - light[b]) + Math.abs(warm[a] - warm[b]) + Math.abs(rosy[a] - rosy[b]);

/**
 * The two sides that a line can be. `support` sums its edges, `contrast` how paper and table differ, and
 * `roughness` the jumps in the paper's own colour, of which a margin has none.
 */
export function sidesOf(edges, { angle, offset }) {
  const { width, height, shades, broad, thin } = edges;
  const reach = Math.ceil(Math.hypot(width, height));
  const sides = [1, -1].map((hand) => ({
    cos: hand * Math.cos(angle),
    sin: hand * Math.sin(angle),
    offset: hand * offset,
    reach,
    isBorder: false,
    support: new Float32Array(2 * reach + 1),
    contrast: new Float32Array(2 * reach + 1),
    roughness: new Float32Array(2 * reach + 1),
  }));
  const [{ cos, sin }] = sides;
  const [light] = shades;

  function note(side, at, edge, paper, table, paperBefore) {
    const darker = Math.max(0, light[table] - light[paper]) / (light[table] + 20);
    side.support[at] = edge * Math.max(DARKER_PAPER, 1 - 2 * darker);
    side.contrast[at] = Math.min(30, difference(shades, paper, table));
    side.roughness[at] = Math.max(0, Math.min(1, difference(shades, paper, paperBefore) / 20 - 0.25));
  }

  for (let along = -reach; along <= reach; along += 1) {
    const x = width / 2 + offset * cos - along * sin;
    const y = height / 2 + offset * sin + along * cos;
    if (x < 0 || y < 0 || x > width || y > height) continue;
    const edge = Math.max(edgeNear(edges, broad, sides[0], x, y), edgeNear(edges, thin, sides[0], x, y));
    const near = indexAt(edges, x - BAND * cos, y - BAND * sin);
    const far = indexAt(edges, x + BAND * cos, y + BAND * sin);
    note(
      sides[0],
      reach + along,
      edge,
      near,
      far,
      indexAt(edges, x - BAND * (cos - sin), y - BAND * (sin + cos)),
    );
    note(
      sides[1],
      reach - along,
      edge,
      far,
      near,
      indexAt(edges, x + BAND * (cos + sin), y + BAND * (sin - cos)),
    );
  }
  for (const sums of sides.flatMap(({ support, contrast, roughness }) => [support, contrast, roughness])) {
    for (let at = 1; at < sums.length; at += 1) sums[at] += sums[at - 1];
  }
  return sides;
}

/** Where two sides cross, from the picture's middle. */
export function crossingOf(a, b) {
  const turn = a.cos * b.sin - a.sin * b.cos;
  return { x: (a.offset * b.sin - b.offset * a.sin) / turn, y: (b.offset * a.cos - a.offset * b.cos) / turn };
}

/** The index of a point in a side's sums. */
export const placeOn = ({ cos, sin, reach }, { x, y }) => Math.round(y * cos - x * sin) + reach;

/** The side moved onto the edge pixels between two of its places, by least squares. */
export function fitted(edges, side, from, to) {
  const { width, height } = edges;
  const { cos, sin, offset, reach } = side;
  let [total, alongs, asides, squares, products] = [0, 0, 0, 0, 0];
  const found = {};
  for (let along = from - reach; along <= to - reach; along += 1) {
    const [x, y] = [width / 2 + offset * cos - along * sin, height / 2 + offset * sin + along * cos];
    const weight =
      (edgeNear(edges, edges.broad, side, x, y, found) || edgeNear(edges, edges.thin, side, x, y, found)) **
      2;
    if (weight === 0) continue;
    const aside = (found.x - x) * cos + (found.y - y) * sin;
    total += weight;
    alongs += weight * along;
    asides += weight * aside;
    squares += weight * along * along;
    products += weight * along * aside;
  }
  const slope = (total * products - alongs * asides) / (total * squares - alongs * alongs);
  if (side.isBorder || !(Math.abs(slope) < 0.1)) return side;
  const angle = Math.atan2(sin, cos) - Math.atan(slope);
  return {
    ...side,
    cos: Math.cos(angle),
    sin: Math.sin(angle),
    offset: offset + (asides - slope * alongs) / total,
  };
}
