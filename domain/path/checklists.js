import { requiredTypes } from '../documents/index.js';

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
  employmentNotice: ['passport', 'contract'],
  patentReissue: [...AT_THE_OFFICE, 'contract', ...FOR_A_PATENT],
  repeatMedical: AT_THE_OFFICE,
  patentAmendment: ['passport', 'passportTranslation', 'application'],
  newContract: [...IDENTITY, 'registration', 'insurance'],
  amina: [],
};

const NOT_HELD_BY_ALL = ['visa', 'migrationCard'];

/** What to bring, without the papers that this worker is never given. */
export function checklistFor(kind, profile, checkedIds) {
  const held = requiredTypes(profile);
  return CHECKLISTS[kind]
    .filter((id) => !NOT_HELD_BY_ALL.includes(id) || held.includes(id))
    .map((id) => ({ id, checked: checkedIds.includes(id) }));
}
