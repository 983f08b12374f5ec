/**
 * The three forms, in the official order of their fields.
 *
 * A row is either the field `name` of the `paper` in use, or a question (see questions.js).
 * - `needs(values)`: whether the form cannot go without it, given the paper's values.
 * - `known(situation)`: what stands in while the paper lacks the value.
 * - `sinceEntry`: a date before the last entry shows that the paper belongs to an earlier stay.
 * - `when(situation)`: rows and sections that apply only to some workers.
 * - `problem(text, situation)`: a code for why the blank cannot take this value.
 * - `printsAs`: the name under which the blank reads a row that has several sources.
 * - `byHand`: the host can write it in, if the worker does not know it.
 * A form with a `blank` is printed on it (see blanks/), and one without as a draft.
 * A section is titled by its `name`, or else by its `paper`. A form with a `status` is for those workers alone.
 */
import { currentDocument, requiredTypes } from '../documents/index.js';
import { addressProblem } from './address.js';
import { ARRIVAL_BLANK } from './blanks/arrival.js';
import { PATENT_BLANK } from './blanks/patent.js';
import { fullNameProblem } from './fullName.js';
import { answerOf } from './questions.js';

const need = (paper, name, more) => ({ paper, name, needs: () => true, ...more });
const may = (paper, name, more) => ({ paper, name, needs: () => false, ...more });
const ask = (name, more) => ({ name, ...more });

const has = (type) => (situation) => Boolean(currentDocument(situation, type));
const holds = (type) => (situation) =>
  requiredTypes(situation.profile).includes(type) || has(type)(situation);
const hasCard = holds('migrationCard');
const hasNoCard = (situation) => !hasCard(situation);
const answered = (wanted) => (situation) =>
  Object.entries(wanted).every(([name, option]) => answerOf(name, situation) === option);
const onlyIf = (applies, rows) =>
  rows.map((row) => ({ ...row, when: (situation) => applies(situation) && (row.when?.(situation) ?? true) }));

// Some people have one name only. A Cyrillic spelling is asked for, never derived from the Latin one.
const NAME_PARTS = {
  surname: { labelRu: 'Фамилия', needs: ({ surname, givenNames }) => Boolean(surname || !givenNames) },
  givenNames: { labelRu: 'Имя', needs: ({ surname, givenNames }) => Boolean(givenNames || !surname) },
  patronymic: { labelRu: 'Отчество', needs: ({ patronymic }) => Boolean(patronymic) },
};
// A visa may call a surname what the passport calls a given name.
const isOnlyNameSpelt = ({ surname, givenNames, surnameCyrillic, givenNamesCyrillic }) =>
  !surname !== !givenNames && Boolean(surnameCyrillic || givenNamesCyrillic);
const inCyrillic = (part) =>
  need('passport', `${part}Cyrillic`, {
    ...NAME_PARTS[part],
    needs: (values) => NAME_PARTS[part].needs(values) && (part === 'patronymic' || !isOnlyNameSpelt(values)),
  });
const inLatin = (part) =>
  need('passport', part, { ...NAME_PARTS[part], labelRu: `${NAME_PARTS[part].labelRu} латиницей` });
const cyrillicName = Object.keys(NAME_PARTS).map(inCyrillic);
const nameInBothScripts = Object.keys(NAME_PARTS).flatMap((part) => [inCyrillic(part), inLatin(part)]);

const citizenship = need('passport', 'citizenship', { known: ({ profile }) => profile.citizenship });
const birthDate = need('passport', 'birthDate');
const birthPlace = need('passport', 'birthPlace');
const sex = need('passport', 'sex');

const person = (...rows) => ({ name: 'person', titleRu: 'Сведения об иностранном гражданине', rows });
const identity = (...lastRows) => ({
  paper: 'passport',
  titleRu: 'Документ, удостоверяющий личность',
  rows: [
    need('passport', 'kind', { known: () => 'passport' }),
    need('passport', 'number'),
    need('passport', 'issueDate'),
    ...lastRows,
  ],
});
const migrationCard = (...lastRows) => ({
  paper: 'migrationCard',
  titleRu: 'Миграционная карта',
  when: hasCard,
  rows: [need('migrationCard', 'series'), need('migrationCard', 'number'), ...lastRows],
});
const entryOnCard = need('migrationCard', 'entryDate', {
  when: hasCard,
  sinceEntry: true,
  printsAs: 'entryDate',
  known: ({ entryDate }) => entryDate,
});
const EMPLOYER = {
  name: need('contract', 'employerName', { labelRu: 'Наименование или ФИО' }),
  inn: need('contract', 'employerInn'),
  address: need('contract', 'employerAddress', { labelRu: 'Адрес' }),
  phone: need('contract', 'employerPhone'),
};
const OTHER_HOST = {
  name: ask('hostName'),
  inn: ask('hostInn', { byHand: true }),
  address: ask('hostAddress'),
  phone: ask('hostPhone'),
};

const AS_HOST_PERSON = { printsAs: 'hostPerson', problem: fullNameProblem };
const asAddress = (printsAs) => ({ printsAs, problem: (text) => addressProblem(text) });
const isIndividual = answered({ hostType: 'individual' });

// The blank names a person in any case: the host, or whoever signs for the organisation.
const hostRows = ({ name, inn, address, phone }) => [
  ...onlyIf(isIndividual, [
    { ...name, ...AS_HOST_PERSON },
    { ...address, ...asAddress('hostPersonAddress') },
  ]),
  ...onlyIf(
    (situation) => !isIndividual(situation),
    [
      { ...name, printsAs: 'hostOrganisation' },
      { ...inn, printsAs: 'hostInn' },
      { ...address, ...asAddress('hostOrganisationAddress') },
      ask('signerName', { ...AS_HOST_PERSON, byHand: true }),
      ask('signerAddress', { ...asAddress('hostPersonAddress'), byHand: true }),
    ],
  ),
  ask('hostPassport', { byHand: true }),
  ask('hostPassportDate', { byHand: true }),
  { ...phone, printsAs: 'hostPhone' },
];

// A site hut has a plot's cadastral number in place of a house.
const isOtherPremises = answered({ placeKind: 'otherPremises' });
const stayAddressProblem = (text, situation) =>
  addressProblem(text, { needsHouse: !(isOtherPremises(situation) && situation.answers.cadastralNumber) });

export const FORMS = {
  arrival: {
    nameRu: 'Уведомление о прибытии',
    blank: ARRIVAL_BLANK,
    sections: [
      person(...nameInBothScripts, citizenship, birthDate, sex, ask('birthCountry'), birthPlace),
      identity(need('passport', 'expiryDate')),
      {
        paper: 'visa',
        titleRu: 'Виза',
        when: holds('visa'),
        rows: [
          may('visa', 'series'),
          need('visa', 'number'),
          need('visa', 'issueDate'),
          need('visa', 'expiryDate'),
        ],
      },
      {
        name: 'visit',
        titleRu: 'Въезд и пребывание',
        rows: [
          need('migrationCard', 'purpose', { when: hasCard, printsAs: 'purpose' }),
          ask('purpose', { when: hasNoCard }),
          ask('phone'),
          ask('trade'),
          entryOnCard,
          ask('entryDate', { when: hasNoCard }),
          ask('stayUntil'),
        ],
      },
      migrationCard(),
      {
        name: 'place',
        titleRu: 'Место пребывания',
        rows: [
          ask('stayAddress', { problem: stayAddressProblem }),
          ask('placeKind'),
          ask('placeDocument'),
          ask('cadastralNumber', { when: isOtherPremises }),
          ...onlyIf(answered({ placeKind: 'workplace' }), [
            ask('actualPlace', { problem: (text) => addressProblem(text, { needsHouse: false }) }),
            ask('actualCadastralNumber'),
          ]),
          ask('hasMoved'),
          ask('previousAddress', { ...asAddress('previousAddress'), when: answered({ hasMoved: 'yes' }) }),
        ],
      },
      {
        name: 'host',
        titleRu: 'Принимающая сторона',
        rows: [
          ask('hostKind'),
          ask('hostType'),
          ...onlyIf(answered({ hostKind: 'employer' }), hostRows(EMPLOYER)),
          ...onlyIf(answered({ hostKind: 'someoneElse' }), hostRows(OTHER_HOST)),
        ],
      },
    ],
  },
  patent: {
    status: 'patent',
    nameRu: 'Заявление об оформлении патента',
    blank: PATENT_BLANK,
    hasPhoto: true,
    sections: [
      { name: 'office', titleRu: 'Куда подаётся', rows: [ask('office'), ask('filedThrough')] },
      person(
        ...cyrillicName,
        ask('earlierNames'),
        citizenship,
        ask('birthCountry'),
        birthPlace,
        birthDate,
        sex,
        ask('homeAddress'),
      ),
      identity(need('passport', 'authority')),
      migrationCard(entryOnCard, ask('purposeChanged')),
      {
        paper: 'registration',
        titleRu: 'Учёт по месту пребывания',
        rows: [
          need('registration', 'address', { known: ({ answers }) => answers.stayAddress }),
          need('registration', 'issueDate', { labelRu: 'Дата постановки на учёт', sinceEntry: true }),
          need('registration', 'expiryDate'),
        ],
      },
      {
        paper: 'inn',
        titleRu: 'Налоговый учёт',
        rows: [may('inn', 'number', { labelRu: 'ИНН (при наличии)' })],
      },
      {
        paper: 'examCertificate',
        titleRu: 'Сертификат об экзамене по русскому языку, истории и праву',
        rows: [need('examCertificate', 'number'), need('examCertificate', 'issueDate')],
      },
      { name: 'job', titleRu: 'Работа', rows: [ask('employerKind'), ask('trade'), ask('workUntil')] },
      {
        name: 'earlierPatent',
        titleRu: 'Ранее выданный патент',
        when: has('patent'),
        rows: [
          ask('forAnotherRegion'),
          ...onlyIf(answered({ forAnotherRegion: 'yes' }), [
            ask('patentOffice'),
            ...['series', 'number', 'blankNumber', 'issueDate'].map((name) => need('patent', name)),
            ask('patentUntil'),
          ]),
        ],
      },
      { name: 'contact', titleRu: 'Связь', rows: [ask('phone')] },
    ],
  },
  workPermit: {
    status: 'visa',
    nameRu: 'Заявление о выдаче разрешения на работу',
    titleRu: 'Заявление о выдаче иностранному гражданину разрешения на работу',
    filedByRu: 'Подаёт работодатель.',
    orderRu:
      'Форму устанавливает приказ МВД России № 533 (2020); состав сведений взят из прежних правил. ' +
      'Действует ли этот приказ сейчас, уточните в подразделении по вопросам миграции.',
    signerRu: 'Подпись работодателя',
    sections: [
      person(...cyrillicName, birthDate, citizenship),
      identity(need('passport', 'expiryDate')),
      { name: 'home', titleRu: 'Место жительства', rows: [ask('homeAddress')] },
      {
        name: 'job',
        titleRu: 'Работа',
        rows: [ask('trade'), need('contract', 'startDate'), ask('workUntil')],
      },
      { name: 'employer', titleRu: 'Работодатель', rows: Object.values(EMPLOYER) },
      {
        name: 'hiringPermit',
        titleRu: 'Разрешение на привлечение и использование иностранных работников',
        rows: [ask('hiringPermitNumber'), ask('hiringPermitDate')],
      },
    ],
  },
};
