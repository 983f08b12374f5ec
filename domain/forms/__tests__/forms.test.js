import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyProblem } from '../../sync/records.js';
import { answerEdits, fillForm, FORM_NAMES, formPrintout } from '../index.js';
import { DRAFTS, factsOf, PAPERS } from './worker.js';

const rowsOf = (template, worker) => fillForm(template, factsOf(worker)).sections.flatMap(({ rows }) => rows);
const textOf = (template, id, worker) => rowsOf(template, worker).find((row) => row.id === id)?.text;
const gapsOf = (template, worker) =>
  fillForm(template, factsOf(worker)).gaps.flatMap(({ rows }) => rows.map(({ id }) => id));
const withPassport = (changes) => ({ papers: { passport: { ...PAPERS.passport, ...changes } } });

test('whole papers and a few answers complete all three forms', () => {
  for (const template of FORM_NAMES) assert.deepEqual(gapsOf(template), []);
  assert.equal(textOf('arrival', 'passport.birthDate'), '15.03.1990');
  assert.equal(textOf('arrival', 'passport.citizenship'), 'Таджикистан');
});

test('the employer is the host, so missing employer data is listed, until another host is named', () => {
  const papers = { contract: null };
  const shared = { ...DRAFTS.shared, trade: 'Сварщик' };
  assert.deepEqual(gapsOf('arrival', { papers, drafts: { shared } }), [
    ...['Name', 'Inn', 'Address', 'Phone'].map((part) => `contract.employer${part}`),
    'hostType',
  ]);
  const arrival = {
    ...DRAFTS.arrival,
    hostKind: 'someoneElse',
    hostType: 'individual',
    hostName: 'Иванова Анна',
  };
  assert.deepEqual(gapsOf('arrival', { papers, drafts: { shared, arrival } }), ['hostAddress']);
});

test('gaps follow each editor from its top, and the contract comes before the trade that it gives', () => {
  const { papers } = withPassport({ surnameCyrillic: null, issueDate: null });
  const gaps = gapsOf('arrival', { papers: { ...papers, contract: null } });
  assert.deepEqual(
    [gaps[0], gaps[1], gaps.at(-2)],
    ['passport.issueDate', 'passport.surnameCyrillic', 'trade'],
  );
});

test('a holder with one name is not blocked', () => {
  for (const part of ['surname', 'givenNames']) {
    const worker = withPassport({ [part]: null, [`${part}Cyrillic`]: null });
    for (const template of FORM_NAMES) assert.deepEqual(gapsOf(template, worker), []);
  }
});

test('an only name is spelt once, in whichever box the visa puts it', () => {
  const onlyName = { surname: null, givenNamesCyrillic: null };
  assert.deepEqual(gapsOf('arrival', withPassport({ ...onlyName, surnameCyrillic: 'ФАРИД' })), []);
  assert.deepEqual(gapsOf('arrival', withPassport({ ...onlyName, surnameCyrillic: null })), [
    'passport.givenNamesCyrillic',
  ]);
});

test('a landlord named in the registration stays the host of its address', () => {
  const hostedBy = (host) => ({ papers: { registration: { ...PAPERS.registration, host } } });
  assert.equal(textOf('arrival', 'hostName', hostedBy('Иванова А. А.')), 'Иванова А. А.');
  assert.equal(textOf('arrival', 'contract.employerName', hostedBy('Иванова А. А.')), undefined);
  assert.equal(textOf('arrival', 'hostKind', hostedBy('ооо "пример"')), 'Работодатель');
});

test('after a new entry, the card, registration and typed entry date of the earlier stay block a form', () => {
  const profile = { entryDate: '2027-01-06' };
  assert.deepEqual(gapsOf('arrival', { profile }), ['migrationCard.entryDate']);
  assert.deepEqual(gapsOf('patent', { profile }), ['migrationCard.entryDate', 'registration.issueDate']);
  assert.deepEqual(gapsOf('patent', { profile: { entryDate: null } }), []);
  const belarusian = {
    profile: { ...profile, status: 'eaeu', citizenship: 'BLR' },
    papers: { migrationCard: null },
    drafts: { arrival: { ...DRAFTS.arrival, entryDate: '2026-06-01', stayUntil: '2027-04-02' } },
  };
  assert.deepEqual(gapsOf('arrival', belarusian), ['entryDate']);
});

test('words that an official cannot read are pointed out, and a Latin brand in a Russian name is not', () => {
  const { papers } = withPassport({ surnameCyrillic: 'JURAEV', birthPlace: 'KHUJAND' });
  const contract = { ...PAPERS.contract, trade: 'वेल्डर', employerName: 'ООО «Example Building»' };
  const { notRussian } = fillForm('arrival', factsOf({ papers: { ...papers, contract } }));
  assert.deepEqual(
    notRussian.flatMap(({ rows }) => rows.map(({ id }) => id)),
    ['passport.birthPlace', 'passport.surnameCyrillic', 'trade'],
  );
});

test('half a phone number blocks a form, and a foreign one is no gap', () => {
  const gapsWith = (phone) => gapsOf('arrival', { drafts: { shared: { ...DRAFTS.shared, phone } } });
  assert.deepEqual([gapsWith('+7900'), gapsWith('+919800000001')], [['phone'], []]);
});

test('each Latin part of the name needs its Cyrillic spelling, which is never made up', () => {
  const worker = withPassport({ surnameCyrillic: null, patronymic: 'ALIEVICH' });
  assert.deepEqual(gapsOf('patent', worker), ['passport.surnameCyrillic', 'passport.patronymicCyrillic']);
  assert.equal(textOf('patent', 'passport.surnameCyrillic', worker), '');
});

test('a visa is asked of visa workers only, and no migration card of Belarusians', () => {
  assert.deepEqual(gapsOf('arrival', { profile: { status: 'visa' } }), [
    'visa.number',
    'visa.issueDate',
    'visa.expiryDate',
  ]);
  const belarusian = { profile: { status: 'eaeu', citizenship: 'BLR' }, papers: { migrationCard: null } };
  assert.deepEqual(gapsOf('arrival', belarusian), ['stayUntil']);
  assert.equal(textOf('arrival', 'entryDate', belarusian), '03.01.2027');
});

test('an ID card with no expiry says so', () => {
  const worker = withPassport({ kind: 'idCard', term: 'unlimited' });
  assert.deepEqual(gapsOf('arrival', worker), []);
  assert.equal(textOf('arrival', 'passport.expiryDate', worker), 'Бессрочно');
});

test('an answer given in one place fills the others', () => {
  const papers = { contract: null, registration: null };
  const worker = { papers, drafts: { arrival: { stayAddress: 'Тверь' } }, cv: { trades: 'Повар, пекарь' } };
  assert.equal(textOf('patent', 'registration.address', worker), 'Тверь');
  for (const template of FORM_NAMES) assert.equal(textOf(template, 'trade', worker), 'Повар');
});

test('a malformed or outdated answer is kept, and blocks the form', () => {
  const arrival = { hostKind: 'someoneElse', hostInn: '7700000426', stayUntil: '2027-01-05' };
  const gaps = Object.fromEntries(rowsOf('arrival', { drafts: { arrival } }).map(({ id, gap }) => [id, gap]));
  assert.deepEqual([gaps.hostInn, gaps.stayUntil], ['innChecksum', 'passed']);
  assert.deepEqual(gapsOf('workPermit', { drafts: { workPermit: { hiringPermitDate: '31.02.2027' } } }), [
    'hiringPermitDate',
  ]);
});

test('an expired paper is pointed out, unless it is the earlier patent', () => {
  const patent = {
    series: '77',
    number: '2500000001',
    blankNumber: 'ПР1234567',
    issueDate: '2025-01-10',
    monthsPaid: 1,
  };
  const { papers } = withPassport({ expiryDate: '2027-01-05' });
  const drafts = { patent: { ...DRAFTS.patent, forAnotherRegion: 'yes', patentOffice: 'УВМ' } };
  const form = fillForm('patent', factsOf({ papers: { ...papers, patent }, drafts }));
  assert.deepEqual([form.expiredPapers, form.gaps], [['passport'], []]);
});

test('each answer is saved in its one home, beside those already there', () => {
  const changes = { trade: 'Повар', stayAddress: 'Тверь', languages: 'русский', experience: [] };
  const edits = answerEdits(changes, factsOf(), '2027-01-06T09:00:00.000Z');
  assert.deepEqual(
    edits.map(({ id, body }) => [id, body.values ?? body.fields]),
    [
      ['shared', { ...DRAFTS.shared, trade: 'Повар' }],
      ['arrival', { ...DRAFTS.arrival, stayAddress: 'Тверь' }],
      ['cv', { languages: 'русский', experience: [] }],
    ],
  );
  for (const { kind, body } of edits) assert.equal(bodyProblem(kind, body), null);
  assert.equal(bodyProblem('formDraft', { template: 'patent', values: { office: {} } }).field, 'body.values');
});

test('only the work permit application, which has no blank, prints as a draft and says so', () => {
  for (const template of FORM_NAMES) {
    const page = String(formPrintout(fillForm(template, factsOf())).body);
    const saysDraft = /Подаёт работодатель[^]*Не является официальным бланком[^]*№ 533/.test(page);
    assert.equal(saysDraft, template === 'workPermit');
  }
});
