import { addMonths } from '../calendar/index.js';
import { currentDocument, editionsOf, otherDocuments } from './editions.js';
import { holderFindings } from './holderChecks.js';
import { DOCUMENT_SPECS, MAIN_TYPES } from './specs.js';
import { paperSummary, requiredTypes } from './status.js';
import { documentValues } from './values.js';

const PASSPORT_WARNING_MONTHS = 6;
// Further off than this, 2072 is likelier to be a slip for 2027, and no reminder would ever come.
const LIKELY_TERM_MONTHS = 60;

const disagree = (one, other) => Boolean(one && other && one !== other);

// A paper that has already ended is reported by its status, so these checks look only ahead.
const endsBefore = ({ expiryDate }, day, today) => expiryDate >= today && expiryDate < day;

const beforePatent = (kind, type) => ({
  kind,
  type,
  field: 'expiryDate',
  fails: (values, { patentEnd, inUse, today }) =>
    Boolean(patentEnd) && endsBefore(values, patentEnd, today) && !inUse[type].endedBy,
});

const againstProfile = (kind, type, field) => ({
  kind,
  type,
  field,
  isAboutProfile: true,
  fails: (values, { profile }) => disagree(values[field], profile[field]),
});

const endsTooLate = (type) => ({
  kind: 'unlikelyYear',
  type,
  field: 'expiryDate',
  fails: ({ expiryDate }, { today }) => expiryDate > addMonths(today, LIKELY_TERM_MONTHS),
});

/** The days for putting a new passport in the patent run from its issue, which the passport can be saved without. */
function lacksIssueForPatent({ number, issueDate }, { passports: [, replaced], patent }) {
  if (issueDate || !patent || patent.fields.passportNumber === number) return false;
  return disagree(number, replaced?.fields.number);
}

const CHECKS = [
  // The editor refuses such a day, but an earlier app or an imported file may have stored one.
  {
    kind: 'unlikelyYear',
    type: 'patent',
    field: 'issueDate',
    fails: ({ issueDate }, { today }) => issueDate > today,
  },
  ...MAIN_TYPES.filter((type) => DOCUMENT_SPECS[type].hasShortTerm).map(endsTooLate),
  { kind: 'passportIssueNeeded', type: 'passport', field: 'issueDate', fails: lacksIssueForPatent },
  {
    ...againstProfile('otherEntryDate', 'migrationCard', 'entryDate'),
    fails: (values, { entryDate, questions }) =>
      Boolean(values.entryDate && entryDate) && questions.some(({ kind }) => kind === 'otherEntry'),
  },
  againstProfile('otherRegion', 'patent', 'region'),
  againstProfile('otherRegion', 'workPermit', 'region'),
  {
    kind: 'purposeNotWork',
    type: 'migrationCard',
    field: 'purpose',
    fails: ({ purpose }) => disagree(purpose, 'work'),
  },
  againstProfile('otherCitizenship', 'passport', 'citizenship'),
  beforePatent('registrationEndsFirst', 'registration'),
  beforePatent('insuranceEndsFirst', 'insurance'),
  {
    kind: 'passportEndsSoon',
    type: 'passport',
    field: 'expiryDate',
    fails: (values, { today }) => endsBefore(values, addMonths(today, PASSPORT_WARNING_MONTHS), today),
  },
];

/**
 * Where the papers that the worker needs disagree with each other or with the profile.
 * Each finding names the paper (`type`, `id`), the `field` at fault and its `value`.
 */
export function crossChecks(situation) {
  const needed = requiredTypes(situation.profile);
  const current = (type) => (needed.includes(type) ? currentDocument(situation, type) : null);
  const [patent, passports] = [current('patent'), editionsOf(situation, { type: 'passport' })];
  const context = { ...situation, patent, passports, patentEnd: patent && situation.patent?.paidThrough };
  const findings = CHECKS.flatMap(({ fails, ...check }) => {
    const paper = current(check.type);
    const values = documentValues(paper);
    return fails(values, context) ? [{ ...check, id: paper.id, value: values[check.field] }] : [];
  });

  // The translation leads, because officials take the Russian spelling of a name from it.
  const others = otherDocuments(situation).filter(({ type }) => type !== 'translation');
  const papers = [currentDocument(situation, 'translation'), ...needed.map(current), ...others].filter(
    (paper) => paper && paperSummary(paper, situation).phase !== 'ended',
  );
  return [...holderFindings(passports, papers), ...findings];
}
