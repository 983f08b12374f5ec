import { lookUp } from '../lookUp.js';
import { issued, issuedTo, optional, orNoExpiry, paper, required, validUntil } from './fieldSpecs.js';
import { OTHER_SPECS } from './otherSpecs.js';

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

const MAIN_SPECS = {
  passport: paper('Паспорт', {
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
      validUntil(required, 'validFrom', 'issueDate'),
    ],
    visit: [
      optional('entries', 'choice', 'Кратность', { options: ['single', 'double', 'multiple'] }),
      optional('purpose', 'choice', 'Цель поездки', purpose),
      optional('inviter', 'text', 'Приглашающая организация'),
    ],
    issuedTo,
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
    issuedTo,
  }),
  registration: paper('Регистрация', {
    details: [
      required('address', 'text', 'Адрес места пребывания'),
      optional('host', 'text', 'Принимающая сторона'),
    ],
    dates: [issued(optional), validUntil(required, 'issueDate')],
    issuedTo,
  }),
  workPermit: paper('Разрешение на работу', permitSections(validUntil(required, 'issueDate'))),
  patent: paper('Патент', permitSections(required('monthsPaid', 'months', 'Оплачено месяцев'))),
  insurance: paper('Медицинский полис', {
    details: [
      required('insurer', 'text', 'Страховщик'),
      required('number', 'freeCode', 'Номер полиса', { textKey: 'policyNumber' }),
    ],
    dates: [issued(optional), validUntil(required, 'issueDate')],
    issuedTo,
  }),
  contract: paper('Трудовой договор', {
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
  }),
};

/** What stands on each paper. The editor, its validation, status and readiness all read this table. */
export const DOCUMENT_SPECS = { ...MAIN_SPECS, ...OTHER_SPECS };

/** The eight types that readiness is counted from. A worker has one of each in use. */
export const DOCUMENT_TYPES = Object.keys(MAIN_SPECS);
export const OTHER_TYPES = Object.keys(OTHER_SPECS);
export const PAPER_TYPES = Object.keys(DOCUMENT_SPECS);
export const MAX_TEXT_LENGTH = 300;

export const fieldSpec = (type, name) => DOCUMENT_SPECS[type].fields.find((field) => field.name === name);

const KIND_NAMES_RU = { idCard: 'ID-карта', civil: 'Гражданско-правовой договор' };

/** What an official calls a paper (`{type, fields?}`). */
export const officialName = ({ type, fields }) =>
  lookUp(KIND_NAMES_RU, fields?.kind) ?? DOCUMENT_SPECS[type].nameRu;
