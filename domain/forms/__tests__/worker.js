import { documentFromValues } from '../../documents/index.js';
import { factsFromRecords } from '../../facts.js';
import { defaultReference } from '../../reference/index.js';
import { deriveSituation } from '../../situation/index.js';
import { withAnswers } from '../index.js';

export const TODAY = '2027-01-06';
export const PROFILE = { status: 'patent', citizenship: 'TJK', region: '77', entryDate: '2027-01-03' };

/** An invented worker whose papers hold all that the three forms take from papers. */
export const PAPERS = {
  passport: {
    kind: 'passport',
    citizenship: 'TJK',
    number: '400000123',
    surname: 'JURAEV',
    givenNames: 'FARID',
    surnameCyrillic: 'ҶӮРАЕВ',
    givenNamesCyrillic: 'ФАРИД',
    birthDate: '1990-03-15',
    birthPlace: 'Худжанд',
    sex: 'M',
    authority: 'МВД Республики Таджикистан',
    issueDate: '2022-01-02',
    expiryDate: '2032-01-01',
  },
  migrationCard: {
    series: '4627',
    number: '0012345',
    entryDate: '2027-01-03',
    stayUntil: '2027-04-02',
    purpose: 'work',
  },
  registration: { address: 'Москва, ул. Примерная, д. 1', issueDate: '2027-01-05', expiryDate: '2027-04-02' },
  examCertificate: { number: '000123456', issueDate: '2027-01-05' },
  contract: {
    employerName: 'ООО «Пример»',
    employerInn: '7700000425',
    employerAddress: 'Москва, Образцовый пер., д. 2',
    employerPhone: '+74950000000',
    trade: 'Плиточник',
    startDate: '2027-01-05',
    expiryDate: '2027-12-31',
  },
};

export const DRAFTS = {
  shared: {
    phone: '+79000000001',
    birthCountry: 'TJK',
    homeAddress: 'Таджикистан, Худжанд, ул. Намуна, д. 3',
  },
  arrival: { placeKind: 'home' },
  patent: {
    office: 'ГУ МВД России по г. Москве',
    filedThrough: 'centre',
    purposeChanged: 'no',
    employerKind: 'company',
    forAnotherRegion: 'no',
  },
};

/** Records as they are synced. A paper or a draft that is null is left out. */
export function recordsOf({ papers, drafts } = {}) {
  const present = (all) => Object.entries(all).filter(([, values]) => values);
  return [
    ...present({ ...PAPERS, ...papers }).map(([type, values]) => ({
      kind: 'document',
      id: `${type}-1`,
      body: documentFromValues(type, values),
    })),
    ...present({ ...DRAFTS, ...drafts }).map(([template, values]) => ({
      kind: 'formDraft',
      id: template,
      body: { template, values },
    })),
  ];
}

/** The second edition of a paper, as a record. */
export const renewal = (type, values) => ({
  kind: 'document',
  id: `${type}-2`,
  body: documentFromValues(type, { ...PAPERS[type], ...values }),
});

/** `records` are saved over the worker's own, in their order. */
export function factsOf({ profile, cv, records = [], ...changes } = {}) {
  const saved = [
    { kind: 'user', id: 'profile', body: { ...PROFILE, ...profile } },
    ...recordsOf(changes),
    ...records,
  ];
  const latest = [...new Map(saved.map((record) => [record.id, record])).values()];
  const list = (wanted) =>
    latest.filter(({ kind }) => kind === wanted).map(({ id, body }) => ({ id, ...body }));
  const facts = deriveSituation(factsFromRecords(list, defaultReference, TODAY));
  return withAnswers(facts, { drafts: list('formDraft'), cv: cv ? { fields: cv } : list('cv')[0] });
}
