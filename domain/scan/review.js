import { isDay } from '../calendar/index.js';
import {
  currentDocument,
  documentFromValues,
  documentValues,
  fieldProblem,
  fieldWarning,
  missingFields,
  needsPassportInstead,
  nextDocumentId,
  readValues,
  startingValues,
} from '../documents/index.js';
import { isFilled } from '../documents/values.js';
import { agrees, PRINTED_FIELDS, readingsOf, ZONE_FIELDS } from './readings.js';
import { rowFor } from './rows.js';

// Every passport prints these and forms ask for them, so they can be typed even when nothing was read.
const ALWAYS_OFFERED = ['issueDate', 'birthPlace', 'authority'];
const IDENTITY = ['surname', 'givenNames', 'birthDate'];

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

function differencesFrom(stored, readings, typed) {
  return ZONE_FIELDS.filter((name) => isFilled(stored[name]))
    .map((name) => rowFor(name, readings[name], { known: stored, typed, accepted: {} }))
    .filter(({ name, value, reading }) => !agrees(name, value, stored, reading))
    .map(({ name, field, value }) => ({ name, field, before: stored[name], after: value }));
}

/** What a new passport takes over from the old one: the facts about its holder, if that is the same person. */
function inheritedFrom(current, differences) {
  if (differences.some(({ name }) => IDENTITY.includes(name))) return {};
  return startingValues('passport', {}, current);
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
 * `typed` text and `accepted` red fields by name, and `isNew`, null until they have said whether this
 * replaces the stored passport. `draft` is what they had typed in the editor without saving.
 */
export function reviewScan(parsed, { typed = {}, accepted = {}, isNew = null, draft = {} }, facts) {
  const current = currentDocument(facts, 'passport');
  const stored = documentValues(current);
  const read = readingsOf(parsed);
  const differences = differencesFrom(stored, read, typed);
  const isInQuestion = differences.length > 0;
  const replaces = isInQuestion && (isNew ?? differences.some(({ name }) => name === 'number'));

  const earlier = replaces ? inheritedFrom(current, differences) : stored;
  const known = { ...earlier, ...pick(readValues('passport', draft), Object.keys(draft)) };
  const answers = { known, typed, accepted };
  const zoneRows = ZONE_FIELDS.map((name) => rowFor(name, read[name], answers));
  const suggestions = withoutUnfitIssueDate(read, valuesOf(zoneRows));
  const printedRows = PRINTED_FIELDS.map((name) => rowFor(name, suggestions[name], answers));

  const values = { ...known, ...valuesOf([...zoneRows, ...printedRows]), kind: parsed.kind };
  // "No expiry date" was said of a card that turns out to have one.
  if (isFilled(values.expiryDate)) delete values.term;
  function judged(row) {
    const error = fieldProblem(row.field, values, facts.today);
    const warning = fieldWarning(row.field, values, facts);
    return { ...row, error, warning, blocks: row.state === 'failed' || Boolean(error) };
  }
  const present = (rows) => rows.filter((row) => isShown(row, typed)).map(judged);

  const id = current && !replaces ? current.id : nextDocumentId(facts.documents, 'passport');
  return {
    zone: present(zoneRows),
    printed: present(printedRows),
    values,
    differences,
    cautions: cautionsFor(values, parsed, facts),
    missing: missingFields('passport', values),
    needsAnswer: isInQuestion && isNew === null,
    isRescan: isFilled(stored.number),
    document: { ...(id === current?.id && current), ...documentFromValues('passport', values), id },
  };
}
