/**
 * What the forms and the CV need and no document holds. Each question is a field spec (see
 * documents/fieldSpecs.js) with more properties:
 * - `home`: the one record that keeps its answer, so that it is asked once however many forms print it.
 * - `onPapers(situation)`: what a document says. It stands until the worker types otherwise.
 * - `known(situation)`: what stands in while neither the worker nor a document says anything.
 * - `about(situation)`: the place, person or paper that the answer describes. When that changes, it is asked again.
 * - `ahead`, `sinceEntry`: the date cannot precede today, or the worker's last entry.
 */
import { CV_ID } from '../cv/records.js';
import { optional, required } from '../documents/fieldSpecs.js';
import { fieldSpec } from '../documents/index.js';
import {
  addressBefore,
  hostKindOnPapers,
  lastArrival,
  nameInPassport,
  presentRegistration,
  tradeOnPapers,
  valuesOf,
} from './papers.js';
import { SHARED_DRAFT } from './records.js';

export function answerOf(name, situation) {
  const { onPapers, known } = QUESTIONS[name];
  return situation.answers[name] || (onPapers?.(situation) || known?.(situation))?.trim() || '';
}

const from = (type, name) => (situation) => valuesOf(type, situation)[name];
const phone = (name, labelRu) => ({
  ...fieldSpec('contract', 'employerPhone'),
  name,
  labelRu,
  required: true,
});
const choice = (name, labelRu, optionsRu, more) =>
  required(name, 'choice', labelRu, { options: Object.keys(optionsRu), optionsRu, ...more });

const YES_OR_NO = { yes: 'Да', no: 'Нет' };

const isHostedAtWork = (situation) => answerOf('hostKind', situation) === 'employer';
const hostName = (situation) =>
  isHostedAtWork(situation) ? valuesOf('contract', situation).employerName : answerOf('hostName', situation);

// A sole trader has a person's INN, and may host as either.
function evidentHostType(situation) {
  const hasCompanyInn =
    isHostedAtWork(situation) && valuesOf('contract', situation).employerInn?.length === 10;
  return hasCompanyInn || /^(ООО|[ЗОП]?АО)[ «"]/i.test(hostName(situation)) ? 'organisation' : undefined;
}

const previousAddress = (situation) => addressBefore(answerOf('stayAddress', situation), situation);

const aboutHost = { about: hostName };
const aboutPlace = { about: (situation) => answerOf('stayAddress', situation) };
const aboutPatent = { about: from('patent', 'number') };

const BY_HOME = {
  [SHARED_DRAFT]: [
    phone('phone', 'Телефон'),
    required('trade', 'text', 'Профессия', {
      onPapers: tradeOnPapers,
      known: ({ answers }) => answers.trades?.split(/[,;]/)[0],
    }),
    required('birthCountry', 'country', 'Государство рождения'),
    required('homeAddress', 'text', 'Адрес постоянного проживания'),
    required('workUntil', 'date', 'Планируемая дата окончания работы', {
      ahead: true,
      onPapers: from('contract', 'expiryDate'),
    }),
  ],
  arrival: [
    // Asked only of those who enter without a migration card.
    { ...fieldSpec('migrationCard', 'purpose'), known: () => 'work' },
    { ...fieldSpec('migrationCard', 'entryDate'), sinceEntry: true, known: ({ entryDate }) => entryDate },
    // A notification comes before its registration, and may name a new address and a longer stay.
    required('stayUntil', 'date', 'Заявленный срок пребывания до', {
      ahead: true,
      onPapers: from('migrationCard', 'stayUntil'),
    }),
    required('stayAddress', 'text', 'Адрес места пребывания', {
      onPapers: (situation) => presentRegistration(situation).address,
      about: lastArrival,
    }),
    choice('hasMoved', 'Переезд после въезда', YES_OR_NO, {
      known: (situation) =>
        previousAddress(situation) || lastArrival(situation) > situation.entryDate ? 'yes' : 'no',
      about: (situation) => `${situation.entryDate} ${answerOf('stayAddress', situation)}`,
    }),
    required('previousAddress', 'text', 'Адрес прежнего места пребывания', {
      onPapers: previousAddress,
      about: lastArrival,
    }),
    choice(
      'placeKind',
      'Место пребывания',
      { home: 'Жилое помещение', otherPremises: 'Иное помещение', workplace: 'Организация' },
      aboutPlace,
    ),
    optional('placeDocument', 'text', 'Документ о праве пользования помещением', aboutPlace),
    optional('cadastralNumber', 'freeCode', 'Кадастровый номер участка', aboutPlace),
    required('actualPlace', 'text', 'Фактическое место нахождения', aboutPlace),
    optional('actualCadastralNumber', 'freeCode', 'Кадастровый номер участка', aboutPlace),
    choice(
      'hostKind',
      'Принимает',
      { employer: 'Работодатель', someoneElse: 'Другое лицо или организация' },
      { onPapers: hostKindOnPapers, known: () => 'employer', about: lastArrival },
    ),
    choice(
      'hostType',
      'Вид принимающей стороны',
      { organisation: 'Организация', individual: 'Физическое лицо' },
      { known: evidentHostType, ...aboutHost },
    ),
    required('hostName', 'text', 'Наименование или ФИО', {
      onPapers: (situation) => presentRegistration(situation).host,
      about: lastArrival,
    }),
    optional('hostInn', 'digits', 'ИНН', { check: 'inn', ...aboutHost }),
    required('hostAddress', 'text', 'Адрес', aboutHost),
    { ...phone('hostPhone', 'Телефон'), required: false, ...aboutHost },
    optional('signerName', 'text', 'ФИО ответственного лица', aboutHost),
    optional('signerAddress', 'text', 'Место жительства ответственного лица', aboutHost),
    optional('hostPassport', 'digits', 'Серия и номер паспорта', {
      usual: /^\d{10}$/,
      masks: ['#### ######'],
      ...aboutHost,
    }),
    optional('hostPassportDate', 'date', 'Дата выдачи паспорта', { past: true, ...aboutHost }),
  ],
  patent: [
    required('office', 'text', 'Территориальный орган МВД России', {
      about: ({ profile }) => profile.region,
    }),
    optional('earlierNames', 'text', 'Сведения об изменении ФИО'),
    choice('purposeChanged', 'Цель визита изменена на «работа»', YES_OR_NO, {
      about: from('migrationCard', 'number'),
    }),
    choice('employerKind', 'Работа планируется', {
      company: 'У юридического лица или индивидуального предпринимателя',
      person: 'У физического лица, для его личных и домашних нужд',
    }),
    choice('forAnotherRegion', 'Патент для работы в другом субъекте', YES_OR_NO, aboutPatent),
    required('patentOffice', 'text', 'Кем выдан', aboutPatent),
    required('patentUntil', 'date', 'Срок действия по', {
      onPapers: ({ inUse }) => inUse.patent?.expiryDate,
    }),
    choice('filedThrough', 'Заявление подаётся', {
      inPerson: 'Лично',
      centre: 'Через уполномоченную организацию',
    }),
  ],
  workPermit: [
    optional('hiringPermitNumber', 'freeCode', 'Номер'),
    optional('hiringPermitDate', 'date', 'Дата выдачи', { past: true }),
  ].map((field) => ({ ...field, about: from('contract', 'employerName') })),
  [CV_ID]: [
    required('name', 'text', 'ФИО', { onPapers: nameInPassport }),
    required('citizenship', 'country', 'Гражданство', { known: ({ profile }) => profile.citizenship }),
    required('trades', 'text', 'Профессии', {
      known: (situation) => situation.answers.trade || tradeOnPapers(situation),
    }),
    optional('languages', 'text', 'Языки'),
  ],
};

export const QUESTIONS = Object.fromEntries(
  Object.entries(BY_HOME).flatMap(([home, fields]) =>
    fields.map((field) => [field.name, { ...field, home }]),
  ),
);
