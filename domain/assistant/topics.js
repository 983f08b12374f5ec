/**
 * The guide's articles, in the order of Help. `dates` names the subjects of the worker's deadlines that go with
 * the answer, `chips` the screens that it leads to, and `trouble` whom to call (see domain/contacts.js).
 */
export const TOPICS = [
  { id: 'nextStep', chips: ['path'] },
  { id: 'stay', dates: ['lastPermittedDay'], chips: ['stay'] },
  { id: 'registration', dates: ['registration'], chips: ['path', 'forms'] },
  { id: 'newRegistration', dates: ['registration'], chips: ['path', 'forms'] },
  { id: 'migrationCard', chips: ['documents'] },
  { id: 'translation', chips: ['documents'] },
  { id: 'medical', dates: ['medical', 'repeatMedical', 'medicalCertificate'], chips: ['path'] },
  { id: 'fingerprinting', dates: ['fingerprinting'], chips: ['path'] },
  { id: 'exam', dates: ['exam', 'examCertificate'], chips: ['exam', 'path'] },
  { id: 'patentPayment', dates: ['patentPayment'], chips: ['payment'], showsRate: true },
  { id: 'bankDetails', dates: ['patentPayment'], chips: ['payment'] },
  { id: 'patent', dates: ['patent'], chips: ['path', 'forms'] },
  { id: 'patentLapse', dates: ['patent', 'patentPayment'], chips: ['payment'], trouble: 'stay' },
  { id: 'patentReissue', dates: ['patentReissue', 'patent'], chips: ['path', 'forms'] },
  { id: 'patentRegion', chips: ['documents'] },
  { id: 'employmentNotice', dates: ['employmentNotice'], chips: ['path'] },
  { id: 'income', chips: ['path'] },
  { id: 'eaeu', dates: ['contract', 'newContract'], chips: ['path'] },
  { id: 'visa', dates: ['visa', 'visaExtension'], chips: ['stay', 'documents'] },
  { id: 'workPermit', dates: ['workPermit', 'permitExtension'], chips: ['path', 'forms'] },
  { id: 'insurance', dates: ['insurance'], chips: ['documents'] },
  { id: 'taxNumbers', chips: ['checks', 'documents'] },
  { id: 'amina', chips: ['path'] },
  { id: 'costs', chips: ['path'], showsRate: true },
  { id: 'move', dates: ['newAddress'], chips: ['moved'] },
  { id: 'tripHome', chips: ['changes', 'stay'] },
  { id: 'newPassport', dates: ['passport', 'patentAmendment', 'passportNotice'], chips: ['newPassport'] },
  { id: 'lostJob', dates: ['newContract'], chips: ['lostJob'] },
  { id: 'employer', chips: ['share'] },
  { id: 'wages', chips: ['help'], trouble: 'work' },
  { id: 'heldPassport', dates: ['heldPaper'], chips: ['help'], trouble: 'danger' },
  {
    id: 'lostDocuments',
    dates: ['lostPassport', 'lostMigrationCard', 'lostPatent', 'lostRegistration', 'lostPermit'],
    chips: ['lostPaper'],
    trouble: 'stay',
  },
  { id: 'lostReceipt', chips: ['payment'] },
  { id: 'police', chips: ['show'], trouble: 'stay' },
  { id: 'checks', chips: ['checks'], trouble: 'register' },
  { id: 'blockedCard', chips: ['checks'], trouble: 'register' },
  { id: 'overstay', chips: ['stay', 'path'], trouble: 'stay' },
  { id: 'fines', chips: ['path'] },
  { id: 'help', chips: ['help'], trouble: 'stay' },
];

export const TOPIC_IDS = TOPICS.map(({ id }) => id);

export const topicOf = (id) => TOPICS.find((topic) => topic.id === id);

/** The topic that explains a deadline. A patent that ends after its twelve months is one for re-issue. */
export function topicOfDeadline({ source, subject }) {
  if (source === 'document' && subject === 'patent') return topicOf('patentReissue');
  return TOPICS.find(({ dates }) => dates?.includes(subject));
}
