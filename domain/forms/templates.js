/**
 * The three forms, in the official order of their fields.
 *
 * A row is either the field `name` of the `paper` in use, or a question (see questions.js).
 * - `needs(values)`: whether the form cannot go without it, given the paper's values.
 * - `known(facts)`: what stands in while the paper lacks the value.
 * - `sinceEntry`: a date before the last entry shows that the paper belongs to an earlier stay.
 * - `when(facts)`: rows and sections that apply only to some workers.
 * A section is titled by its `name`, or else by its `paper`. A form with a `status` is for those workers alone.
 */
import { currentDocument, requiredTypes } from '../documents/index.js';
import { answerOf } from './answers.js';

const need = (paper, name, more) => ({ paper, name, needs: () => true, ...more });
const may = (paper, name, more) => ({ paper, name, needs: () => false, ...more });
const ask = (name, more) => ({ name, ...more });

const has = (type) => (facts) => Boolean(currentDocument(facts, type));
const holds = (type) => (facts) => requiredTypes(facts.profile).includes(type) || has(type)(facts);
const hasCard = holds('migrationCard');
const hasNoCard = (facts) => !hasCard(facts);
const hostIs = (kind) => (facts) => answerOf('hostKind', facts) === kind;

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
  known: ({ profile }) => profile.entryDate,
});
const employer = (more) => [
  need('contract', 'employerName', { labelRu: 'Наименование или ФИО', ...more }),
  need('contract', 'employerInn', more),
  need('contract', 'employerAddress', { labelRu: 'Адрес', ...more }),
  need('contract', 'employerPhone', more),
];

const UNCONFIRMED = 'Действует ли этот приказ сейчас, уточните в подразделении по вопросам миграции.';

export const FORMS = {
  arrival: {
    nameRu: 'Уведомление о прибытии',
    titleRu: 'Уведомление о прибытии иностранного гражданина в место пребывания',
    filedByRu: 'Подаёт принимающая сторона.',
    orderRu: 'Порядок сведений — по приказу МВД России № 856 (2020) с изменениями приказа № 628 (2024).',
    signerRu: 'Подпись принимающей стороны',
    sections: [
      person(...nameInBothScripts, citizenship, birthDate, birthPlace, sex),
      identity(need('passport', 'expiryDate')),
      {
        paper: 'visa',
        titleRu: 'Виза',
        when: holds('visa'),
        rows: [
          may('visa', 'series'),
          need('visa', 'number'),
          may('visa', 'visaId'),
          need('visa', 'issueDate'),
          need('visa', 'expiryDate'),
        ],
      },
      {
        name: 'visit',
        titleRu: 'Въезд и пребывание',
        rows: [
          need('migrationCard', 'purpose', { when: hasCard }),
          ask('purpose', { when: hasNoCard }),
          ask('phone'),
          ask('trade'),
          entryOnCard,
          ask('entryDate', { when: hasNoCard }),
          ask('stayUntil'),
        ],
      },
      migrationCard(),
      { name: 'place', titleRu: 'Место пребывания', rows: [ask('stayAddress')] },
      {
        name: 'host',
        titleRu: 'Принимающая сторона',
        rows: [
          ask('hostKind'),
          ...employer({ when: hostIs('employer') }),
          ...['hostName', 'hostInn', 'hostAddress', 'hostPhone'].map((name) =>
            ask(name, { when: hostIs('someoneElse') }),
          ),
        ],
      },
    ],
  },
  patent: {
    status: 'patent',
    nameRu: 'Заявление об оформлении патента',
    titleRu: 'Заявление об оформлении патента',
    filedByRu: 'Подаёт сам иностранный гражданин.',
    orderRu: `Порядок сведений — по приказу МВД России № 635 (2017). ${UNCONFIRMED}`,
    consentRu: 'Даю согласие на обработку моих персональных данных. Указанные сведения достоверны.',
    signerRu: 'Подпись заявителя',
    hasPhoto: true,
    sections: [
      { name: 'office', titleRu: 'Куда подаётся', rows: [ask('office')] },
      person(
        ...cyrillicName,
        ask('earlierNames'),
        citizenship,
        birthPlace,
        birthDate,
        sex,
        ask('homeAddress'),
      ),
      identity(need('passport', 'authority')),
      migrationCard(entryOnCard),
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
        rows: ['series', 'number', 'issueDate'].map((name) => need('patent', name)),
      },
      { name: 'contact', titleRu: 'Связь', rows: [ask('phone')] },
    ],
  },
  workPermit: {
    status: 'visa',
    nameRu: 'Заявление о выдаче разрешения на работу',
    titleRu: 'Заявление о выдаче иностранному гражданину разрешения на работу',
    filedByRu: 'Подаёт работодатель.',
    orderRu: `Форму устанавливает приказ МВД России № 533 (2020); состав сведений взят из прежних правил. ${UNCONFIRMED}`,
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
      { name: 'employer', titleRu: 'Работодатель', rows: employer() },
      {
        name: 'hiringPermit',
        titleRu: 'Разрешение на привлечение и использование иностранных работников',
        rows: [ask('hiringPermitNumber'), ask('hiringPermitDate')],
      },
    ],
  },
};
