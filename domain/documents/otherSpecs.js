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

const title = (field) => field('title', 'text', 'Название');
const number = (field) => field('number', 'freeCode', 'Номер');
const authority = optional('authority', 'text', 'Кем выдан');
const expiry = validUntil(optional, 'issueDate');

/** Papers outside readiness. A worker can hold several of each kind. */
export const OTHER_SPECS = {
  translation: paper('Нотариальный перевод паспорта', {
    details: [holderName(required), holderPassport, optional('notary', 'text', 'Нотариус'), issued(optional)],
  }),
  medicalCertificate: paper('Медицинская справка', {
    details: [title(optional), number(optional), authority],
    dates: [issued(required), expiry],
    issuedTo,
  }),
  fingerprintCard: paper('Карта дактилоскопии', {
    details: [number(optional), authority, issued(required)],
    issuedTo,
  }),
  examCertificate: paper('Сертификат об экзамене', {
    details: [number(required), authority],
    dates: [issued(required), ...orNoExpiry(expiry)],
    issuedTo: [holderName(optional)],
  }),
  inn: paper('ИНН', {
    details: [
      required('number', 'digits', 'ИНН', { check: 'personalInn', textKey: 'inn' }),
      issued(optional),
      holderName(optional),
    ],
  }),
  snils: paper('СНИЛС', {
    details: [
      required('number', 'digits', 'СНИЛС', { check: 'snils', masks: ['###-###-### ##'], textKey: 'snils' }),
      holderName(optional),
    ],
  }),
  receipt: paper('Квитанция', {
    details: [
      optional('paidFor', 'choice', 'Назначение', {
        options: ['patent'],
        optionsRu: { patent: 'Оплата патента' },
      }),
      title(optional),
      required('issueDate', 'date', 'Дата платежа', { past: true, textKey: 'paidOn' }),
      optional('amount', 'text', 'Сумма'),
      number(optional),
    ],
  }),
  other: paper('Документ', {
    details: [title(required), number(optional), authority],
    dates: [issued(optional), ...orNoExpiry(expiry)],
  }),
};
