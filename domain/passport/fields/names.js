import { FILLER } from '../characters.js';
import { doubt, startReading, withhold } from '../readings.js';
import { isBlank, textOf, withoutPadding } from '../zone.js';

const SEPARATOR = '<<';
// Fillers are most often misread as K: a run of them, a lone last one, or any letter inside the padding.
const MISREAD_PADDING = /^<|<<|<K+$|K{3,}$/;
const MISREAD_SEPARATOR = /K<|<K|KK/;

const toWords = (cells) => textOf(cells).replace(/</g, ' ');

function singleSpaced(cells) {
  return withoutPadding(cells).filter(
    (cell, index) => cell.char !== FILLER || (index > 0 && cells[index - 1].char !== FILLER),
  );
}

function readName(cells, boundaryCells) {
  const valueCells = singleSpaced(cells);
  return startReading(toWords(valueCells), boundaryCells, valueCells);
}

function doubtMisreadPadding(reading, cells) {
  const start = textOf(cells).search(MISREAD_PADDING);
  if (start < 0) return;
  doubt(reading, 'unusual', cells.slice(start));
  if (reading.value) reading.repair = toWords(singleSpaced(cells.slice(0, start))) || null;
}

export function readNames({ kind, parts: { name: cells } }) {
  // A visa's spelling can differ from the passport's, and a Russian one may encode Cyrillic.
  if (kind === 'visa' || isBlank(cells)) {
    const withheld = () => withhold(startReading(null, []), kind === 'visa' ? 'visa' : 'notStated');
    return { surname: withheld(), givenNames: withheld() };
  }

  const written = withoutPadding(cells);
  const separatorAt = textOf(written).indexOf(SEPARATOR);
  const surnameEnd = separatorAt < 0 ? written.length : separatorAt;
  const surnameCells = written.slice(0, surnameEnd);
  const givenCells = written.slice(surnameEnd + SEPARATOR.length);

  // A name also rests on the fillers that end it: a weak one may be its last letter.
  // With no separator, any weak character of the surname may be one, hiding the given names.
  const givenStart = separatorAt < 0 ? 0 : separatorAt;
  const surname = readName(surnameCells, cells.slice(0, surnameEnd + SEPARATOR.length));
  const givenNames = readName(givenCells, cells.slice(givenStart, written.length + SEPARATOR.length));
  doubtMisreadPadding(surname, surnameCells);
  doubtMisreadPadding(givenNames, givenCells);

  const affected = separatorAt < 0 ? [surname, givenNames] : [givenNames];
  if (written.length === cells.length) {
    affected.forEach((reading) => doubt(reading, 'truncated', cells.slice(-1)));
  } else if (separatorAt < 0 && written.length + SEPARATOR.length >= cells.length) {
    doubt(givenNames, 'truncated');
  }
  if (separatorAt < 0 && MISREAD_SEPARATOR.test(textOf(written))) {
    const suspects = written.filter(({ char }) => char === 'K');
    affected.forEach((reading) => doubt(reading, 'unusual', suspects));
  }
  return { surname, givenNames };
}
