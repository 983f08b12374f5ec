import { COUNTRY_CODES } from '../../countries.js';
import { lookalikesOf } from '../characters.js';
import { doubt, startReading, withhold } from '../readings.js';
import { isBlank, textOf, withoutPadding } from '../zone.js';

// Beyond ISO 3166: British nationality classes, Kosovo, the EU, the UN, stateless people and refugees.
const ICAO_CODES = 'GBD GBN GBO GBP GBS RKS EUE UNO UNA UNK XXA XXB XXC XXX'.split(' ');
export const LISTED_STATES = new Set([...COUNTRY_CODES, ...ICAO_CODES]);
const SEXES = { M: 'M', F: 'F', X: 'X', '<': 'X' };

function toState(cells) {
  const code = textOf(withoutPadding(cells));
  return code === 'D' ? 'DEU' : code;
}

/** Null for an unlisted code, as on a Russian visa whose name starts where RUS would stand. */
export function readIssuer({ parts }) {
  const issuer = toState(parts.issuer);
  return LISTED_STATES.has(issuer) ? issuer : null;
}

export function readCitizenship({ kind, parts: { citizenship: cells, issuer } }) {
  const reading = startReading(toState(cells), cells);
  if (isBlank(cells)) return withhold(reading, 'notStated');
  if (reading.value === null) return reading;
  if (!LISTED_STATES.has(reading.value)) doubt(reading, 'unusual', cells);

  // No check digit covers it, but the issuer is nearly always a second copy.
  const differing = cells.filter((cell, index) => cell.char !== issuer[index].char);
  if (kind !== 'visa' && differing.length > 0) doubt(reading, 'conflict', differing);
  return reading;
}

export function readSex({ parts: { sex: cells } }) {
  const char = textOf(cells);
  const reading = startReading(SEXES[char], cells);
  // A filler means X, but also stands on cards that state no sex at all.
  if (isBlank(cells)) return doubt(reading, 'unconfirmed', cells);
  if (SEXES[char]) return reading;
  reading.repair = lookalikesOf(char).find((twin) => twin === 'M' || twin === 'F') ?? null;
  return withhold(reading, 'unreadable', cells);
}
