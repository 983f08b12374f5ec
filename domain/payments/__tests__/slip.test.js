import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gapEdits, readGaps } from '../../documents/gaps.js';
import { factsFromRecords } from '../../facts.js';
import { defaultReference } from '../../reference/index.js';
import { deriveSituation, situationAfter } from '../../situation/index.js';
import { entryEdits, manualPaymentBody } from '../elsewhere.js';
import { slipPrintout } from '../printouts.js';
import { compareWithSlip, noteOfSlip, payerGaps, slipAwaitingReceipt, slipCode, slipFor } from '../slip.js';
import { oktmoOnPapers, readOktmo, readOwnRate, scannedForPatent } from '../slipDetails.js';
import { isOtherPayee } from '../treasury.js';

const INN = '500100732259';
const PATENT = {
  id: 'patent-1',
  type: 'patent',
  issueDate: '2026-11-15',
  fields: { series: '02', number: '2600000001', region: '02', monthsPaid: 2 },
};
const DETAILS = { oktmo: '80701000' };

function situationOn(
  today,
  {
    names = { surnameCyrillic: 'ОБРАЗЦОВ', givenNamesCyrillic: 'ТЕСТ' },
    inn = INN,
    reference = defaultReference,
  } = {},
) {
  const records = {
    user: [{ id: 'profile', status: 'patent', citizenship: 'UZB', region: '02', entryDate: '2026-11-01' }],
    document: [
      PATENT,
      { id: 'passport-1', type: 'passport', fields: names },
      ...(inn ? [{ id: 'tax', type: 'inn', fields: { number: inn } }] : []),
    ],
  };
  return deriveSituation(factsFromRecords((kind) => records[kind] ?? [], reference, today));
}

const payment = (values) =>
  manualPaymentBody(PATENT, { paidOn: '2026-12-20', months: 1, amongTypedMonths: false, ...values });
const afterPaying = (situation, values) =>
  situationAfter(situation, [{ kind: 'manualPayment', id: 'paid', body: payment(values) }]);

test('the code for a month in Ufa has the Treasury’s details, the rate and the payer', () => {
  assert.deepEqual(slipCode(slipFor(1, situationOn('2026-12-20'), DETAILS)).split('|'), [
    'ST00012',
    'Name=Казначейство России (ФНС России)',
    'PersonalAcc=03100643000000018500',
    'BankName=ОКЦ № 7 ГУ Банка России по ЦФО',
    'BIC=017003983',
    'CorrespAcc=40102810445370000059',
    'Sum=850000',
    'Purpose=НДФЛ в виде фиксированного авансового платежа',
    'PayeeINN=7727406020',
    'KPP=770701001',
    `PayerINN=${INN}`,
    'DrawerStatus=13',
    'CBC=18210102040011000110',
    'OKTMO=80701000',
    ...['PaytReason=0', 'TaxPeriod=0', 'DocNo=0', 'DocDate=0', 'UIN=0'],
    'LastName=ОБРАЗЦОВ',
    'FirstName=ТЕСТ',
  ]);
});

test('a name stays text in the code and in the PDF', async () => {
  const names = { surnameCyrillic: '<b>А|PersonalAcc=1' };
  const slip = slipFor(1, situationOn('2026-12-20', { names }), DETAILS);
  assert.equal(slipCode(slip).split('|').at(-1), 'LastName=<b>А PersonalAcc=1');
  assert.match(String((await slipPrintout(slip)).body), /&lt;b&gt;А/);
});

test('a slip is for this year’s rate: the table’s, or else the one that the worker gave this year', () => {
  const own = (year) => ({ ...DETAILS, ownRate: { year, monthlyKopecks: 900_000 } });
  const january = situationOn('2027-01-09');
  assert.equal(slipFor(1, january, DETAILS), null);
  assert.equal(slipFor(1, january, own(2026)), null);
  const { amountMinor, rate, coversUntil, lastDay } = slipFor(2, january, own(2027));
  assert.deepEqual(
    [amountMinor, rate.isOwn, coversUntil, lastDay],
    [1_800_000, true, '2027-03-14', '2027-01-14'],
  );

  const december = slipFor(1, situationOn('2026-12-20'), own(2026));
  assert.deepEqual([december.amountMinor, december.lastDay], [850_000, '2026-12-31']);
});

test('a slip is for whole months, and never runs past the twelfth', () => {
  const monthsFor = (wanted) => slipFor(wanted, situationOn('2026-12-20'), DETAILS).months;
  assert.deepEqual([NaN, -3, 2.5, 99].map(monthsFor), [1, 1, 2, 10]);
});

test('the operator’s new details apply from their day', () => {
  const [present] = defaultReference.treasury;
  const next = { ...present, from: '2026-12-21', details: { ...present.details, KPP: '770000001' } };
  const reference = { ...defaultReference, treasury: [present, next] };
  const kppOn = (day) => slipFor(1, situationOn(day, { reference }), DETAILS).details.KPP;
  assert.deepEqual(['2026-12-20', '2026-12-21'].map(kppOn), ['770701001', '770000001']);
});

test('a missing name and INN are asked for, checked, and kept in the vault', () => {
  const situation = situationOn('2026-12-20', { names: { surname: 'OBRAZTSOV' }, inn: null });
  assert.equal(slipFor(1, situation, DETAILS), null);
  const read = (typed) => readGaps(payerGaps(situation), typed, situation);
  assert.deepEqual(
    read({ 'inn-number': '500100732250' }).map(({ problem }) => problem),
    ['required', null, null, 'innChecksum'],
  );

  const readings = read({ 'passport-surnameCyrillic': 'образцов', 'inn-number': `ИНН ${INN}` });
  const filled = situationAfter(situation, gapEdits(readings, situation, { now: 'now', newId: () => 'new' }));
  const { LastName, PayerINN } = slipFor(1, filled, DETAILS).details;
  assert.deepEqual(
    [LastName, PayerINN, filled.inUse.passport.document.fields.surname],
    ['ОБРАЗЦОВ', INN, 'OBRAZTSOV'],
  );
});

test('a typed OKTMO and sum are read leniently, and odd ones are named', () => {
  assert.deepEqual(readOktmo('ОКТМО 80 701 ०००'), { value: '80701000', problem: null });
  for (const text of ['', '8070100', '807010001', '00000000', '80701000|Sum=1'])
    assert.equal(readOktmo(text).problem, 'oktmo');

  function verdict(text) {
    const { problem, warning, value } = readOwnRate(text, situationOn('2027-01-09'));
    return problem ?? warning ?? value.monthlyKopecks;
  }
  assert.deepEqual(['9 100,50 ₽', '8500', '27000', '900', 'много'].map(verdict), [
    910_050,
    'notRaised',
    'severalMonths',
    'monthlySum',
    'monthlySum',
  ]);
});

test('the OKTMO is suggested from this patent’s slip or receipt, and not from an earlier patent’s', () => {
  const situation = situationOn('2026-12-20');
  assert.equal(oktmoOnPapers(null, afterPaying(situation, { oktmo: '80701000' })), '80701000');
  const suggested = (scannedOn) =>
    oktmoOnPapers(scannedForPatent({ oktmo: '45000000', scannedOn }, situation), situation);
  assert.deepEqual(['2026-11-10', '2026-01-10'].map(suggested), ['45000000', undefined]);
});

test('a scanned payee is compared by its name and numbers, whatever its spacing', () => {
  const differs = (payee) => isOtherPayee(payee, situationOn('2026-12-20'));
  assert.equal(differs({ Name: 'КАЗНАЧЕЙСТВО РОССИИ(ФНС России)', BankName: 'Отделение Тула' }), false);
  assert.equal(differs(undefined), false);
  assert.equal(differs({ Name: 'ООО «Патент-Сервис»' }), true);
  assert.equal(differs({ PersonalAcc: '03100643000000018501' }), true);
});

test('a slip awaits its receipt, even past a lapse, until a payment follows', () => {
  const situation = situationOn('2026-12-20');
  const details = { lastSlip: noteOfSlip(slipFor(2, situation, DETAILS), situation) };
  assert.equal(slipAwaitingReceipt(situationOn('2027-02-01'), details).months, 2);
  assert.equal(slipAwaitingReceipt(afterPaying(situation), details), null);
  assert.equal(slipAwaitingReceipt({ patent: null }, null), null);
});

test('a slip shown again keeps its day, and another slip gets its own', () => {
  const noteOn = (day, months, lastSlip) =>
    noteOfSlip(slipFor(months, situationOn(day), DETAILS), situationOn(day), { lastSlip });
  const first = noteOn('2026-12-20', 2);
  assert.deepEqual(
    [2, 1].map((months) => noteOn('2026-12-22', months, first).madeOn),
    ['2026-12-20', '2026-12-22'],
  );
});

test('a receipt bears a slip out only with the whole sum, a day since the slip and no warning', () => {
  const note = { months: 2, amountMinor: 1_700_000, madeOn: '2026-12-20' };
  function compare({ paidOn = '2026-12-21', amountMinor = 1_700_000, warnings = [], months = 2 }) {
    const { isBorneOut, shortBy } = compareWithSlip(
      { payment: { paidOn, amountMinor }, warnings },
      { paidOn, months },
      note,
    );
    return [isBorneOut, shortBy];
  }
  assert.deepEqual(compare({}), [true, 0]);
  assert.deepEqual(compare({ amountMinor: 850_000 }), [false, 850_000]);
  assert.deepEqual(compare({ amountMinor: 850_000, months: 1 }), [true, 0]);
  assert.deepEqual(compare({ paidOn: '2026-11-21' }), [false, 0]);
  assert.deepEqual(compare({ warnings: ['otherKbk'] }), [false, 0]);
  assert.equal(compareWithSlip(null, { paidOn: '2026-12-21', months: 2 }, note).isBorneOut, false);
});

test('a correction keeps what another phone changed while its form was open, under a new day too', () => {
  const opened = { id: 'first', ...payment() };
  const versions = { opened, newest: { ...opened, months: 3 } };
  assert.equal(entryEdits({ id: 'first', body: payment() }, versions)[0].base, opened);
  const [moved, removed] = entryEdits({ id: 'second', body: payment({ paidOn: '2026-12-19' }) }, versions);
  assert.deepEqual(moved.body, payment({ paidOn: '2026-12-19', months: 3 }));
  assert.deepEqual(removed, { kind: 'manualPayment', id: 'first', body: null });
});
