import { lookalikesOf } from './characters.js';
import { doubt, hasDoubt } from './readings.js';
import { passesCheck, passesComposite, textOf } from './zone.js';

// `checked` is {cells, checkCell, toValue}; toValue gives a text's value, or null for an implausible one.

/** The values one lookalike away that satisfy the field's check digit and the composite. */
function findAlternatives(zone, { cells, checkCell, toValue }) {
  return cells
    .flatMap((cell) => lookalikesOf(cell.char).map((char) => ({ cell, swaps: new Map([[cell, char]]) })))
    .filter(({ swaps }) => passesCheck(cells, checkCell, swaps) && passesComposite(zone, swaps))
    .map(({ cell, swaps }) => ({ cell, value: toValue(textOf(cells, swaps)) }))
    .filter(({ value }) => value);
}

/** The value stays as it was read. Of several repairs that fit none can be trusted, so none is offered. */
export function doubtAndOffer(reading, reason, zone, checked) {
  const alternatives = findAlternatives(zone, checked);
  if (alternatives.length !== 1) return doubt(reading, reason, reading.cells);
  reading.repair = alternatives[0].value;
  return doubt(reading, reason, [alternatives[0].cell]);
}

export function verifyCheckDigit(reading, zone, checked) {
  if (hasDoubt(reading, 'unreadable')) return reading;
  if (!passesCheck(checked.cells, checked.checkCell)) {
    return doubtAndOffer(reading, 'checkDigit', zone, checked);
  }
  // K and <, G and 6, L and 1 weigh the same: only the reader's confidence can tell them apart.
  const ambiguous = zone.hasConfidences ? [] : findAlternatives(zone, checked).map(({ cell }) => cell);
  return ambiguous.length > 0 ? doubt(reading, 'unconfirmed', ambiguous) : reading;
}
