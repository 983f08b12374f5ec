import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMonths } from '../../domain/calendar/index.js';
import { knownRate } from '../../domain/payments/offer.js';
import { defaultReference } from '../../domain/reference/index.js';
import { shows, visible } from './support/documents.js';
import { openSite } from './support/index.js';
import { inWords, openFromMore, patentHolder, TODAY } from './support/patentHolder.js';

const RECEIPT_PHOTO = new URL('./fixtures/passport-page.jpg', import.meta.url).pathname;

async function payOnStandIn(page, button = 'payment-confirm') {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), visible(page, button).click()]);
  await tab.getByRole('button', { name: 'Pay' }).click();
  await tab.getByText('Go back to the app').waitFor();
  await tab.close();
}

async function chooseAnswer(page, answer) {
  await visible(page, `stand-in-payment-${answer}`).click();
  await visible(page, `stand-in-payment-${answer}`)
    .and(page.getByRole('radio', { checked: true }))
    .waitFor();
}

test('acceptance 6 and 7: paying in the demo', async (t) => {
  const site = await openSite(t, { demo: true });
  const holder = patentHolder();
  const through = (months) => inWords(addDays(addMonths(holder.issueDate, months), -1));
  const worker = await site.newWorker(holder);
  const page = await site.openPage();
  await site.signIn(page, worker);
  await page.getByTestId('quick-pay').click();
  await page.getByText('paid to the state budget').waitFor();

  await t.test('acceptance 7: a failed payment has no receipt, and can be tried again', async () => {
    await chooseAnswer(page, 'failed');
    await payOnStandIn(page);
    await visible(page, 'payment-failed').waitFor();
    assert.equal(await visible(page, 'payment-receipt').count(), 0);
    await shows(page, 'payment-back', 'Try again');
    await visible(page, 'payment-back').click();
    await shows(page, 'payment-paid-through', through(2));
  });

  await t.test(
    'acceptance 6: two months cost twice the rate, give a receipt and extend by two months',
    async () => {
      await chooseAnswer(page, 'paid');
      await visible(page, 'months-more').click();
      const { monthlyKopecks } = knownRate(defaultReference, '77', TODAY);
      assert.equal(
        (await visible(page, 'payment-amount').innerText()).replace(/\D/g, ''),
        String((2 * monthlyKopecks) / 100),
      );
      await payOnStandIn(page);
      await visible(page, 'payment-paid').waitFor();
      await visible(page, 'payment-receipt').locator('img').waitFor();
      await visible(page, 'payment-back').click();
      await shows(page, 'payment-paid-through', through(4));
      await shows(page, 'payment-row-paid', 'Receipt');
    },
  );

  await t.test(
    'with pop-ups blocked and a silent gateway, a late answer arrives after a restart',
    async () => {
      await chooseAnswer(page, 'timeout');
      await page.evaluate(() => (globalThis.open = () => null));
      await visible(page, 'payment-confirm').click();
      await visible(page, 'payment-pending').waitFor();
      await page.reload();
      await payOnStandIn(page, 'payment-open-page');

      const second = await openFromMore(site, worker, 'Payment');
      await visible(second, 'payment-unsettled').waitFor();
      await shows(second, 'payment-paid-through', through(4));
      assert.equal(await visible(second, 'payment-confirm').count(), 0);
      await second.close();

      await visible(page, 'stand-in-payment-paid').click();
      await shows(page, 'payment-now-through', through(5));
    },
  );
});

test('with no gateway, a payment made elsewhere is recorded offline, and corrected', async (t) => {
  const site = await openSite(t);
  const worker = await site.newWorker(patentHolder({ issueDate: '2027-01-31', monthsPaid: 1 }));
  const page = await openFromMore(site, worker, 'Payment', { now: '2027-02-20T12:00:00+03:00' });
  await visible(page, 'payment-slip').waitFor();
  assert.equal(await visible(page, 'payment-confirm').count(), 0);
  await shows(page, 'payment-paid-through', '27 February 2027');

  await page.context().setOffline(true);
  await visible(page, 'payment-elsewhere').click();
  await visible(page, 'elsewhere-save').click();
  await page.getByText('An answer is needed here.').waitFor();
  await visible(page, 'elsewhere-typed-false').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    visible(page, 'receipt-gallery').click(),
  ]);
  await chooser.setFiles(RECEIPT_PHOTO);
  await visible(page, 'payment-receipt').locator('img').waitFor();
  await visible(page, 'elsewhere-save').click();
  await shows(page, 'payment-paid-through', '30 March 2027');
  await shows(page, 'payment-row-entered', 'Entered by you');

  await page.context().setOffline(false);
  await visible(page, 'payment-row-entered').click();
  await visible(page, 'payment-correct').click();
  await visible(page, 'elsewhere-paidOn').fill('29.01.2027');
  await visible(page, 'elsewhere-typed-true').click();
  await visible(page, 'elsewhere-save').click();
  await shows(page, 'payment-paid-through', '27 February 2027');
  await shows(page, 'payment-row-entered', '29 January 2027 · Receipt');
  assert.equal(await visible(page, 'payment-row-entered').count(), 1);
});
