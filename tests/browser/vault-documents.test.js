import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleRecord } from '../../domain/documents/__tests__/samples.js';
import { openSite } from './support/index.js';
import { isSent, saveDocument, shows, tap, visible } from './support/documents.js';
import { addPhotos, comeOnline, photos } from './support/vault.js';

const now = '2027-01-06T09:00:00Z';
const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };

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

test('acceptance 3: a visa that ended yesterday is expired and readiness drops, until it is renewed', async (t) => {
  const { openPhone, editVisa } = await openVisaWorker(t);
  const page = await openPhone();
  await editVisa(page, { expiryDate: '05.01.2027' });
  await shows(page, 'document-visa', 'Expired');
  assert.equal(await page.getByTestId('documents-ring').innerText(), '14%');

  await shows(page, 'documents-readiness', 'To reach 28%, renew this');
  await tap(page, 'documents-readiness', 'document-renew');
  await visible(page, 'field-validFrom').pressSequentially('06012027');
  assert.equal(await visible(page, 'field-validFrom').inputValue(), '06.01.2027');
  await saveDocument(page, { number: '№ 765-43-21', expiryDate: '18/01/2027' });
  await shows(page, 'document-visa', /7654321.*Complete.*18 January 2027/);
  await tap(page, 'document-visa', 'document-earlier', 'earlier-visa-1');
  await shows(page, 'document-edition', 'Replaced');
  assert.equal(await visible(page, 'field-number').inputValue(), '1234567');
});

test('an expiry typed in Tashkent is the same day after an edit in Moscow', async (t) => {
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

test('a date saved in Hindi is stored, synced and shown with ASCII digits', async (t) => {
  const { openPhone, editVisa } = await openVisaWorker(t);
  const page = await openPhone({ language: 'hi' });
  const body = await editVisa(page, { number: '७६५४३२१', expiryDate: '०६/०१/२०२७' });
  assert.deepEqual([body.fields.number, body.expiryDate], ['7654321', '2027-01-06']);
  await page.reload();
  await shows(page, 'document-visa', '6 जनवरी 2027');
  assert.doesNotMatch(await page.getByTestId('documents-screen').innerText(), /[०-९]/);
});

test('a typed number is back after the app is killed behind the camera, and Back asks first', async (t) => {
  const { openPhone } = await openVisaWorker(t);
  const page = await openPhone();
  await tap(page, 'document-visa', 'document-renew');
  await untilStored(page, () => page.getByTestId('field-number').pressSequentially('7654321'));
  await page.evaluate(() => history.back());
  await tap(page, 'confirm-no');
  await page.waitForURL(/documents\/visa/);
  await Promise.all([page.waitForEvent('filechooser'), tap(page, 'pages-gallery')]);
  const { origin } = new URL(page.url());

  await page.goto(origin);
  await tap(page, 'tab-Documents', 'document-visa');
  await page.getByTestId('document-draft').waitFor();
  await page.getByTestId('document-keepOld').waitFor();
  const number = page.getByTestId('field-number');
  assert.equal(await number.inputValue(), '7654321');
  assert.ok(await page.getByTestId('pages-gallery').isEnabled());

  await page.getByTestId('header-back').click();
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-visa').click();
  assert.equal(await number.inputValue(), '1234567');
});

test('acceptance 11: documents are edited with no signal, and a row says when it has synced', async (t) => {
  const { openPhone } = await openVisaWorker(t);
  const page = await openPhone();
  await isSent(page, 'visa');
  // The editor's code is fetched just after start-up, and tests have no service worker to keep it.
  await tap(page, 'document-visa');
  await visible(page, 'field-number').waitFor();
  await page.context().setOffline(true);
  await saveDocument(page, { series: '24' });
  await tap(page, 'document-passport');
  await addPhotos(page, await photos(600));
  await visible(page, 'page-1').waitFor();
  await tap(page, 'header-back');
  await visible(page, 'document-visa-savedOnPhone').waitFor();
  await shows(page, 'document-passport', 'Saved on this phone');

  await page.context().setOffline(false);
  await comeOnline(page);
  await isSent(page, 'passport');
  const other = await openPhone();
  await shows(other, 'document-visa', '24 1234567');
  await visible(other, 'thumbnails-passport-1').locator('img').first().waitFor();
});

test('other papers are added, checked against the passport, searched and reminded of', async (t) => {
  const { openPhone } = await openVisaWorker(t);
  const page = await openPhone();
  await tap(page, 'documents-add', 'add-snils');
  await visible(page, 'field-number').pressSequentially('11223344596');
  assert.equal(await visible(page, 'field-number').inputValue(), '112-233-445 96');
  await tap(page, 'document-save');
  await page.getByText('its check digits do not match').waitFor();
  await saveDocument(page, { number: '112 233 445-95', holderName: 'namunayev botir' });

  await tap(page, 'check-nameDiffers');
  await shows(page, 'finding-nameDiffers', /NAMUNAYEV BOTIR.*Passport: NAMUNAEV BOTIR/);
  await tap(page, 'finding-nameDiffers-field');
  await page.waitForFunction(() => document.activeElement.dataset.testid === 'field-holderName');
  await saveDocument(page, { holderName: 'Botir Namunaev' });
  assert.equal(await page.getByTestId('check-nameDiffers').count(), 0);

  await tap(page, 'documents-add', 'add-other');
  await visible(page, 'field-title').fill('Driving licence');
  await tap(page, 'field-term');
  assert.equal(await page.getByTestId('field-expiryDate').count(), 0);
  await saveDocument(page);
  await shows(page, 'documents-papers', /Driving licence.*No expiry/);
  await tap(page, 'documents-add', 'add-other');
  await saveDocument(page, { title: 'Site pass', expiryDate: '7.1.2027' });
  // A photo alone is enough to keep a paper.
  await tap(page, 'documents-add', 'add-receipt');
  await addPhotos(page, await photos(600));
  await visible(page, 'document-delete').waitFor();
  await tap(page, 'header-back');
  await shows(page, 'documents-papers', 'Receipt');
  await visible(page, 'documents-papers')
    .getByTestId(/^thumbnails-/)
    .waitFor();
  assert.equal(await page.getByTestId('documents-ring').innerText(), '28%');

  for (const [query, row] of [
    ['fа 001-2345', 'Passport'],
    ['снилс', '112-233-445\\s95'],
    ['DRIVING', 'Driving licence'],
  ]) {
    await page.getByTestId('documents-search').fill(query);
    await shows(page, 'documents-found', new RegExp(`Found: 1.*${row}`));
  }
  await page.getByTestId('documents-search').fill('999999');
  await visible(page, 'documents-notFound').waitFor();

  await tap(page, 'tab-Home', 'deadline-document-other');
  assert.equal(await visible(page, 'field-title').inputValue(), 'Site pass');

  // A choice takes no focus, so the editor has to scroll to it.
  await page.goto(new URL('/documents/visa?focus=entries', page.url()).href);
  await page.waitForFunction(() => {
    const box = document.querySelector('[data-testid="field-entries"]')?.getBoundingClientRect();
    return box && box.top > 0 && box.bottom < window.innerHeight;
  });
});
