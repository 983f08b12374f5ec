import assert from 'node:assert/strict';
import { test } from 'node:test';
import { documentFromValues, paperSummary } from '../../documents/index.js';
import { situationWith } from '../../path/__tests__/workers.js';
import { confident, HOLDER, misread, parse, printZone, TODAY } from '../../passport/__tests__/zones.js';
import { situationAfter } from '../../situation/index.js';
import { filingEdits, refusalOf, reviewScan, stripOf, worstFirst } from '../index.js';

const ZONE = printZone('TD3');
const { documentNumber, personalNumber: _, ...rest } = HOLDER;
const STORED = { ...rest, number: documentNumber, kind: 'passport' };

function factsWith(stored, profile = { status: 'patent', citizenship: 'UZB' }) {
  const documents = stored ? [{ id: 'passport-1', ...documentFromValues('passport', stored) }] : [];
  return { ...situationWith({ profile, documents, today: TODAY }), pages: [], freshId: 'fresh' };
}

const review = (lines, answers = {}, facts = factsWith()) => reviewScan(parse(lines), answers, facts);
const rowOf = ({ zone, printed }, name) => [...zone, ...printed].find((row) => row.name === name);
const blockedBy = ({ zone, printed }) =>
  [...zone, ...printed].flatMap(({ name, blocks }) => (blocks ? name : []));

function suggesting(values) {
  const parsed = parse(ZONE);
  const suggestions = Object.entries(values).map(([name, value]) => [name, { value, state: 'compare' }]);
  return { ...parsed, fields: { ...parsed.fields, ...Object.fromEntries(suggestions) } };
}

test('a clean zone gives a complete passport with nothing in the way', () => {
  const { document, cautions, needsAnswer, ...rows } = review(ZONE);
  assert.deepEqual(document, { id: 'passport-1', ...documentFromValues('passport', STORED) });
  assert.equal(paperSummary(document, factsWith()).status, 'complete');
  assert.deepEqual([blockedBy(rows), cautions, needsAnswer], [[], [], false]);
});

test('a holder with one name gets a complete passport', () => {
  const lines = [
    'P<IND<<TESTRAJ<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<',
    'Z0000017<3IND9003152M3303148<<<<<<<<<<<<<<<6',
  ];
  const facts = factsWith(null, { status: 'visa', citizenship: 'IND' });
  const { document, missing } = review(lines, {}, facts);
  assert.deepEqual(
    [document.fields.surname, document.fields.givenNames, missing],
    [undefined, 'TESTRAJ', []],
  );
  assert.equal(paperSummary(document, facts).status, 'complete');
});

test('a red number blocks until it is corrected or accepted, and its repair is only offered', () => {
  const lines = misread(ZONE, 1, 2, 'O');
  const { value, state, marked, offer } = rowOf(review(lines), 'number');
  assert.deepEqual([value, state, marked, offer], ['FAO012345', 'failed', [2], 'FA0012345']);
  assert.deepEqual(blockedBy(review(lines)), ['number']);
  assert.deepEqual(blockedBy(review(lines, { typed: { number: 'fao 012345' } })), ['number']);

  const corrected = review(lines, { typed: { number: 'fa 0012345' } });
  assert.deepEqual([blockedBy(corrected), corrected.document.fields.number], [[], 'FA0012345']);
  assert.equal(rowOf(corrected, 'number').state, 'repaired');
  const accepted = review(lines, { accepted: { number: true } });
  assert.deepEqual([blockedBy(accepted), accepted.document.fields.number], [[], 'FAO012345']);
});

test('an impossible birth date is red and empty, comes first, and may be left for later', () => {
  const lines = printZone('TD3', { birthDate: '1988-13-41' });
  assert.equal(worstFirst(review(lines).zone, parse(lines))[0].name, 'birthDate');
  assert.deepEqual(blockedBy(review(lines)), ['birthDate']);
  assert.equal(
    rowOf(review(lines, { typed: { birthDate: '31.02.1988' } }), 'birthDate').error,
    'impossibleDate',
  );

  const { document, ...rows } = review(lines, { accepted: { birthDate: true } });
  assert.deepEqual([blockedBy(rows), document.fields.number], [[], 'FA0012345']);
  assert.equal(paperSummary(document, factsWith()).status, 'partial');
});

test('an ID card is saved as one, and counts only for an EAEU worker', () => {
  const lines = [
    'IDKGZID00004564<<<<<<<<<<<<<<<',
    '9907043M3107036KGZ<<<<<<<<<<<8',
    'ULGUEV<<AIBEK<<<<<<<<<<<<<<<<<',
  ];
  const asWorker = (status) => review(lines, {}, factsWith(null, { status, citizenship: 'KGZ' }));
  const { document, cautions } = asWorker('eaeu');
  assert.deepEqual([document.fields.kind, document.fields.number, cautions], ['idCard', 'ID0000456', []]);
  assert.deepEqual(asWorker('patent').cautions, ['needsPassport']);
});

test('an expired passport, another citizenship and a foreign card are pointed out and do not block', () => {
  const expired = review(printZone('TD3', { expiryDate: '2027-01-05', citizenship: 'KGZ' }));
  assert.deepEqual([expired.cautions, blockedBy(expired)], [['expired', 'otherCitizenship'], []]);
  assert.deepEqual(review(printZone('TD3', { expiryDate: TODAY })).cautions, []);
  assert.ok(review(printZone('TD1', { issuer: 'POL' })).cautions.includes('foreignCard'));
});

test('a visa, another document and a photo with no zone are refused by name', () => {
  assert.equal(refusalOf(parse(printZone('MRV-A')), null), 'visa');
  assert.equal(refusalOf(parse(printZone('TD3', { code: 'D' })), null), 'otherDocument');
  assert.equal(refusalOf(null, null), 'noZone');
  assert.equal(refusalOf(null, 'glare'), 'glare');
  assert.equal(refusalOf(parse(ZONE), 'blurred'), null);
});

test('a suggestion fills a gap, and is only offered where the worker has typed, now or before', () => {
  const parsed = suggesting({
    issueDate: '2024-05-20',
    birthPlace: 'ANDIJAN',
    authority: 'MIA 1',
    patronymic: 'ALI',
  });
  const answers = {
    typed: { birthPlace: '' },
    drafts: { 'passport-1': { authority: ' ОВД  1 ', number: 'AB1' } },
  };
  const result = reviewScan(parsed, answers, factsWith({ ...STORED, patronymic: 'VALI' }));
  assert.deepEqual(
    result.printed.map(({ value, state, offer }) => [value, state, offer]),
    [
      ['2024-05-20', 'compare', null],
      ['', 'emptied', 'ANDIJAN'],
      ['ОВД 1', 'kept', 'MIA 1'],
      ['VALI', 'kept', 'ALI'],
    ],
  );
  assert.equal(result.document.fields.number, 'FA0012345');
});

test('a number that the print contradicts keeps the value of the zone, and offers the printed one', () => {
  const parsed = parse(ZONE);
  Object.assign(parsed.fields.documentNumber, { state: 'compare', printed: { value: 'FA0012346' } });
  const { value, state, offer } = rowOf(reviewScan(parsed, {}, factsWith()), 'number');
  assert.deepEqual([value, state, offer], ['FA0012345', 'compare', 'FA0012346']);
});

test('a suggested issue date that could not be saved is dropped', () => {
  for (const issueDate of ['2035-01-01', '1980-01-01']) {
    const { document, ...rows } = reviewScan(suggesting({ issueDate }), {}, factsWith());
    assert.deepEqual([document.issueDate, blockedBy(rows)], [null, []]);
  }
});

test('a rescan of the same passport asks nothing and keeps the fuller spelling of a name', () => {
  const stored = {
    ...STORED,
    surname: 'GʻULOM-ZODA',
    givenNames: 'BOTIR',
    patronymic: 'ALI',
    authority: 'MIA 1',
  };
  const result = review(printZone('TD3', { surname: 'GULOM ZODA' }), {}, factsWith(stored));
  assert.deepEqual([result.filing.differences, result.needsAnswer], [[], false]);
  assert.deepEqual(result.document, factsWith(stored).documents[0]);
});

test('a rescan that differs must be answered: a new passport is a new record, the same one is corrected', () => {
  const stored = { ...STORED, number: 'AA7654321', issueDate: '2017-01-01', surnameCyrillic: 'НАМУНАЕВ' };
  const answering = (answer, lines = ZONE) => review(lines, { answer }, factsWith(stored));
  const { filing, needsAnswer } = answering(null);
  assert.deepEqual(
    filing.differences.map(({ name, before, after }) => [name, before, after]),
    [['number', 'AA7654321', 'FA0012345']],
  );
  assert.ok(needsAnswer);

  const outline = ({ document: { id, issueDate, fields } }) => [id, issueDate, fields.surnameCyrillic];
  assert.deepEqual(outline(answering('same')), ['passport-1', '2017-01-01', 'НАМУНАЕВ']);
  assert.deepEqual(outline(answering('new')), ['passport-2', null, 'НАМУНАЕВ']);
  const renamed = printZone('TD3', { surname: 'BOSHQAEV' });
  assert.deepEqual(outline(answering('new', renamed)), ['passport-2', null, undefined]);
});

/** Each paper after a scan is confirmed, as `id number`, the passport in use first. */
function filed(lines, answers, vault) {
  const result = review(lines, answers, vault);
  assert.equal(result.needsAnswer, false);
  const { papers } = situationAfter(vault, filingEdits(result, vault));
  return papers.map(({ document }) => `${document.id} ${document.fields.number}`);
}

const OLDER = printZone('TD3', { documentNumber: 'AA1112223', expiryDate: '2027-04-09' });
const pageOf = (documentId) => ({ id: 'page', documentId, order: 0 });

test('an earlier passport is filed as history without a question, even while it is still valid', () => {
  assert.deepEqual(filed(OLDER, {}, factsWith(STORED)), ['passport-1 FA0012345', 'passport-2 AA1112223']);
});

test('an earlier passport raises no alarm for having expired', () => {
  const lines = printZone('TD3', { documentNumber: 'AA1112223', expiryDate: '2026-02-09' });
  assert.deepEqual(review(lines, {}, factsWith(STORED)).cautions, []);
});

test('a second scan of an earlier passport goes to its own record', () => {
  const vault = factsWith(STORED);
  const withBoth = { ...vault, ...situationAfter(vault, filingEdits(review(OLDER, {}, vault), vault)) };
  assert.deepEqual(filed(OLDER, {}, withBoth), ['passport-1 FA0012345', 'passport-2 AA1112223']);
});

test('an earlier passport takes neither the pages nor the text of an unsaved renewal', () => {
  const vault = { ...factsWith(STORED), pages: [pageOf('passport-2')] };
  const result = review(OLDER, { drafts: { 'passport-2': { authority: 'MIA 2' } } }, vault);
  assert.equal(result.document.fields.authority, undefined);
  assert.deepEqual(filingEdits(result, vault)[0], {
    kind: 'page',
    id: 'page',
    changes: { documentId: 'passport-3' },
  });
});

test('an ID card is kept beside a valid passport, which stays in use for every status', () => {
  const card = printZone('TD1', { documentNumber: 'AD9876543', expiryDate: '2036-01-01' });
  for (const status of ['patent', 'eaeu']) {
    const vault = factsWith(STORED, { status, citizenship: 'UZB' });
    assert.deepEqual(filed(card, {}, vault), ['passport-1 FA0012345', 'passport-2 AD9876543']);
  }
});

test("another person's passport is asked about, and goes among the other papers", () => {
  const brother = { documentNumber: 'AA1112223', givenNames: 'ALI', birthDate: '1999-09-09' };
  for (const expiryDate of ['2028-01-01', '2036-01-01']) {
    const lines = printZone('TD3', { ...brother, expiryDate });
    assert.ok(review(lines, {}, factsWith(STORED)).needsAnswer);
    assert.deepEqual(filed(lines, { answer: 'notMine' }, factsWith(STORED)), [
      'passport-1 FA0012345',
      'fresh AA1112223',
    ]);
  }
});

test("a new passport has its own page's names, and not the old number, spelling or unsaved text", () => {
  const old = {
    ...STORED,
    number: 'AA1112223',
    expiryDate: '2027-04-09',
    personalNumber: '30103937412472',
    patronymic: 'FARRUKHOVICH',
    patronymicCyrillic: 'ФАРРУХОВИЧ',
  };
  const answers = { answer: 'new', drafts: { 'passport-1': { authority: 'MIA 1' } } };
  const parsed = suggesting({ patronymic: 'FARRUKH UGLI' });
  const expected = documentFromValues('passport', { ...STORED, patronymic: 'FARRUKH UGLI' }).fields;
  for (const stored of [old, { ...old, givenNames: 'BOTIRALI', givenNamesCyrillic: 'БОТИРАЛИ' }])
    assert.deepEqual(reviewScan(parsed, answers, factsWith(stored)).document.fields, expected);
});

test('a stray digit, space or Russian letter in a typed name is a listed difference, and the scan corrects it', () => {
  for (const givenNames of ['OTA BEK1', 'OTA BEK', 'OTABEK1', 'OTABEKЖ']) {
    const lines = printZone('TD3', { givenNames: 'OTABEK' });
    const { filing, document } = review(lines, {}, factsWith({ ...STORED, givenNames }));
    assert.deepEqual(
      filing.differences.map(({ before, after }) => [before, after]),
      [[givenNames, 'OTABEK']],
    );
    assert.deepEqual([document.id, document.fields.givenNames], ['passport-1', 'OTABEK']);
  }
});

test('a passport that is only photographed is asked about, and keeps its picture when the scan is a new one', () => {
  const vault = { ...factsWith(), pages: [pageOf('passport-1')] };
  assert.ok(review(ZONE, {}, vault).needsAnswer);
  assert.deepEqual(filed(ZONE, { answer: 'same' }, vault), ['passport-1 FA0012345']);
  assert.deepEqual(filed(ZONE, { answer: 'new' }, vault), ['passport-2 FA0012345', 'passport-1 undefined']);
});

test("a field's strip covers its characters, and marks the doubtful one", () => {
  const confidences = confident(ZONE);
  confidences[1][4] = 0.3;
  const cells = ZONE.map((line, row) =>
    [...line].map((_, column) => ({ x: 105 + column * 10, y: 500 + row * 30 })),
  );
  const { box, marks } = stripOf(parse(ZONE, { confidences }).fields.documentNumber, cells);
  assert.deepEqual(box, { x: 100, y: 519, width: 90, height: 22 });
  assert.deepEqual(marks, [{ x: 140, y: 522, width: 10, height: 16 }]);
  assert.equal(stripOf(undefined, cells), null);
});
