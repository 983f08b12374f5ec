import { documentStatus, isOtherPaper, otherPapers, PAPER_TYPES, requiredTypes } from '../documents/index.js';
import { paperOfStay } from './papers.js';

const IDENTITY = ['passport', 'passportTranslation', 'migrationCard'];
const AT_THE_OFFICE = [...IDENTITY, 'visa', 'registration'];
const FOR_A_PATENT = ['photo', 'insurance', 'medicalCertificates', 'advanceReceipt', 'application'];

const CHECKLISTS = {
  registration: ['passport', 'migrationCard', 'visa', 'hostPapers'],
  medical: AT_THE_OFFICE,
  fingerprinting: AT_THE_OFFICE,
  exam: AT_THE_OFFICE,
  patent: [...AT_THE_OFFICE, 'fingerprintCard', 'examCertificate', ...FOR_A_PATENT],
  workPermit: ['passport', 'passportTranslation', 'photo', 'medicalCertificates', 'contract', 'application'],
  contract: [...IDENTITY, 'registration', 'insurance'],
  examCertificate: AT_THE_OFFICE,
  visaExtension: [],
  permitExtension: [],
  employmentNotice: ['passport', 'contract'],
  patentReissue: [...AT_THE_OFFICE, 'contract', ...FOR_A_PATENT],
  repeatMedical: AT_THE_OFFICE,
  patentAmendment: ['passport', 'passportTranslation', 'application'],
  newContract: [...IDENTITY, 'registration', 'insurance'],
  amina: [],
};

const NOT_HELD_BY_ALL = ['visa', 'migrationCard'];

// Other items are either called as their type is, or are nothing that the vault can vouch for.
const TYPE_OF_ITEM = { passportTranslation: 'translation', medicalCertificates: 'medicalCertificate' };

function isCompleteInVault(itemId, facts) {
  const type = TYPE_OF_ITEM[itemId] ?? itemId;
  if (!PAPER_TYPES.includes(type)) return false;
  if (isOtherPaper({ type })) {
    return otherPapers(facts.documents, type).some((paper) => documentStatus(paper, facts) === 'complete');
  }
  const paper = paperOfStay(type, facts);
  // Each entry brings a migration card of its own.
  const isOfEarlierEntry = paper?.document.fields.entryDate < facts.profile.entryDate;
  return paper?.status === 'complete' && !isOfEarlierEntry;
}

/**
 * What to bring, without the papers that this worker is never given. An item is `checked` once the worker
 * has `ticked` it, or while its paper is complete and valid `inVault`.
 */
export function checklistFor(kind, facts, tickedIds) {
  const held = requiredTypes(facts.profile);
  return CHECKLISTS[kind]
    .filter((id) => !NOT_HELD_BY_ALL.includes(id) || held.includes(id))
    .map((id) => ({ id, ticked: tickedIds.includes(id), inVault: isCompleteInVault(id, facts) }))
    .map((item) => ({ ...item, checked: item.ticked || item.inVault }));
}
