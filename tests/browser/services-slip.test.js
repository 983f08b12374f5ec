import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { generatePaper } from '../../modules/text-reader/test-pages/papers/index.js';
import { shows, tap, visible } from './support/documents.js';
import { openSite } from './support/index.js';
import { chooseFiles } from './support/intake.js';
import { patentHolder } from './support/patentHolder.js';
import { printedPdf } from './support/pdf.js';
import { decodeQr } from './support/qrCode.js';

const INN = '500100732259';

// GOST R 56042-2014, stated apart from the code that writes it.
const REQUIRED_IN_ORDER = { Name: 160, PersonalAcc: 20, BankName: 45, BIC: 9, CorrespAcc: 20 };
const MAX_LENGTHS = {
  ...REQUIRED_IN_ORDER,
  ...{ Sum: 18, Purpose: 210, PayeeINN: 12, PayerINN: 12, DrawerStatus: 2, KPP: 9, CBC: 20, OKTMO: 11 },
  ...{ PaytReason: 2, TaxPeriod: 10, DocNo: 15, DocDate: 10 },
  ...{ LastName: Infinity, FirstName: Infinity, MiddleName: Infinity, UIN: Infinity },
};

function pairsByTheStandard({ binaryData }) {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(new Uint8Array(binaryData));
  assert.equal(text.slice(0, 7), 'ST00012');
  const pairs = text
    .slice(8)
    .split(text[7])
    .map((part) => /^(\w+)=(.+)$/.exec(part).slice(1));
  const keys = pairs.map(([key]) => key);
  assert.deepEqual(keys.slice(0, 5), Object.keys(REQUIRED_IN_ORDER));
  assert.equal(new Set(keys).size, keys.length);
  for (const [key, value] of pairs) assert.ok(value.length <= MAX_LENGTHS[key], `${key}=${value}`);
  return Object.fromEntries(pairs);
}

test('with no gateway and no rate for the year, a due payment becomes a slip, a receipt and a new day', async (t) => {
  const site = await openSite(t);
  const { profile, records } = patentHolder({ issueDate: '2026-06-12', monthsPaid: 7 });
  const newToTheApp = { holdsPermit: true, disclaimerAcceptedAt: '2027-01-09T09:00:00.000Z' };
  const worker = await site.newWorker({ profile: { ...profile, ...newToTheApp }, records });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await site.openPage({ now: '2027-01-09T12:00:00+03:00', permissions, deviceScaleFactor: 2 });
  await site.signIn(page, worker);

  await t.test(
    'offline, the slip asks once for what it lacks, and never fills in last year’s sum',
    async () => {
      await shows(page, 'next-step', 'Pay today');
      await page.context().setOffline(true);
      await tap(page, 'next-step-open', 'months-more');
      assert.equal(await page.getByTestId(/^payment-(amount|confirm|unavailable)$/).count(), 0);
      await tap(page, 'payment-slip', 'slip-save');
      await page.getByText('Type its 8 or 11 digits').waitFor();
      assert.equal(await visible(page, 'slip-monthlySum').inputValue(), '');
      await visible(page, 'slip-oktmo').fill('45 000 000');
      await visible(page, 'slip-monthlySum').fill('11 200,50');
      await visible(page, 'gap-inn-number').fill(INN);
      await tap(page, 'slip-save', 'slip-details', 'slip-copy-CBC');
      assert.equal(await page.evaluate(() => navigator.clipboard.readText()), '18210102040011000110');
      await shows(page, 'payment-rate', 'The sum that you gave for 2027');
      await page.context().setOffline(false);
    },
  );

  await t.test(
    'another library reads the same code from the PDF and the screen, and it keeps to the standard',
    async () => {
      const pdf = await printedPdf(page, 'slip', () => tap(page, 'slip-pdf'));
      assert.equal(pdf.pageCount, 1);
      assert.match(
        pdf.text,
        /после 11\.01\.2027.*22401.*УФК по Тульской области.*МИСОЛОВ.*указал плательщик/,
      );
      const { data, width, height } = await pdf.pixels(1, 150);
      const pairs = pairsByTheStandard(await decodeQr(data, { raw: { width, height, channels: 1 } }));
      assert.deepEqual(pairs, {
        ...pairs,
        ...{
          Name: 'Казначейство России (ФНС России)',
          PersonalAcc: '03100643000000018500',
          BIC: '017003983',
        },
        ...{
          CBC: '18210102040011000110',
          Sum: '2240100',
          OKTMO: '45000000',
          PayerINN: INN,
          LastName: 'МИСОЛОВ',
        },
      });
      assert.deepEqual(
        pairsByTheStandard(await decodeQr(await visible(page, 'slip-qr').screenshot())),
        pairs,
      );
    },
  );

  await t.test('the slip moves nothing, and does not pass for its own receipt', async () => {
    await tap(page, 'header-back');
    await page.reload();
    await shows(page, 'payment-paid-through', '11 January 2027');
    await tap(page, 'receipt-request-add');
    const buffer = readFileSync(new URL('../../screenshots/slip.pdf', import.meta.url));
    await chooseFiles(page, 'receipt-files', [{ name: 'slip.pdf', mimeType: 'application/pdf', buffer }]);
    await visible(page, 'receipt-isSlip').waitFor({ timeout: 180_000 });
    await tap(page, 'elsewhere-save', 'confirm-no', 'receipt-drop');
  });

  await t.test('the receipt gives the new day, and can be saved, shared and removed', async () => {
    const payment = { paidOn: '2027-01-09', amountMinor: 2_240_100 };
    await chooseFiles(page, 'receipt-files', [
      await generatePaper({ seed: 1, layout: 'receiptPdf', worker: { inn: INN }, payment }),
    ]);
    await visible(page, 'receipt-drop').waitFor();
    await page.getByTestId('intake-progress').waitFor({ state: 'detached', timeout: 180_000 });
    await tap(page, 'months-more', 'elsewhere-save');
    await page.getByText(/The receipt shows 11\s200,50\s₽ less/).waitFor();
    await tap(page, 'confirm-no', 'months-fewer', 'elsewhere-save');
    await shows(page, 'payment-paid-through', '11 March 2027');
    assert.equal(await page.getByTestId('receipt-request').count(), 0);

    await page.goto(`${site.url}/share`);
    await tap(page, 'share-receipts', 'share-create');
    const link = await visible(page, 'share-url').textContent();
    assert.match(await (await fetch(link)).text(), /оплате патента от 09\.01\.2027[^]*<img/);

    await page.goto(`${site.url}/payment`);
    await tap(page, 'payment-row-entered');
    const pdf = await printedPdf(page, 'receipt', () => tap(page, 'receipt-pdf'));
    assert.deepEqual([pdf.pageCount, pdf.imageCount], [1, 1]);
    await tap(page, 'receipt-remove', 'confirm-yes');
    await page.getByTestId('payment-receipt').waitFor({ state: 'detached' });
    await shows(page, 'payment-now-through', '11 March 2027');
  });
});
