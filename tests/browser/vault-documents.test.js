import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { openSite } from './support/index.js';

const now = '2027-01-06T09:00:00Z';
const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };

const shows = (page, testId, text) => page.getByTestId(testId).filter({ hasText: text }).waitFor();

/** Runs `action`, then waits until the web store's SQLite worker has answered all it was sent. */
async function untilStored(page, action) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    let sent = 0;
    Worker.prototype.postMessage = function (...message) {
      window.storeIsIdle = false;
      const turn = ++sent;
      this.addEventListener('message', () => (window.storeIsIdle = turn === sent), { once: true });
      postMessage.apply(this, message);
    };
  });
  await action();
  await page.waitForFunction(() => window.storeIsIdle);
}

async function openVisaWorker(t) {
  const site = await openSite(t);
  const worker = await site.newWorker({ profile, records: [sampleRecord('passport'), sampleRecord('visa')] });

  async function openPhone(options) {
    const page = await site.openPage({ now, ...options });
    await site.signIn(page, worker);
    await page.getByTestId('tab-Documents').click();
    await shows(page, 'documents-ring', '28%');
    return page;
  }

  /** Saves the visa on a phone, and gives the body that the server acknowledged. */
  async function editVisa(page, values) {
    await page.getByTestId('document-visa').click();
    for (const [name, text] of Object.entries(values)) await page.getByTestId(`field-${name}`).fill(text);
    const visaIn = (response) =>
      response
        .request()
        .postDataJSON()
        ?.changes?.find(({ id }) => id === 'visa-1');
    const [response] = await Promise.all([
      page.waitForResponse((reply) => reply.url().endsWith('/api/sync') && visaIn(reply)),
      page.getByTestId('document-save').click(),
    ]);
    assert.deepEqual((await response.json()).rejected, []);
    await page.getByTestId('document-editor').waitFor({ state: 'detached' });
    return visaIn(response).body;
  }

  return { openPhone, editVisa };
}

test('acceptance 3: a visa that ended yesterday shows as expired, and readiness drops', async (t) => {
  const { openPhone, editVisa } = await openVisaWorker(t);
  const page = await openPhone();
  await editVisa(page, { expiryDate: '05.01.2027' });
  await shows(page, 'document-visa', 'Expired');
  assert.equal(await page.getByTestId('documents-ring').innerText(), '14%');
});

test('case 9: an expiry typed in Tashkent is the same day after an edit in Moscow', async (t) => {
  const { openPhone, editVisa } = await openVisaWorker(t);
  const tashkent = await openPhone({ timezoneId: 'Asia/Tashkent' });
  await editVisa(tashkent, { expiryDate: '1.3.2027' });

  const moscow = await openPhone({ timezoneId: 'Europe/Moscow' });
  await shows(moscow, 'document-visa', 'until 1 March 2027');
  const body = await editVisa(moscow, { series: '24' });
  assert.deepEqual([body.fields.series, body.expiryDate], ['24', '2027-03-01']);

  await tashkent.reload();
  await tashkent.getByTestId('document-visa').click();
  await shows(tashkent, 'section-details', '2/3');
  assert.equal(await tashkent.getByTestId('field-expiryDate').inputValue(), '01.03.2027');
});

test('case 20: a date saved in Hindi is stored, synced and shown with ASCII digits', async (t) => {
  const { openPhone, editVisa } = await openVisaWorker(t);
  const page = await openPhone({ language: 'hi' });
  const body = await editVisa(page, { number: '७६५४३२१', expiryDate: '०६/०१/२०२७' });
  assert.deepEqual([body.fields.number, body.expiryDate], ['7654321', '2027-01-06']);
  await page.reload();
  await shows(page, 'document-visa', '6 जनवरी 2027');
  assert.doesNotMatch(await page.getByTestId('documents-screen').innerText(), /[०-९]/);
});

test("a renewal's draft survives a reload, and the browser's Back asks before dropping it", async (t) => {
  const { openPhone } = await openVisaWorker(t);
  const page = await openPhone();
  const number = page.getByTestId('field-number');
  await page.getByTestId('document-visa').click();
  await page.getByTestId('document-renew').click();
  await untilStored(page, () => number.pressSequentially('7654321'));

  await page.evaluate(() => history.back());
  await page.getByTestId('confirm-no').click();
  await page.waitForURL(/documents\/visa/);
  await page.reload();
  await page.getByTestId('document-draft').waitFor();
  await page.getByTestId('document-keepOld').waitFor();
  assert.equal(await number.inputValue(), '7654321');

  await page.getByTestId('header-back').click();
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-visa').click();
  assert.equal(await number.inputValue(), '1234567');
});
