import { isDay } from '../calendar/index.js';
import {
  documentFromValues,
  documentValues,
  fieldProblem,
  fieldWarning,
  isReplaced,
  missingFields,
  needsPassportInstead,
  readValues,
} from '../documents/index.js';
import { isFilled } from '../documents/values.js';
import { filingOf } from './filing.js';
import { PRINTED_FIELDS, readingsOf, ZONE_FIELDS } from './readings.js';
import { rowFor } from './rows.js';

// Every passport prints these and forms ask for them, so they can be typed even when nothing was read.
const ALWAYS_OFFERED = ['issueDate', 'birthPlace', 'authority'];
const IDENTITY = ['surname', 'givenNames', 'birthDate'];
const INHERITED = PRINTED_FIELDS.filter((name) => name !== 'issueDate' && name !== 'authority');

const valuesOf = (rows) => Object.fromEntries(rows.map(({ name, value }) => [name, value]));
const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

const isShown = ({ name, field, value, state }, typed) =>
  field.required ||
  ALWAYS_OFFERED.includes(name) ||
  isFilled(value) ||
  name in typed ||
  state === 'failed' ||
  state === 'accepted';

/** A misread issue date could stand in the way of saving, which a suggestion must never do. */
function withoutUnfitIssueDate({ issueDate, ...readings }, { birthDate, expiryDate }) {
  const day = issueDate?.value;
  const isUnfit = (isDay(birthDate) && day < birthDate) || (isDay(expiryDate) && day > expiryDate);
  return isUnfit ? readings : { ...readings, issueDate };
}

/**
 * A new passport takes from the old one only what its own page does not say, and only while the holder's
 * name and birth date are as they were.
 */
function inheritedFrom({ rival, differences }, readings) {
  if (differences.some(({ name }) => IDENTITY.includes(name))) return {};
  const old = documentValues(rival);
  const patronymic = readings.patronymic?.value;
  if (isFilled(patronymic) && patronymic !== old.patronymic) delete old.patronymicCyrillic;
  return pick(
    old,
    INHERITED.filter((name) => !isFilled(readings[name]?.value)),
  );
}

function knownBefore(filing, readings) {
  if (filing.as === 'new') return inheritedFrom(filing, readings);
  return filing.id === filing.rival?.id ? documentValues(filing.rival) : {};
}

function cautionsFor(values, parsed, { profile, today }) {
  const { citizenship, expiryDate } = values;
  const cautions = {
    expired: isDay(expiryDate) && expiryDate < today,
    otherCitizenship: citizenship && profile.citizenship && citizenship !== profile.citizenship,
    foreignCard: parsed.kind === 'idCard' && parsed.issuer && citizenship && parsed.issuer !== citizenship,
    needsPassport: needsPassportInstead(values, profile),
  };
  return Object.keys(cautions).filter((name) => cautions[name]);
}

/**
 * All that the confirmation shows and would save, for a `parsed` zone and the worker's answers so far:
 * `typed` text and `accepted` red fields by name, and their `answer` to which passport this is. `drafts` is what
 * the editor holds unsaved, by record id. `vault` is as for `filingOf`.
 */
export function reviewScan(parsed, { typed = {}, accepted = {}, answer = null, drafts = {} }, vault) {
  const read = readingsOf(parsed);
  const filing = filingOf(parsed, { typed, answer }, vault);
  const { id, rival, choices } = filing;
  const draft = (!filing.renewalId && drafts[id]) || {};
  const known = { ...knownBefore(filing, read), ...pick(readValues('passport', draft), Object.keys(draft)) };
  const answers = { known, typed, accepted };
  const zoneRows = ZONE_FIELDS.map((name) => rowFor(name, read[name], answers));
  const suggestions = withoutUnfitIssueDate(read, valuesOf(zoneRows));
  const printedRows = PRINTED_FIELDS.map((name) => rowFor(name, suggestions[name], answers));

  const values = { ...known, ...valuesOf([...zoneRows, ...printedRows]), kind: parsed.kind };
  // "No expiry date" was said of a card that turns out to have one.
  if (isFilled(values.expiryDate)) delete values.term;
  function judged(row) {
    const error = fieldProblem(row.field, values, vault.today);
    const warning = fieldWarning(row.field, values, vault);
    return { ...row, error, warning, blocks: row.state === 'failed' || Boolean(error) };
  }
  const present = (rows) => rows.filter((row) => isShown(row, typed)).map(judged);

  const isHistory = choices.length === 0 && (filing.as === 'earlier' || isReplaced(vault, filing));

  return {
    zone: present(zoneRows),
    printed: present(printedRows),
    values,
    filing,
    cautions: isHistory ? [] : cautionsFor(values, parsed, vault),
    missing: missingFields('passport', values),
    needsAnswer: choices.length > 0 && !choices.includes(answer),
    document: { ...(id === rival?.id && rival), ...documentFromValues('passport', values), id },
  };
}
