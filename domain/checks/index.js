import { object, string } from 'yup';
import { daySchema } from '../calendar/schemas.js';
import { currentDocument, documentValues } from '../documents/index.js';
import { MAX_TEXT_LENGTH } from '../documents/specs.js';

export const CHECK_EVERY_MS = 10 * 60 * 1000;

/** Where each value of a query comes from. Some people have one name, so either half will do. */
const SOURCES = {
  surname: { type: 'passport', field: 'surnameCyrillic', orElse: 'givenNames' },
  givenNames: { type: 'passport', field: 'givenNamesCyrillic', orElse: 'surname' },
  patronymic: { type: 'passport', field: 'patronymicCyrillic', optional: true },
  birthDate: { type: 'passport', field: 'birthDate', isDate: true },
  passportNumber: { type: 'passport', field: 'number' },
  passportIssueDate: { type: 'passport', field: 'issueDate', isDate: true },
  patentSeries: { type: 'patent', field: 'series' },
  patentNumber: { type: 'patent', field: 'number' },
  patentBlank: { type: 'patent', field: 'blankNumber' },
  region: { type: 'profile', field: 'region' },
};

const NAME = ['surname', 'givenNames', 'patronymic'];
const OWN_NUMBER = {
  needs: [...NAME, 'birthDate', 'passportNumber'],
  meanings: { found: 'good', notFound: 'unsure' },
};

/** `meanings` has the outcomes that a register can give, and what kind of news each is for the worker. */
export const CHECKS = {
  controlledPersons: {
    needs: ['birthDate', 'passportNumber', 'passportIssueDate'],
    meanings: { clear: 'good', found: 'bad', notFound: 'unsure' },
    pages: [{ name: 'gosuslugi.ru', url: 'https://www.gosuslugi.ru/655781/1/form' }],
  },
  patentValidity: {
    needs: ['patentSeries', 'patentNumber', 'patentBlank', 'passportNumber'],
    meanings: { clear: 'good', found: 'bad', notFound: 'bad' },
    pages: [
      {
        name: 'мвд.рф',
        url: 'https://xn--b1afk4ade4e.xn--b1ab2a0a.xn--b1aew.xn--p1ai/info-service.htm?sid=2060',
      },
      { name: 'mc.mos.ru (Москва)', url: 'https://mc.mos.ru' },
    ],
  },
  inn: { ...OWN_NUMBER, pages: [{ name: 'nalog.ru', url: 'https://service.nalog.ru/inn.do' }] },
  snils: { ...OWN_NUMBER, pages: [{ name: 'gosuslugi.ru', url: 'https://www.gosuslugi.ru' }] },
  debts: {
    needs: ['region', ...NAME, 'birthDate'],
    meanings: { clear: 'good', found: 'bad', notFound: 'unsure' },
    pages: [{ name: 'fssp.gov.ru', url: 'https://fssp.gov.ru/iss/ip' }],
  },
};

export const CHECK_KINDS = Object.keys(CHECKS);

const isNeeded = (name, query) => !SOURCES[name].optional && !query[SOURCES[name].orElse];

/** What a check sends, and the `missing` values as `{name, type, field}`: `type` is a document's, or profile. */
export function prepareCheck(kind, situation) {
  const { needs } = CHECKS[kind];
  const valueOf = ({ type, field }) =>
    (type === 'profile' ? situation.profile : documentValues(currentDocument(situation, type)))[field];
  const query = Object.fromEntries(
    needs.map((name) => [name, valueOf(SOURCES[name])]).filter(([, value]) => value),
  );
  const missing = needs
    .filter((name) => !query[name] && isNeeded(name, query))
    .map((name) => ({ name, type: SOURCES[name].type, field: SOURCES[name].field }));
  return { query, missing };
}

/** What any of these checks lacks, each value once. */
export function missingValues(kinds, situation) {
  const missing = kinds.flatMap((kind) => prepareCheck(kind, situation).missing);
  return Object.keys(SOURCES).flatMap((wanted) => missing.find(({ name }) => name === wanted) ?? []);
}

function valueSchema(name) {
  return (SOURCES[name].isDate ? daySchema : string())
    .max(MAX_TEXT_LENGTH, 'tooLong')
    .test('needed', 'required', (value, { parent }) => Boolean(value?.trim()) || !isNeeded(name, parent));
}

const querySchema = (kind) =>
  object(Object.fromEntries(CHECKS[kind].needs.map((name) => [name, valueSchema(name)])))
    .noUnknown()
    .required();

export const checkRequestSchema = object({
  kind: string().required().oneOf(CHECK_KINDS),
  query: object().when('kind', ([kind], any) => (CHECK_KINDS.includes(kind) ? querySchema(kind) : any)),
}).required();

/** One kind's results, newest first. */
export const resultsOf = (results, kind) =>
  results.filter((result) => result.kind === kind).sort((a, b) => (a.checkedAt < b.checkedAt ? 1 : -1));

/** What kind of news a result is. An error says nothing either way. */
export const meaningOf = ({ kind, outcome }) => CHECKS[kind].meanings[outcome] ?? 'unsure';

/** Of one kind's results, newest first, the bad news that no good news has followed. */
export function standingBadNews(results) {
  const verdict = results.find((result) => meaningOf(result) !== 'unsure');
  return verdict && meaningOf(verdict) === 'bad' ? verdict : null;
}

/** When the next check of this result's kind is allowed, in milliseconds. */
export const nextCheckTime = (result) => (result ? Date.parse(result.checkedAt) + CHECK_EVERY_MS : 0);

/** False once a corrected number or a new passport has made the result one about other details. */
export const isAbout = (result, query) =>
  CHECKS[result.kind].needs.every((name) => result.query[name] === query[name]);
