export const STEPS_BY_STATUS = {
  patent: ['registration', 'medical', 'fingerprinting', 'exam', 'patent'],
  visa: ['registration', 'medical', 'fingerprinting', 'workPermit'],
  eaeu: ['registration', 'contract'],
};

/** The document that sets the stay in place of the visa-free days. */
export const STAY_PAPER_OF_STATUS = { patent: 'patent', visa: 'visa', eaeu: 'contract' };

/** The papers whose loss has a step of its own. */
export const LOSABLE_TYPES = ['passport', 'visa', 'migrationCard', 'registration', 'workPermit', 'patent'];

const IDENTITY = ['passport', 'passportTranslation', 'migrationCard'];
const AT_THE_OFFICE = [...IDENTITY, 'visa', 'registration'];
const FOR_A_PATENT = ['photo', 'insurance', 'medicalCertificates', 'advanceReceipt', 'application'];

const registration = {
  icon: 'building',
  nameRu: 'Миграционный учёт',
  office: 'migration',
  form: 'arrival',
  checklist: ['passport', 'migrationCard', 'visa', 'hostPapers'],
};
const medical = { icon: 'medical', office: 'clinic', service: 'medical', checklist: AT_THE_OFFICE };
const exam = { icon: 'exam', certificate: 'examCertificate', hasPractice: true, checklist: AT_THE_OFFICE };
const atPatentOffice = { icon: 'briefcase', office: 'migration', service: 'patent', paper: 'patent' };
const contract = {
  icon: 'contract',
  nameRu: 'Трудовой договор',
  office: 'employer',
  paper: 'contract',
  checklist: [...IDENTITY, 'registration', 'insurance'],
};
const lost = (nameRu, subjects, more) => ({
  icon: 'alert',
  nameRu,
  office: 'migration',
  follows: 'loss',
  loss: { type: 'lost', subjects },
  checklist: ['passport'],
  ...more,
});

/**
 * Every kind of step. A worker gets those of their status, and under "Also required" the rest that have a row
 * for them in the rule table, in this order. Each kind has `subjects.step.KIND` and `about.KIND` in path.json.
 *
 * - `icon`, `nameRu`: its sign, and the name on the office's door.
 * - `office`, `service`: where it is done, and which of the region's places do it.
 * - `checklist`, `form`, `hasPractice`: what to bring, the template that the app fills, and the exam trainer.
 * - `paper`: the document that it ends in, if that has the step's own name, or else that its date is read from.
 * - `certificate`: the paper that proves it done. `isOnce`: a new entry does not bring it back.
 * - `isApplication`: it is filed and then awaited. `precedesPatent`: it goes in with the patent application.
 * - `follows`: it is listed only once that day (see starts.js) is known. `loss`: the events that it deals with.
 * - `isNotice`: it has nothing to do by any day, and is never the next thing.
 */
export const STEP_KINDS = {
  registration: { ...registration, paper: 'registration' },
  lostPassport: lost('Утрата паспорта', ['passport'], { office: 'police', checklist: [] }),
  heldPaper: {
    icon: 'alert',
    nameRu: 'Возврат документа',
    office: 'police',
    follows: 'loss',
    loss: { type: 'held', subjects: LOSABLE_TYPES },
  },
  lostMigrationCard: lost('Дубликат миграционной карты', ['migrationCard']),
  lostPatent: lost('Дубликат патента', ['patent'], {
    service: 'patent',
    checklist: ['passport', 'migrationCard', 'advanceReceipt'],
  }),
  lostRegistration: lost('Дубликат отрывной части уведомления', ['registration']),
  lostPermit: lost('Дубликат визы или разрешения на работу', ['visa', 'workPermit']),
  newAddress: { ...registration, follows: 'anyMove' },
  passportNotice: {
    icon: 'passport',
    nameRu: 'Уведомление об изменении сведений',
    office: 'migration',
    follows: 'passportChangedHere',
    checklist: ['passport', 'migrationCard', 'registration'],
  },
  medical: { ...medical, nameRu: 'Медицинское освидетельствование', precedesPatent: true },
  fingerprinting: {
    icon: 'fingerprint',
    nameRu: 'Дактилоскопическая регистрация',
    office: 'migration',
    service: 'fingerprinting',
    certificate: 'fingerprintCard',
    isOnce: true,
    precedesPatent: true,
    checklist: AT_THE_OFFICE,
  },
  exam: {
    ...exam,
    nameRu: 'Экзамен по русскому языку, истории и праву',
    office: 'testCentre',
    service: 'exam',
    precedesPatent: true,
  },
  patent: {
    ...atPatentOffice,
    nameRu: 'Патент на работу',
    form: 'patent',
    isApplication: true,
    checklist: [...AT_THE_OFFICE, 'fingerprintCard', 'examCertificate', ...FOR_A_PATENT],
  },
  workPermit: {
    icon: 'briefcase',
    nameRu: 'Разрешение на работу',
    office: 'employer',
    paper: 'workPermit',
    form: 'workPermit',
    isApplication: true,
    checklist: ['passport', 'passportTranslation', 'photo', 'medicalCertificates', 'contract', 'application'],
  },
  contract,
  examCertificate: {
    ...exam,
    nameRu: 'Сертификат о владении русским языком',
    office: 'migration',
    paper: 'workPermit',
  },
  visaExtension: {
    icon: 'visa',
    nameRu: 'Продление визы',
    office: 'employer',
    paper: 'visa',
    isApplication: true,
  },
  permitExtension: {
    icon: 'briefcase',
    nameRu: 'Продление разрешения на работу',
    office: 'employer',
    paper: 'workPermit',
    isApplication: true,
  },
  employmentNotice: {
    ...atPatentOffice,
    icon: 'contract',
    nameRu: 'Уведомление о трудовой деятельности',
    checklist: ['passport', 'contract'],
  },
  patentReissue: {
    ...atPatentOffice,
    nameRu: 'Переоформление патента',
    isApplication: true,
    checklist: [...AT_THE_OFFICE, 'contract', ...FOR_A_PATENT],
  },
  repeatMedical: { ...medical, nameRu: 'Повторное медицинское освидетельствование' },
  patentAmendment: {
    ...atPatentOffice,
    icon: 'passport',
    nameRu: 'Внесение изменений в патент',
    checklist: ['passport', 'passportTranslation', 'application'],
  },
  newContract: contract,
  returnNotice: { icon: 'phone', nameRu: 'Приложение ruID', follows: 'exit', isNotice: true },
  amina: { icon: 'phone', nameRu: 'Приложение «Амина»', isNotice: true },
  income: { icon: 'wallet', nameRu: 'Доход не ниже прожиточного минимума', isNotice: true },
};

export const OFFICE_NAMES_RU = {
  migration: 'Отдел по вопросам миграции МВД',
  clinic: 'Уполномоченная медицинская организация',
  testCentre: 'Центр тестирования',
  employer: 'Отдел кадров работодателя',
  police: 'Отдел полиции',
};
