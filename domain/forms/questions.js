/**
 * What the forms and the CV need and no document holds. Each question is a field spec (see
 * documents/fieldSpecs.js) with more properties:
 * - `home`: the one record that keeps its answer, so that it is asked once however many forms print it.
 * - `known(facts)`: what the profile or a document already says. It stands until the worker types otherwise.
 * - `ahead`, `sinceEntry`: the date cannot precede today, or the worker's last entry.
 */
import { CV_ID } from '../cv/records.js';
import { optional, required } from '../documents/fieldSpecs.js';
import { currentDocument, DOCUMENT_SPECS, documentValues } from '../documents/index.js';
import { SHARED_DRAFT } from './records.js';

export const valuesOf = (type, situation) => documentValues(currentDocument(situation, type));
export const fieldOf = (type, name) => DOCUMENT_SPECS[type].fields.find((field) => field.name === name);

const from = (type, name) => (facts) => valuesOf(type, facts)[name];
const phone = (name, labelRu) => ({ ...fieldOf('contract', 'employerPhone'), name, labelRu, required: true });
const choice = (name, labelRu, optionsRu, more) =>
  required(name, 'choice', labelRu, { options: Object.keys(optionsRu), optionsRu, ...more });

const tradeOnPapers = (facts) =>
  ['contract', 'workPermit', 'patent'].map((type) => valuesOf(type, facts).trade).find(Boolean);

function nameInPassport(facts) {
  const passport = valuesOf('passport', facts);
  const parts = ['surname', 'givenNames', 'patronymic'];
  const isWholeInCyrillic = parts.every((part) => passport[`${part}Cyrillic`] || !passport[part]);
  return parts
    .map((part) => passport[isWholeInCyrillic ? `${part}Cyrillic` : part])
    .filter(Boolean)
    .join(' ');
}

const lettersOf = (name = '') => name.toLowerCase().replace(/[\s"'«»“”.,-]/g, '');

// The address of stay comes from the registration, so its host must too.
function hostOnPapers(facts) {
  const host = lettersOf(valuesOf('registration', facts).host);
  return !host || host === lettersOf(valuesOf('contract', facts).employerName) ? 'employer' : 'someoneElse';
}

const BY_HOME = {
  [SHARED_DRAFT]: [
    phone('phone', 'Телефон'),
    required('trade', 'text', 'Профессия', {
      known: (facts) => tradeOnPapers(facts) ?? facts.answers.trades?.split(/[,;]/)[0],
    }),
    required('homeAddress', 'text', 'Адрес постоянного проживания'),
    required('workUntil', 'date', 'Планируемая дата окончания работы', {
      ahead: true,
      known: from('contract', 'expiryDate'),
    }),
  ],
  arrival: [
    // Asked only of those who enter without a migration card.
    { ...fieldOf('migrationCard', 'purpose'), known: () => 'work' },
    { ...fieldOf('migrationCard', 'entryDate'), sinceEntry: true, known: ({ profile }) => profile.entryDate },
    // A notification comes before its registration, and may name a new address and a longer stay.
    required('stayUntil', 'date', 'Заявленный срок пребывания до', {
      ahead: true,
      known: from('migrationCard', 'stayUntil'),
    }),
    required('stayAddress', 'text', 'Адрес места пребывания', { known: from('registration', 'address') }),
    choice(
      'hostKind',
      'Принимает',
      { employer: 'Работодатель', someoneElse: 'Другое лицо или организация' },
      { known: hostOnPapers },
    ),
    required('hostName', 'text', 'Наименование или ФИО', { known: from('registration', 'host') }),
    optional('hostInn', 'digits', 'ИНН', { check: 'inn' }),
    required('hostAddress', 'text', 'Адрес'),
    phone('hostPhone', 'Телефон'),
  ],
  patent: [
    required('office', 'text', 'Территориальный орган МВД России'),
    optional('earlierNames', 'text', 'Прежние фамилия, имя, отчество'),
    choice('employerKind', 'Работа планируется', {
      company: 'У юридического лица или индивидуального предпринимателя',
      person: 'У физического лица, для его личных и домашних нужд',
    }),
  ],
  workPermit: [
    optional('hiringPermitNumber', 'freeCode', 'Номер'),
    optional('hiringPermitDate', 'date', 'Дата выдачи', { past: true }),
  ],
  [CV_ID]: [
    required('name', 'text', 'ФИО', { known: nameInPassport }),
    required('citizenship', 'country', 'Гражданство', { known: ({ profile }) => profile.citizenship }),
    required('trades', 'text', 'Профессии', {
      known: (facts) => facts.answers.trade || tradeOnPapers(facts),
    }),
    optional('languages', 'text', 'Языки'),
  ],
};

export const QUESTIONS = Object.fromEntries(
  Object.entries(BY_HOME).flatMap(([home, fields]) =>
    fields.map((field) => [field.name, { ...field, home }]),
  ),
);
