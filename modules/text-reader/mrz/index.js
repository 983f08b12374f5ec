import { buildPyramid } from '../image/pyramid.js';
import { isPageCutOff } from '../image/straighten.js';
import { alignRows } from './align.js';
import { readCells } from './cells.js';
import { decode } from './decode.js';
import { lowerConfidences } from './doubts.js';
import { findGeometry } from './geometry.js';
import { explainDoubts, explainFailure, runsOffPhoto } from './problems.js';
import { findNextRow, findRow, isCharacter, liesOn } from './rows.js';
import { chainsOf } from './search.js';

// A placement that fits this well needs no further row; one under the least is no zone.
const [WHOLE_FIT, LEAST_FIT] = [0.85, 0.55];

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

function readPlacement(pyramid, placement) {
  const { grammar, rows, starts } = placement;
  const cells = readCells(pyramid, placement);
  const sparesIn = (row, line) =>
    row.filter(({ column }) => column < starts[line] || column >= starts[line] + grammar.width);
  const overlong = rows.filter((row, line) => sparesIn(row, line).filter(isCharacter).length >= 2);
  const text = decode(grammar, cells, {
    runsOff: rows.some((row) => runsOffPhoto(pyramid, row)),
    hasSpares: overlong.length > 0,
    isRagged: starts[0] !== starts[1],
  });
  if (!text) return null;
  const confidences = lowerConfidences(cells, text.confidences);
  const geometry = findGeometry(grammar, cells);
  return {
    lines: text.lines,
    confidences,
    problem: explainDoubts(cells, confidences) ?? (isPageCutOff(pyramid[0], geometry) ? 'cutOff' : null),
    cells: cells.map((row) => row.map(({ frame: { x, y } }) => ({ x, y }))),
    geometry,
  };
}

/**
 * Finds and reads the machine-readable zone in `{width, height, data}` RGBA pixels, at any angle.
 * Gives `{lines, confidences, cells, geometry, problem}`, or `{lines: null, problem}`: see docs/code/reader.md.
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
