import { issued, issuedTo, optional, orNoExpiry, paper, required, validUntil } from './fieldSpecs.js';

const TWO_LETTERS_SEVEN_DIGITS = /^[A-Z]{2}\d{7}$/;
const PASSPORT_NUMBERS = {
  UZB: TWO_LETTERS_SEVEN_DIGITS,
  KGZ: TWO_LETTERS_SEVEN_DIGITS,
  ARM: TWO_LETTERS_SEVEN_DIGITS,
  BLR: TWO_LETTERS_SEVEN_DIGITS,
  TJK: /^\d{9}$/,
  KAZ: /^[A-Z]\d{7,8}$/,
  AZE: /^[A-Z]\d{7,8}$/,
  MDA: /^[A-Z]{1,2}\d{7}$/,
  IND: /^([A-Z]\d{7}|[A-Z]{2}\d{6})$/,
};
const PERSONAL_NUMBERS = { KGZ: /^\d{14}$/, TJK: /^\d{13}$/ };

const purpose = { options: ['work', 'private', 'study', 'tourism', 'business', 'other'] };
const PHONE_MASKS = ['+7 ### ###-##-##', '8 ### ###-##-##'];

const permitSections = (term) => ({
  details: [
    required('series', 'digits', 'Серия', { usual: /^\d{2}$/ }),
    required('number', 'digits', 'Номер', { usual: /^\d{9,11}$/ }),
    optional('blankNumber', 'cyrillicCode', 'Серия и номер бланка', { usual: /^[А-Я]{2}\d{7}$/ }),
    required('region', 'region', 'Территория действия'),
    optional('trade', 'text', 'Профессия'),
  ],
  dates: [issued(required), term],
  issuedTo,
});

const permitStart = ({ region }, earlier) => ({ region, trade: earlier?.trade });

const EVERYONE = ['patent', 'visa', 'eaeu'];
const NAMES = ['surname', 'givenNames', 'patronymic'];
const ABOUT_HOLDER = [...NAMES, ...NAMES.map((name) => `${name}Cyrillic`), 'birthDate', 'birthPlace', 'sex'];
const valuesOf = (earlier, ...names) => Object.fromEntries(names.map((name) => [name, earlier?.[name]]));

/** The eight papers that readiness is counted from. A worker has one of each in use. */
export const MAIN_SPECS = {
  passport: paper({
    nameRu: 'Паспорт',
    look: { icon: 'passport', hue: 'navy', drawing: 'photoPage' },
    kinds: {
      idCard: {
        nameRu: 'ID-карта',
        titleKey: 'documents.options.idCard',
        canOverlap: true,
        look: { icon: 'card', hue: 'navy', drawing: 'card' },
        places: {
          besidePhoto: ['surname', 'givenNames', 'patronymic'],
          underName: ['birthDate'],
          front: ['number', 'expiryDate'],
          back: ['issueDate', 'authority', 'birthPlace'],
        },
      },
    },
    appliesTo: EVERYONE,
    startsWith: ({ citizenship }, earlier) => ({
      kind: earlier?.kind ?? 'passport',
      citizenship,
      ...valuesOf(earlier, ...ABOUT_HOLDER),
    }),
    sections: {
      details: [
        optional('kind', 'choice', 'Вид документа', { options: ['passport', 'idCard'] }),
        required('citizenship', 'country', 'Гражданство'),
        required('number', 'latinCode', 'Серия и номер', {
          usual: PASSPORT_NUMBERS,
          textKey: 'passportNumber',
        }),
        issued(optional, { notBefore: ['birthDate'] }),
        ...orNoExpiry(validUntil(required, 'issueDate', 'birthDate'), ({ kind }) => kind === 'idCard'),
        optional('authority', 'text', 'Кем выдан'),
      ],
      holder: [
        required('surname', 'latinName', 'Фамилия', { orElse: 'givenNames' }),
        required('givenNames', 'latinName', 'Имя', { orElse: 'surname' }),
        optional('patronymic', 'latinName', 'Отчество'),
        required('birthDate', 'date', 'Дата рождения', { past: true }),
        required('sex', 'choice', 'Пол', { options: ['M', 'F', 'X'] }),
        optional('birthPlace', 'text', 'Место рождения'),
        optional('personalNumber', 'latinCode', 'Персональный номер', { usual: PERSONAL_NUMBERS }),
      ],
      cyrillicName: [
        optional('surnameCyrillic', 'cyrillicName', 'Фамилия'),
        optional('givenNamesCyrillic', 'cyrillicName', 'Имя'),
        optional('patronymicCyrillic', 'cyrillicName', 'Отчество'),
      ],
    },
    places: {
      photoPageTop: ['number'],
      besidePhoto: ['surname', 'givenNames', 'patronymic'],
      underName: ['birthDate', 'birthPlace'],
      photoPage: ['issueDate', 'expiryDate', 'authority'],
    },
  }),
  visa: paper({
    nameRu: 'Виза',
    look: { icon: 'visa', hue: 'plum', drawing: 'sticker' },
    appliesTo: ['visa'],
    startField: 'validFrom',
    hasShortTerm: true,
    sections: {
      details: [
        optional('series', 'digits', 'Серия', { usual: /^\d{2}$/ }),
        required('number', 'digits', 'Номер', { usual: /^\d{7}$/ }),
        optional('visaId', 'latinCode', 'Идентификатор визы'),
      ],
      dates: [
        issued(optional),
        required('validFrom', 'date', 'Действует с'),
        validUntil(required, 'validFrom', 'issueDate'),
      ],
      visit: [
        optional('entries', 'choice', 'Кратность', { options: ['single', 'double', 'multiple'] }),
        optional('purpose', 'choice', 'Цель поездки', purpose),
        optional('inviter', 'text', 'Приглашающая организация'),
      ],
      issuedTo,
    },
    places: {
      stickerTop: ['series', 'number'],
      firstOfTwoDates: ['validFrom'],
      secondOfTwoDates: ['expiryDate'],
      sticker: ['visaId', 'issueDate', 'entries', 'purpose', 'inviter'],
    },
  }),
  migrationCard: paper({
    nameRu: 'Миграционная карта',
    shortNameRu: 'Мигр. карта',
    look: { icon: 'card', hue: 'olive', drawing: 'slip' },
    appliesTo: EVERYONE,
    isWaivedFor: ({ status, citizenship }) => status === 'eaeu' && citizenship === 'BLR',
    startField: 'entryDate',
    endsBy: 'exit',
    keepsOldPassport: true,
    // A new card comes from a new entry, which the profile may not have heard of.
    startsWith: ({ entryDate }, earlier) =>
      earlier && !(entryDate > earlier.entryDate) ? {} : { entryDate },
    sections: {
      details: [
        required('series', 'cyrillicCode', 'Серия', { usual: /^(\d{4}|РБ)$/ }),
        required('number', 'digits', 'Номер', { usual: /^\d{7}$/ }),
      ],
      visit: [
        required('entryDate', 'date', 'Дата въезда', { past: true }),
        optional('stayUntil', 'date', 'Срок пребывания до', { notBefore: ['entryDate'] }),
        required('purpose', 'choice', 'Цель визита', purpose),
      ],
      issuedTo,
    },
    places: {
      top: ['series', 'number'],
      underName: ['passportNumber'],
      underlined: ['purpose'],
      secondOfTwoDates: ['stayUntil'],
      borderStamp: ['entryDate'],
    },
  }),
  registration: paper({
    nameRu: 'Регистрация',
    toldBy: 'address',
    look: { icon: 'building', hue: 'clay', drawing: 'boxedForm' },
    appliesTo: EVERYONE,
    endsBy: 'exitOrMove',
    hasShortTerm: true,
    startsWith: (_, earlier) => valuesOf(earlier, 'address', 'host'),
    sections: {
      details: [
        required('address', 'text', 'Адрес места пребывания'),
        optional('host', 'text', 'Принимающая сторона'),
      ],
      dates: [issued(optional), validUntil(required, 'issueDate')],
      issuedTo,
    },
    places: { underName: ['address'], back: ['host'], officeStamp: ['issueDate', 'expiryDate'] },
  }),
  workPermit: paper({
    nameRu: 'Разрешение на работу',
    shortNameRu: 'Разрешение',
    look: { icon: 'briefcase', hue: 'forest', drawing: 'card' },
    appliesTo: ['visa'],
    hasShortTerm: true,
    startsWith: permitStart,
    sections: permitSections(validUntil(required, 'issueDate')),
    places: {
      top: ['series', 'number'],
      underName: ['passportNumber'],
      front: ['region', 'trade'],
      back: ['blankNumber'],
    },
  }),
  patent: paper({
    nameRu: 'Патент',
    look: { icon: 'briefcase', hue: 'blue', drawing: 'card' },
    appliesTo: ['patent'],
    endsBy: 'payments',
    startsWith: permitStart,
    sections: permitSections(required('monthsPaid', 'months', 'Оплачено месяцев', { isNotPrinted: true })),
    places: {
      top: ['series', 'number'],
      underName: ['passportNumber'],
      front: ['trade'],
      back: ['blankNumber', 'region', 'issueDate'],
    },
  }),
  insurance: paper({
    nameRu: 'Медицинский полис',
    toldBy: 'insurer',
    shortNameRu: 'Полис',
    look: { icon: 'shield', hue: 'teal', drawing: 'sheet' },
    appliesTo: EVERYONE,
    canOverlap: true,
    hasShortTerm: true,
    startsWith: (_, earlier) => valuesOf(earlier, 'insurer'),
    sections: {
      details: [
        required('insurer', 'text', 'Страховщик'),
        required('number', 'freeCode', 'Номер полиса', { textKey: 'policyNumber' }),
      ],
      dates: [issued(optional), validUntil(required, 'issueDate')],
      issuedTo,
    },
    places: { top: ['insurer', 'number'], secondOfTwoDates: ['expiryDate'] },
  }),
  contract: paper({
    nameRu: 'Трудовой договор',
    toldBy: 'employerName',
    shortNameRu: 'Договор',
    look: { icon: 'contract', hue: 'indigo', drawing: 'sheet' },
    kinds: { civil: { nameRu: 'Гражданско-правовой договор', titleKey: 'documents.civilContract' } },
    appliesTo: EVERYONE,
    startField: 'startDate',
    endsBy: 'earlyEnd',
    sections: {
      employer: [
        required('employerName', 'text', 'Работодатель'),
        optional('employerInn', 'digits', 'ИНН', { check: 'inn' }),
        optional('employerAddress', 'text', 'Адрес работодателя'),
        optional('employerPhone', 'phone', 'Телефон', { usual: /^\+?\d{10,15}$/, masks: PHONE_MASKS }),
      ],
      job: [
        required('trade', 'text', 'Профессия'),
        optional('kind', 'choice', 'Вид договора', {
          options: ['employment', 'civil'],
          textKey: 'contractKind',
        }),
        required('startDate', 'date', 'Дата начала работы'),
        ...orNoExpiry(
          optional('expiryDate', 'date', 'Дата окончания', { notBefore: ['startDate'], textKey: 'endDate' }),
        ),
      ],
      issuedTo,
    },
    places: {
      heading: ['kind'],
      firstPage: ['employerName', 'trade', 'startDate', 'expiryDate'],
      bySignatures: ['employerInn', 'employerAddress', 'employerPhone', 'passportNumber'],
    },
  }),
};
