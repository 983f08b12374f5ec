/**
 * What stands on each paper. The editor, its validation, status and readiness all read this table.
 *
 * A field has a `name`, an `input` kind (see reading.js) and `labelRu`, its caption in Russian.
 * - `required`: the document is partial without it, unless the field named by `orElse` is filled.
 * - `notBefore`: date fields that this date cannot precede.
 * - `past`: the date records something that has already happened.
 * - `usual`: the usual format, as a pattern or as a pattern for each citizenship.
 * - `textKey`: the key of its translated label, where the name alone would be ambiguous.
 */
const optional = (name, input, labelRu, more) => ({ name, input, labelRu, required: false, ...more });
const required = (name, input, labelRu, more) => optional(name, input, labelRu, { ...more, required: true });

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
const issued = (field, more) => field('issueDate', 'date', 'Дата выдачи', { past: true, ...more });
const validUntil = (...notBefore) => required('expiryDate', 'date', 'Действует до', { notBefore });

const permitSections = (term) => ({
  details: [
    required('series', 'digits', 'Серия', { usual: /^\d{2}$/ }),
    required('number', 'digits', 'Номер', { usual: /^\d{9,11}$/ }),
    optional('blankNumber', 'cyrillicCode', 'Серия и номер бланка', { usual: /^[А-Я]{2}\d{7}$/ }),
    required('region', 'region', 'Территория действия'),
    optional('trade', 'text', 'Профессия'),
  ],
  dates: [issued(required), term],
});

function paper(nameRu, fieldsBySection) {
  const sections = Object.entries(fieldsBySection).map(([name, fields]) => ({ name, fields }));
  return { nameRu, sections, fields: sections.flatMap(({ fields }) => fields) };
}

export const DOCUMENT_SPECS = {
  passport: paper('Паспорт', {
    details: [
      optional('kind', 'choice', 'Вид документа', { options: ['passport', 'idCard'] }),
      required('citizenship', 'country', 'Гражданство'),
      required('number', 'latinCode', 'Серия и номер', {
        usual: PASSPORT_NUMBERS,
        textKey: 'passportNumber',
      }),
      issued(optional, { notBefore: ['birthDate'] }),
      validUntil('issueDate', 'birthDate'),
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
  }),
  visa: paper('Виза', {
    details: [
      optional('series', 'digits', 'Серия', { usual: /^\d{2}$/ }),
      required('number', 'digits', 'Номер', { usual: /^\d{7}$/ }),
      optional('visaId', 'latinCode', 'Идентификатор визы'),
    ],
    dates: [
      issued(optional),
      required('validFrom', 'date', 'Действует с'),
      validUntil('validFrom', 'issueDate'),
    ],
    visit: [
      optional('entries', 'choice', 'Кратность', { options: ['single', 'double', 'multiple'] }),
      optional('purpose', 'choice', 'Цель поездки', purpose),
      optional('inviter', 'text', 'Приглашающая организация'),
    ],
  }),
  migrationCard: paper('Миграционная карта', {
    details: [
      required('series', 'cyrillicCode', 'Серия', { usual: /^(\d{4}|РБ)$/ }),
      required('number', 'digits', 'Номер', { usual: /^\d{7}$/ }),
    ],
    visit: [
      required('entryDate', 'date', 'Дата въезда', { past: true }),
      optional('stayUntil', 'date', 'Срок пребывания до', { notBefore: ['entryDate'] }),
      required('purpose', 'choice', 'Цель визита', purpose),
    ],
  }),
  registration: paper('Регистрация', {
    details: [
      required('address', 'text', 'Адрес места пребывания'),
      optional('host', 'text', 'Принимающая сторона'),
    ],
    dates: [issued(optional), validUntil('issueDate')],
  }),
  workPermit: paper('Разрешение на работу', permitSections(validUntil('issueDate'))),
  patent: paper('Патент', permitSections(required('monthsPaid', 'months', 'Оплачено месяцев'))),
  insurance: paper('Медицинский полис', {
    details: [
      required('insurer', 'text', 'Страховщик'),
      required('number', 'freeCode', 'Номер полиса', { textKey: 'policyNumber' }),
    ],
    dates: [issued(optional), validUntil('issueDate')],
  }),
  contract: paper('Трудовой договор', {
    employer: [
      required('employerName', 'text', 'Работодатель'),
      optional('employerInn', 'digits', 'ИНН'),
      optional('employerAddress', 'text', 'Адрес работодателя'),
      optional('employerPhone', 'phone', 'Телефон', { usual: /^\+?\d{10,15}$/ }),
    ],
    job: [
      required('trade', 'text', 'Профессия'),
      optional('kind', 'choice', 'Вид договора', {
        options: ['employment', 'civil'],
        textKey: 'contractKind',
      }),
      required('startDate', 'date', 'Дата начала работы'),
      optional('expiryDate', 'date', 'Дата окончания', {
        notBefore: ['startDate'],
        textKey: 'endDate',
      }),
    ],
  }),
};

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_SPECS);
export const MAX_TEXT_LENGTH = 300;
