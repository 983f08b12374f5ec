import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupSheets } from '../grouping.js';
import { moneyText, readMoney } from '../money.js';
import { suggestedRows } from '../suggestedRows.js';
import { answered, openVault, PATENT, receipt, sheet } from './pile.js';

const front = (number = PATENT.number) =>
  sheet('patent', { series: '77', number, region: '77' }, { side: 'front' });
const back = (issueDate = PATENT.issueDate) => sheet('patent', { issueDate }, { side: 'back' });
const inFile = (...sheets) => sheets.map((each) => ({ ...each, fileId: sheets[0].fileId }));
const placesOf = (sheets) =>
  groupSheets(sheets).map((group) => group.sheets.map((each) => sheets.indexOf(each)));
const statesOf = (rows) => Object.fromEntries(rows.map(({ field, state }) => [field.name, state]));

test('fronts pair with their backs in any order, and two patents stay apart', () => {
  assert.deepEqual(placesOf([back(), sheet('insurance'), front()]), [[2, 0], [1]]);
  assert.deepEqual(placesOf([front(), back(), front('2500000002'), back('2025-06-15')]), [
    [0, 1],
    [2, 3],
  ]);
  assert.deepEqual(placesOf([front(), front('2500000002'), back(), back('2025-06-15')]), [
    [0, 2],
    [1, 3],
  ]);
});

test('a file’s pages are one paper until another clearly begins', () => {
  assert.deepEqual(placesOf(inFile(sheet('contract'), sheet(null), sheet('inn'), front())), [[0, 1, 2], [3]]);
  assert.deepEqual(placesOf(inFile(receipt('2026-07-10'), sheet('receipt'), receipt('2026-08-10'))), [
    [0, 1],
    [2],
  ]);
});

test('certificates and unknown pictures stay apart, unless the worker joins them', () => {
  const [first, second] = [sheet('medicalCertificate'), sheet('medicalCertificate')];
  assert.deepEqual(placesOf([first, second, sheet(null)]), [[0], [1], [2]]);
  assert.deepEqual(placesOf([sheet(null, {}, { pageOf: first.id }), first]), [[1, 0]]);
  assert.deepEqual(placesOf([front(), { ...back(), isApart: true }]), [[0], [1]]);
});

test('what was read is to be compared, an impossible value is not suggested, and the profile only offers', () => {
  const read = sheet('patent', { number: PATENT.number, issueDate: '2031-01-01' });
  const [{ rows }] = openVault().review([read]).papers;
  assert.deepEqual(statesOf(rows), {
    series: 'unread',
    number: 'compare',
    region: 'unread',
    issueDate: 'unread',
    monthsPaid: 'unread',
  });
  assert.equal(rows[2].offer, '77');
});

test('a malformed value blocks, and an empty one does not', () => {
  const vault = openVault();
  const sheets = answered([back()], { typed: { issueDate: '31.02.2026' } });
  assert.equal(vault.review(sheets).obstacleId, sheets[0].id);
  vault.confirm(answered(sheets, { typed: { issueDate: '\u200e01.03.2026' } }));
  assert.equal(vault.list('document')[0].issueDate, '2026-03-01');
});

test('the term that the office granted leads over the one that was asked for', () => {
  const side = (name, expiryDate) => sheet('registration', { expiryDate }, { side: name });
  const { papers } = openVault().review([side('front', '2027-03-01'), side('back', '2027-01-14')]);
  assert.deepEqual(
    papers.map(({ document }) => document.expiryDate),
    ['2027-01-14'],
  );
});

test('a saved paper gains its pages and what it lacked, once, and keeps what was typed', () => {
  const vault = openVault({ patent: { series: '50', number: PATENT.number, monthsPaid: 3 } });
  const sheets = [front(), back()];
  assert.equal(vault.review(sheets).papers[0].rows[0].offer, '77');
  vault.confirm(sheets);
  vault.confirm(sheets);
  const [patent, ...others] = vault.list('document');
  assert.deepEqual(
    [patent.issueDate, patent.fields.series, patent.fields.monthsPaid],
    [PATENT.issueDate, '50', 3],
  );
  assert.deepEqual([others.length, vault.list('page').length], [0, 2]);
});

test('last year’s patent is filed without displacing this year’s', () => {
  const vault = openVault({ patent: { ...PATENT, monthsPaid: 7 } });
  vault.confirm([front('2500000002'), back('2025-06-15')]);
  assert.deepEqual(
    [vault.list('document').length, vault.situation().inUse.patent.document.id],
    [2, 'patent-1'],
  );
});

test('a paper that differs from the saved one in a single value is asked about', () => {
  const vault = openVault({ registration: { address: 'Москва', expiryDate: '2026-12-14' } });
  const sheets = [sheet('registration', { expiryDate: '2027-03-14' })];
  assert.equal(vault.review(sheets).obstacleId, sheets[0].id);
  vault.confirm(answered(sheets, { isSame: false }));
  assert.deepEqual(
    vault.list('document').map(({ expiryDate }) => expiryDate),
    ['2026-12-14', '2027-03-14'],
  );
});

test('an unknown picture is kept, while a passport and what is still being read stay behind', () => {
  const vault = openVault();
  const unknown = sheet(null);
  const unread = { ...sheet(null), reading: undefined, step: 'read' };
  assert.deepEqual(vault.confirm([unknown, sheet('passport'), unread]), [unknown.id]);
  assert.deepEqual([vault.list('document')[0].type, vault.list('page').length], ['other', 1]);
});

test('a slip gives its details to the payment screen, and pays for nothing', () => {
  const vault = openVault({ patent: { ...PATENT, monthsPaid: 7 } });
  const code = { bic: '017003983', purpose: 'Патент' };
  vault.confirm([sheet('paymentSlip', { oktmo: '45000000', amountMinor: 1_000_000 }, { reading: { code } })]);
  const [{ oktmo, amountMinor, payee }] = vault.list('paymentSlip');
  assert.deepEqual(
    [oktmo, amountMinor, payee, vault.monthsPaid()],
    ['45000000', 1_000_000, { BIC: '017003983' }, 7],
  );
});

test('an editor is offered only what its form lacks or has otherwise', () => {
  const inForm = {
    series: '77',
    number: '26 0000 0009',
    region: '',
    issueDate: '15.06.2026',
    monthsPaid: '',
  };
  const rows = suggestedRows('patent', [front(), back(), receipt('2026-07-10')], {
    inForm,
    today: '2026-12-10',
  });
  assert.deepEqual(statesOf(rows), { number: 'kept', region: 'compare', monthsPaid: 'unread' });
});

test('a new paper’s reading leads over what its form took from the profile', () => {
  const guessed = { entryDate: '2026-05-20' };
  const card = sheet('migrationCard', { entryDate: '2026-04-15' });
  const rows = suggestedRows('migrationCard', [card], { inForm: guessed, guessed, today: '2026-12-10' });
  assert.equal(rows.find(({ source }) => source).value, '2026-04-15');
});

test('sums are read as people write them', () => {
  for (const text of ['10000', '10 000 ₽', '10.000', '10,000.00', '10000-00 руб.', '१००००', '10\u00a0000,0'])
    assert.equal(readMoney(text), 1_000_000, text);
  for (const text of ['', '0', '-5', 'ten', '1,2,3', '1e9', '9'.repeat(20)])
    assert.equal(readMoney(text), null, text);
  assert.equal(readMoney(moneyText(890_050)), 890_050);
});
