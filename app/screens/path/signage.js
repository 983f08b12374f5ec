// The Russian words that a worker meets on doors and forms, shown in every language.

export const STEP_SIGNS = {
  registration: { icon: 'building', nameRu: 'Миграционный учёт', office: 'migration' },
  medical: { icon: 'medical', nameRu: 'Медицинское освидетельствование', office: 'clinic' },
  fingerprinting: { icon: 'fingerprint', nameRu: 'Дактилоскопическая регистрация', office: 'migration' },
  exam: { icon: 'exam', nameRu: 'Экзамен по русскому языку, истории и праву', office: 'testCentre' },
  patent: { icon: 'briefcase', nameRu: 'Патент на работу', office: 'migration' },
  workPermit: { icon: 'briefcase', nameRu: 'Разрешение на работу', office: 'employer' },
  contract: { icon: 'contract', nameRu: 'Трудовой договор', office: 'employer' },
  examCertificate: { icon: 'exam', nameRu: 'Сертификат о владении русским языком', office: 'migration' },
  visaExtension: { icon: 'visa', nameRu: 'Продление визы', office: 'employer' },
  permitExtension: { icon: 'briefcase', nameRu: 'Продление разрешения на работу', office: 'employer' },
  employmentNotice: { icon: 'contract', nameRu: 'Уведомление о трудовой деятельности', office: 'migration' },
  patentReissue: { icon: 'briefcase', nameRu: 'Переоформление патента', office: 'migration' },
  repeatMedical: { icon: 'medical', nameRu: 'Повторное медицинское освидетельствование', office: 'clinic' },
  patentAmendment: { icon: 'passport', nameRu: 'Внесение изменений в патент', office: 'migration' },
  newContract: { icon: 'contract', nameRu: 'Трудовой договор', office: 'employer' },
  amina: { icon: 'phone', nameRu: 'Приложение «Амина»' },
};

export const OFFICE_NAMES_RU = {
  migration: 'Отдел по вопросам миграции МВД',
  clinic: 'Уполномоченная медицинская организация',
  testCentre: 'Центр тестирования',
  employer: 'Отдел кадров работодателя',
};

export const PAPER_NAMES_RU = {
  passport: 'Паспорт',
  passportTranslation: 'Нотариальный перевод паспорта',
  migrationCard: 'Миграционная карта',
  registration: 'Регистрация',
  hostPapers: 'Документы принимающей стороны',
  photo: 'Фотография 3×4',
  insurance: 'Полис медицинского страхования',
  medicalCertificates: 'Медицинские справки',
  fingerprintCard: 'Карта дактилоскопии',
  examCertificate: 'Сертификат об экзамене',
  advanceReceipt: 'Квитанция об авансе НДФЛ',
  application: 'Заявление',
  contract: 'Договор с работодателем',
  visa: 'Виза',
};

/** The Russian name to put under a translated one, unless the worker reads Russian anyway. */
export const russianBeside = (i18n, nameRu) => (i18n.language === 'ru' ? undefined : nameRu);
