import { UNREADABLE } from './characters.js';
import { textOf } from './zone.js';

// A reading is a field while it is being judged. Doubts only pile up, and the worst gives the state,
// so no later step can make a doubtful field sure.

const STATE_BY_REASON = {
  checkDigit: 'failed',
  impossibleDate: 'failed',
  unreadable: 'unread',
  notStated: 'unread',
  visa: 'unread',
};
const WORST_FIRST = ['failed', 'unread', 'compare'];

/**
 * `cells` are all that the field rests on, check digit and separators included.
 * `valueCells[i]` is the cell behind the value's character i.
 */
export function startReading(value, cells, valueCells = cells) {
  const reading = { value, cells, valueCells, doubts: [], repair: null };
  const replaced = cells.filter((cell) => cell.replaced);
  const unreadable = cells.filter((cell) => cell.char === UNREADABLE);
  if (replaced.length > 0) doubt(reading, 'replaced', replaced);
  if (textOf(valueCells.filter(Boolean)).includes(UNREADABLE)) {
    withhold(reading, 'unreadable', unreadable);
  } else if (unreadable.length > 0) {
    doubt(reading, 'weak', unreadable);
  }
  return reading;
}

export function doubt(reading, reason, cells = []) {
  reading.doubts.push({ reason, cells });
  return reading;
}

export function withhold(reading, reason, cells) {
  reading.value = null;
  return doubt(reading, reason, cells);
}

export const hasDoubt = (reading, ...reasons) =>
  reading.doubts.some(({ reason }) => reasons.includes(reason));

/** Where the value is written, `to` exclusive; for a blank field, where it would be. Null if nowhere. */
function spanOf(cells, valueCells) {
  const written = valueCells.some(Boolean) ? valueCells.filter(Boolean) : cells;
  if (written.length === 0) return null;
  const { line } = written[0];
  const columns = written.filter((cell) => cell.line === line).map(({ column }) => column);
  return { line, from: Math.min(...columns), to: Math.max(...columns) + 1 };
}

export function toVerdict({ value, cells, valueCells, doubts, repair }) {
  const states = doubts.map(({ reason }) => STATE_BY_REASON[reason] ?? 'compare');
  const doubted = new Set(doubts.flatMap((entry) => entry.cells));
  return {
    value,
    state: WORST_FIRST.find((state) => states.includes(state)) ?? 'sure',
    reasons: [...new Set(doubts.map(({ reason }) => reason))],
    doubtful: cells
      .filter((cell) => doubted.has(cell))
      .map((cell) => ({
        line: cell.line,
        column: cell.column,
        index: value && valueCells.includes(cell) ? valueCells.indexOf(cell) : null,
      })),
    repair,
    span: spanOf(cells, valueCells),
  };
}
