import { pinflProblem } from '../../documents/checksums.js';
import { DOCUMENT_SPECS, fieldWarning } from '../../documents/index.js';
import { FILLER } from '../characters.js';
import { doubt, startReading, withhold } from '../readings.js';
import { doubtAndOffer, verifyCheckDigit } from '../repairs.js';
import { isBlank, passesCheck, textOf, withoutPadding } from '../zone.js';

// Other states may keep anything in the optional data, such as a file number.
const PERSONAL_NUMBER_ISSUERS = ['UZB', 'KGZ', 'TJK'];

/** Whether the document editor would take the text without a warning. A visa has formats of its own. */
function isUsual(name, text, { kind, issuer }) {
  if (text.includes(FILLER)) return false;
  if (kind === 'visa') return true;
  if (name === 'personalNumber' && issuer === 'UZB') return !pinflProblem(text);
  const field = DOCUMENT_SPECS.passport.fields.find((candidate) => candidate.name === name);
  return !fieldWarning(field, { [name]: text, kind, citizenship: issuer }, {});
}

/**
 * A number over nine characters leaves a filler for its check digit, and runs on in the optional data:
 * the rest, the check digit, a filler.
 */
function locateNumbers({ layout, parts: { number, numberCheck, optional } }) {
  const overflow = optional.slice(0, `${textOf(optional)}${FILLER}`.indexOf(FILLER));
  if (!layout.allowsLongNumber || !isBlank(numberCheck) || overflow.length < 2) {
    return { cells: number, checkCell: numberCheck[0], markers: [], optional };
  }
  return {
    cells: [...number, ...overflow.slice(0, -1)],
    checkCell: overflow[overflow.length - 1],
    markers: [...numberCheck, ...optional.slice(overflow.length, overflow.length + 1)],
    optional: optional.slice(overflow.length + 1),
  };
}

function readNumber(name, zone, issuer, { cells, checkCell, markers = [] }) {
  const toValue = (padded) => {
    const text = padded.replace(/<+$/, '');
    return isUsual(name, text, { kind: zone.kind, issuer }) ? text : null;
  };
  const written = cells.filter(({ char }) => char !== FILLER);
  const reading = startReading(textOf(written), [...cells, ...markers, checkCell].filter(Boolean), written);
  if (reading.value === null) return reading;

  const checked = { cells, checkCell, toValue };
  if (checkCell) verifyCheckDigit(reading, zone, checked);
  if (toValue(textOf(cells)) !== null || written.length === 0) return reading;
  return checkCell
    ? doubtAndOffer(reading, 'unusual', zone, checked)
    : doubt(reading, 'unusual', withoutPadding(cells));
}

export function readDocumentNumber(zone, issuer) {
  const located = locateNumbers(zone);
  // Some states, Belgium among them, count the filler that marks a long number into its check digit.
  const withMarker = [...zone.parts.number, ...zone.parts.numberCheck, ...located.cells.slice(9)];
  const countsMarker =
    located.markers.length > 0 &&
    !passesCheck(located.cells, located.checkCell) &&
    passesCheck(withMarker, located.checkCell);

  const reading = readNumber(
    'number',
    zone,
    issuer,
    countsMarker ? { ...located, cells: withMarker, markers: [] } : located,
  );
  return reading.value === '' ? withhold(reading, 'notStated') : reading;
}

export function readPersonalNumber(zone, issuer) {
  if (zone.kind === 'visa') return withhold(startReading(null, []), 'visa');
  const { optional } = locateNumbers(zone);
  const { secondOptional, optionalCheck } = zone.parts;
  const cells = isBlank(optional) && !isBlank(secondOptional) ? secondOptional : optional;

  // Blank optional data may have a filler for its check digit.
  const isUnchecked = isBlank([...cells, ...optionalCheck]);
  const checkCell = isUnchecked ? undefined : optionalCheck[0];
  // On a card, where the personal number starts depends on these characters too.
  const markers = zone.layout.allowsLongNumber
    ? [...zone.parts.numberCheck, ...zone.parts.optional, ...secondOptional].filter(
        (cell) => !cells.includes(cell),
      )
    : [];
  const reading = readNumber('personalNumber', zone, issuer, { cells, checkCell, markers });
  if (reading.value && !PERSONAL_NUMBER_ISSUERS.includes(issuer)) doubt(reading, 'unconfirmed');
  return reading;
}
