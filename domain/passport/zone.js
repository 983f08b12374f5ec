import {
  FILLER,
  UNREADABLE,
  checkDigit,
  isDigit,
  isLetter,
  lookalikesOf,
  toZoneCharacter,
} from './characters.js';
import { compositeParts, findLayout } from './layouts.js';

// A cell is one character of the zone: {char, line, column, confidence, replaced}.

const DIGIT_PARTS = [
  'numberCheck',
  'birth',
  'birthCheck',
  'expiry',
  'expiryCheck',
  'optionalCheck',
  'compositeCheck',
];
const LETTER_PARTS = ['code', 'issuer', 'citizenship', 'name'];
const KINDS = { P: 'passport', V: 'visa', I: 'idCard', A: 'idCard', C: 'idCard' };
// Of the 14 date and date-check cells; a wholly unknown birth date leaves 8.
const FEWEST_DATE_DIGITS = 7;

/** `swaps` maps cells to characters to read in their place. */
export const textOf = (cells, swaps) => cells.map((cell) => swaps?.get(cell) ?? cell.char).join('');

export const isBlank = (cells) => cells.every((cell) => cell.char === FILLER);

export function withoutPadding(cells) {
  return cells.slice(0, textOf(cells).replace(/<+$/, '').length);
}

export const passesCheck = (cells, checkCell, swaps) => checkDigit(textOf(cells, swaps)) === checkCell.char;

/** True for a visa too, which has no composite check digit. */
export function passesComposite(zone, swaps) {
  const [checkCell] = zone.parts.compositeCheck;
  return !checkCell || passesCheck(zone.compositeCells, checkCell, swaps);
}

function toRows(lines, confidences) {
  return lines
    .map((text, line) =>
      [...text]
        .map((char, column) => ({ char, confidence: confidences?.[line]?.[column] }))
        .filter(({ char }) => char.trim())
        .map((cell) => ({ ...cell, char: toZoneCharacter(cell.char) })),
    )
    .filter((row) => row.length > 0);
}

function cutIntoParts(rows, layout) {
  const parts = { secondOptional: [], optionalCheck: [], compositeCheck: [] };
  for (const [name, [line, start, end]] of Object.entries(layout.spans)) {
    parts[name] = Array.from({ length: end - start }, (_, offset) => ({
      char: UNREADABLE,
      ...rows[line][start + offset],
      line,
      column: start + offset,
    }));
  }
  return parts;
}

/** Where only a digit can stand, an O is a 0; and the reverse. The cell remembers that it was replaced. */
function applyPositionRule(cells, isMisplaced, isAllowed) {
  for (const cell of cells.filter(({ char }) => isMisplaced(char))) {
    cell.char = lookalikesOf(cell.char).find(isAllowed) ?? UNREADABLE;
    cell.replaced = true;
  }
}

/** Cuts lines into the named parts of their layout. Null when they are not a machine-readable zone. */
export function readZone(lines, confidences) {
  if (!Array.isArray(lines) || lines.some((line) => typeof line !== 'string')) return null;
  const rows = toRows(lines, confidences);
  const layout = findLayout(rows);
  if (!layout) return null;

  const parts = cutIntoParts(rows, layout);
  const cellsOf = (names) => names.flatMap((name) => parts[name]);
  const dateCells = cellsOf(['birth', 'birthCheck', 'expiry', 'expiryCheck']);
  if (dateCells.filter(({ char }) => isDigit(char)).length < FEWEST_DATE_DIGITS) return null;

  // Some states write an unknown day or month as XX.
  applyPositionRule(cellsOf(DIGIT_PARTS), (char) => isLetter(char) && char !== 'X', isDigit);
  // A Russian visa's first line may hold digits by design.
  applyPositionRule(cellsOf(layout.isVisa ? ['citizenship'] : LETTER_PARTS), isDigit, isLetter);

  return {
    layout,
    parts,
    kind: KINDS[parts.code[0].char] ?? null,
    cells: Object.values(parts).flat(),
    compositeCells: cellsOf(compositeParts(layout)),
    hasConfidences: Boolean(confidences),
    hasExactWidth: rows.every((row) => row.length === layout.width),
  };
}
