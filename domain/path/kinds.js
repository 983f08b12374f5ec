export const STEPS_BY_STATUS = {
  patent: ['registration', 'medical', 'fingerprinting', 'exam', 'patent'],
  visa: ['registration', 'medical', 'fingerprinting', 'workPermit'],
  eaeu: ['registration', 'contract'],
};

/** The document that sets the stay in place of the visa-free days. */
export const STAY_PAPER_OF_STATUS = { patent: 'patent', visa: 'visa', eaeu: 'contract' };

/** "Also required", in order. A worker gets those that have a rule for them and are not among their steps. */
export const DUTY_KINDS = [
  'medical',
  'fingerprinting',
  'examCertificate',
  'visaExtension',
  'permitExtension',
  'employmentNotice',
  'patentReissue',
  'repeatMedical',
  'patentAmendment',
  'newContract',
  'amina',
];

/** The document that each step ends in, or that a duty's date is read from. */
export const DOCUMENT_OF_KIND = {
  registration: 'registration',
  patent: 'patent',
  workPermit: 'workPermit',
  contract: 'contract',
  examCertificate: 'workPermit',
  visaExtension: 'visa',
  permitExtension: 'workPermit',
  employmentNotice: 'patent',
  patentReissue: 'patent',
  patentAmendment: 'patent',
  newContract: 'contract',
};

/** What goes in with a patent application, and so comes before it. */
export const BEFORE_PATENT = ['medical', 'fingerprinting', 'exam'];
