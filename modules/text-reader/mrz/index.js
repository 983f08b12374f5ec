import { buildPyramid } from '../image/pyramid.js';
import { alignRows } from './align.js';
import { findBlobs } from './blobs.js';
import { readCells } from './cells.js';
import { findChains } from './chains.js';
import { decode } from './decode.js';
import { findGeometry } from './geometry.js';
import { explainFailure, judgeZone } from './quality.js';
import { findNextRow, findRow, liesOn } from './rows.js';

// Most zones show at about this size, where looking is cheap. Other sizes are tried only if none does.
const FIRST_SIDE = 800;
const SMALLEST_SIDE = 200;
const INK_DEPTHS = [0.2, 0.5];
const CHAINS_PER_SEARCH = 12;
// A placement that fits this well needs no further row; one under the least is no zone.
const [WHOLE_FIT, LEAST_FIT] = [0.85, 0.55];

/** Likely starts of a row, found lazily and the cheapest first. */
function* chainsOf(pyramid) {
  const sideOf = ({ grey }) => Math.max(grey.width, grey.height);
  const remoteness = (level) => Math.abs(Math.log(sideOf(level) / FIRST_SIDE));
  const levels = pyramid
    .filter((level) => sideOf(level) >= SMALLEST_SIDE)
    .sort((a, b) => remoteness(a) - remoteness(b));
  for (const { grey, scale } of levels) {
    for (const depth of INK_DEPTHS)
      yield* findChains(findBlobs(grey, depth), scale).slice(0, CHAINS_PER_SEARCH);
  }
}

/** Adds neighbours to a row until they make a whole zone, or there are no more. */
function gatherRows(pyramid, row) {
  const rows = [row];
  let placement;
  for (const side of [1, -1]) {
    for (let added = 0; added < 2 && !(placement?.fit >= WHOLE_FIT); added += 1) {
      const next = findNextRow(pyramid, rows[side > 0 ? rows.length - 1 : 0], side);
      if (!next) break;
      rows.splice(side > 0 ? rows.length : 0, 0, next);
      placement = alignRows(rows);
    }
  }
  return placement;
}

/** Other evenly spaced text has neither the check digits nor, when they are wrong, the padding and dates. */
function isZone({ lines, passedChecks }, { spans }) {
  const partOf = (name) => lines[spans[name][0]].slice(...spans[name].slice(1));
  const hasDates = ['birth', 'expiry'].every((name) => /^\d{6}$/.test(partOf(name)));
  const hasSeparator = partOf('name').includes('<<');
  return passedChecks === 3 || (hasSeparator && (hasDates || passedChecks === 2));
}

function readPlacement(pyramid, placement) {
  const { grammar } = placement;
  const cells = readCells(pyramid, placement);
  const text = decode(grammar, cells);
  if (!isZone(text, grammar)) return null;
  return {
    lines: text.lines,
    ...judgeZone(pyramid, cells, text.confidences),
    cells: cells.map((row) => row.map(({ frame: { x, y } }) => ({ x, y }))),
    geometry: findGeometry(grammar, cells),
  };
}

/**
 * Finds and reads the machine-readable zone in `{width, height, data}` RGBA pixels, at any angle.
 * Gives `{lines, confidences, cells, geometry, problem}`, or `{lines: null, problem}`: see docs/passport.md.
 */
export function readZone(pixels) {
  const pyramid = buildPyramid(pixels);
  const tried = [];
  for (const chain of chainsOf(pyramid)) {
    const row = !tried.some((followed) => liesOn(chain, followed)) && findRow(pyramid, chain);
    if (!row) continue;
    tried.push(row);
    const placement = gatherRows(pyramid, row);
    const zone = placement?.fit >= LEAST_FIT && readPlacement(pyramid, placement);
    if (zone) return zone;
  }
  return { lines: null, problem: explainFailure(pyramid, tried) };
}
