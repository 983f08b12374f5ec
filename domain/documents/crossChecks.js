import { addMonths } from '../calendar/index.js';
import { currentDocument, documentEditions, otherPapers } from './editions.js';
import { holderFindings } from './holderChecks.js';
import { documentExpiry, requiredTypes } from './status.js';
import { documentValues } from './values.js';

const PASSPORT_WARNING_MONTHS = 6;

const disagree = (one, other) => Boolean(one && other && one !== other);

// A paper that has already ended is reported by its status, so these checks look only ahead.
const endsBefore = ({ expiryDate }, day, today) => expiryDate >= today && expiryDate < day;

const beforePatent = (kind, type) => ({
  kind,
  type,
  field: 'expiryDate',
  fails: (values, { patentEnd, today }) => Boolean(patentEnd) && endsBefore(values, patentEnd, today),
});

const otherRegion = (type) => ({
  kind: 'otherRegion',
  type,
  field: 'region',
  fails: ({ region }, { profile }) => disagree(region, profile.region),
});

const CHECKS = [
  otherRegion('patent'),
  otherRegion('workPermit'),
  {
    kind: 'purposeNotWork',
    type: 'migrationCard',
    field: 'purpose',
    fails: ({ purpose }) => disagree(purpose, 'work'),
  },
  {
    kind: 'otherCitizenship',
    type: 'passport',
    field: 'citizenship',
    fails: ({ citizenship }, { profile }) => disagree(citizenship, profile.citizenship),
  },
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
 * Where the papers that the worker needs disagree with each other or with the profile, gravest first.
 * Each finding names the paper (`type`, `id`), the `field` at fault and its `value`.
 */
export function crossChecks({ profile, documents, payments, today }) {
  const needed = requiredTypes(profile);
  const current = (type) => (needed.includes(type) ? currentDocument(documents, type) : null);
  const context = { profile, today, patentEnd: documentExpiry(current('patent'), payments) };
  const findings = CHECKS.flatMap(({ kind, type, field, fails }) => {
    const paper = current(type);
    const values = documentValues(paper);
    return fails(values, context) ? [{ kind, type, id: paper.id, field, value: values[field] }] : [];
  });

  // The translation leads, because officials take the Russian spelling of a name from it.
  const others = otherPapers(documents).filter(({ type }) => type !== 'translation');
  const papers = [currentDocument(documents, 'translation'), ...needed.map(current), ...others].filter(
    (paper) => paper && (documentExpiry(paper, payments) ?? today) >= today,
  );
  return [...holderFindings(documentEditions(documents, 'passport'), papers), ...findings];
}
