import assert from 'node:assert/strict';
import { test } from 'node:test';
import documents from '../../languages/en/screens/documents.json' with { type: 'json' };
import { formatMoney } from '../../app/i18n/formats.js';
import { fieldsOf } from '../../domain/intake/fields.js';
import { moneyText } from '../../domain/intake/money.js';
import { shows, tap, visible } from './support/documents.js';
import { openSite } from './support/index.js';
import { chooseFiles, openPhoneOf, pileOf, untilRead } from './support/intake.js';
import { inWords } from './support/patentHolder.js';

// PILE_SEED tries another pile.
const PILE = { seed: Number(process.env.PILE_SEED ?? 10_000), blur: 0.7 };
const SHOWN = {
  date: inWords,
  money: formatMoney,
  region: () => 'Москва',
  choice: (option) => documents.options[option],
};
const TYPED = { date: (day) => day.split('-').reverse().join(''), money: moneyText };
const lettersOf = (text) =>
  String(text)
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '');

function countEffort() {
  window.effort = { taps: 0, characters: 0 };
  addEventListener('pointerdown', () => (window.effort.taps += 1), true);
  addEventListener('input', ({ data }) => (window.effort.characters += data?.length ?? 0), true);
}

async function enter(page, { name, input }, value) {
  const field = visible(page, `value-input-${name}`);
  if (input === 'choice') return tap(page, `value-input-${name}-${value}`);
  await field.selectText();
  await page.keyboard.type(TYPED[input]?.(value) ?? value);
  await tap(page, 'value-done');
}

/** As a careful worker would: compares each value with the paper, and types what is wrong or was not read. */
async function correct(t, page, card, { type, fields: truth }) {
  const dialog = page.getByRole('dialog');
  for (const field of fieldsOf(type).filter(({ name }) => name in truth)) {
    const { name, input } = field;
    const row = card.getByTestId(`value-row-${name}`);
    if ((await row.count()) === 0) continue;
    const [shown = ''] = await card.getByTestId(`value-${name}`).allInnerTexts();
    if (lettersOf(shown) === lettersOf(SHOWN[input]?.(truth[name]) ?? truth[name])) continue;
    t.diagnostic(`${type}.${name}: read "${shown}" for "${truth[name]}"`);
    const isOpen = await visible(page, `value-input-${name}`).count();
    if (!isOpen && (await dialog.count())) await dialog.getByLabel('Close').click();
    if (!isOpen) await (input === 'region' ? card.getByTestId('offer-region') : row).click();
    if (input !== 'region') await enter(page, field, truth[name]);
  }
  if (await dialog.count()) await dialog.getByLabel('Close').click();
}

test('a pile of photos and PDFs becomes a complete vault offline, within 30 taps and 50 characters', async (t) => {
  const [site, files] = await Promise.all([openSite(t), pileOf(PILE)]);
  const { page } = await openPhoneOf(site, { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  const holdsReader = async () => (await (await caches.open('printed-zone')).keys()).length === 2;
  while (!(await page.evaluate(holdsReader))) await page.waitForTimeout(100);
  await page.context().setOffline(true);
  await page.evaluate(countEffort);

  await tap(page, 'tab-Documents', 'documents-addPapers');
  await chooseFiles(page, 'intake-files', files);
  await untilRead(page);

  const truths = files.map(({ truth }) => truth);
  const [front, back, ...others] = truths.filter(({ type }) => type !== 'receipt');
  for (const paper of [{ ...front, fields: { ...front.fields, ...back.fields } }, ...others])
    await correct(t, page, page.getByTestId(`item-${paper.type}`), paper);
  for (const [index, receipt] of truths.filter(({ type }) => type === 'receipt').entries())
    await correct(t, page, page.getByTestId('item-receipt').nth(index), receipt);
  assert.equal(await page.getByTestId('item-patent').getByTestId('sheet-page').count(), 2);
  assert.match(await page.getByTestId('intake-review').innerText(), /paid through\s+14 January 2027/);
  await tap(page, 'intake-confirm');
  await shows(page, 'documents-screen', '100%');

  const { taps, characters } = await page.evaluate('effort');
  // Each file is a tap in the system's picker, and one more closes it.
  const allTaps = taps + files.length + 1;
  t.diagnostic(`${allTaps} taps, of which ${taps} in the app, and ${characters} characters`);
  assert.ok(allTaps <= 30 && characters <= 50);

  await tap(page, 'tab-More', 'row-Payment');
  await shows(page, 'payment-paid-through', inWords('2027-01-14'));
  await tap(page, 'header-back', 'tab-Documents');
  await visible(page, 'documents-search').fill('квитанция');
  await visible(page, 'found-receipt').nth(6).click();
  await visible(page, 'payment-receipt').locator('img').waitFor();
});
