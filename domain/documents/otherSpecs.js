import {
  holderName,
  holderPassport,
  issued,
  issuedTo,
  optional,
  orNoExpiry,
  paper,
  required,
  validUntil,
} from './fieldSpecs.js';

const title = (field) => field('title', 'text', 'Название', { isNotPrinted: true });
const number = (field) => field('number', 'freeCode', 'Номер');
const authority = optional('authority', 'text', 'Кем выдан');
const expiry = validUntil(optional, 'issueDate');

/** Papers outside readiness. A worker can hold several of each kind. */
export const OTHER_SPECS = {
  translation: paper({
    nameRu: 'Нотариальный перевод паспорта',
    toldBy: 'holderName',
    shortNameRu: 'Перевод',
    look: { icon: 'language', hue: 'plum', drawing: 'sheet' },
    sections: {
      details: [
        holderName(required),
        holderPassport,
        optional('notary', 'text', 'Нотариус'),
        issued(optional),
      ],
    },
    places: { firstPage: ['holderName', 'passportNumber'], bySignatures: ['notary', 'issueDate'] },
  }),
  medicalCertificate: paper({
    nameRu: 'Медицинская справка',
    look: { icon: 'medical', hue: 'teal', drawing: 'sheet' },
    keepsOldPassport: true,
    isPrivate: true,
    sections: {
      details: [title(optional), number(optional), authority],
      dates: [issued(required), expiry],
      issuedTo,
    },
    places: { top: ['number'], officeStamp: ['authority'] },
  }),
  fingerprintCard: paper({
    nameRu: 'Карта дактилоскопии',
    shortNameRu: 'Дактилоскопия',
    look: { icon: 'fingerprint', hue: 'forest', drawing: 'card' },
    keepsOldPassport: true,
    sections: {
      details: [number(optional), authority, issued(required)],
      issuedTo,
    },
    places: { front: ['number'] },
  }),
  examCertificate: paper({
    nameRu: 'Сертификат об экзамене',
    look: { icon: 'exam', hue: 'indigo', drawing: 'sheet' },
    isPrivate: true,
    sections: {
      details: [number(required), authority],
      dates: [issued(required), ...orNoExpiry(expiry)],
      issuedTo: [holderName(optional)],
    },
    places: { bySignatures: ['authority'] },
  }),
  inn: paper({
    nameRu: 'ИНН',
    look: { icon: 'card', hue: 'clay', drawing: 'sheet' },
    isNeverRenewed: true,
    isPrivate: true,
    sections: {
      details: [
        required('number', 'digits', 'ИНН', { check: 'personalInn', textKey: 'inn' }),
        issued(optional),
        holderName(optional),
      ],
    },
    places: { underName: ['number'] },
  }),
  snils: paper({
    nameRu: 'СНИЛС',
    look: { icon: 'card', hue: 'olive', drawing: 'sheet' },
    isNeverRenewed: true,
    isPrivate: true,
    sections: {
      details: [
        required('number', 'digits', 'СНИЛС', {
          check: 'snils',
          masks: ['###-###-### ##'],
          textKey: 'snils',
        }),
        holderName(optional),
      ],
    },
    places: { front: ['number'] },
  }),
  receipt: paper({
    nameRu: 'Квитанция',
    toldBy: 'amount',
    look: { icon: 'receipt', hue: 'slate', drawing: 'tillRoll' },
    isNeverRenewed: true,
    isPrivate: true,
    sections: {
      details: [
        title(optional),
        required('issueDate', 'date', 'Дата платежа', { past: true, textKey: 'paidOn' }),
        optional('amount', 'text', 'Сумма'),
        number(optional),
      ],
    },
    places: { top: ['issueDate', 'number'] },
  }),
  other: paper({
    nameRu: 'Документ',
    look: { icon: 'documents', hue: 'slate', drawing: 'sheet' },
    isPrivate: true,
    sections: {
      details: [title(required), number(optional), authority],
      dates: [issued(optional), ...orNoExpiry(expiry)],
    },
    places: { top: ['number'] },
  }),
};
