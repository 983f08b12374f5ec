import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSite } from './support/index.js';
import { openFromMore, patentHolder } from './support/patentHolder.js';

test('acceptance 10: checks in the demo', async (t) => {
  const site = await openSite(t, { demo: true });
  const page = await openFromMore(site, await site.newWorker(patentHolder()), 'Checks');
  const card = (kind) => page.getByTestId(`check-${kind}`);

  async function check(kind, answer) {
    await page.getByTestId(`stand-in-registers-${answer}`).click();
    await page
      .getByTestId(`stand-in-registers-${answer}`)
      .and(page.getByRole('radio', { checked: true }))
      .waitFor();
    await page.getByTestId(`check-run-${kind}`).click();
  }

  await t.test('acceptance 10: a register that times out shows an error and no clear result', async () => {
    await check('snils', 'timeout');
    await card('snils').getByTestId('check-current-error').getByText('Try later').waitFor();
    assert.equal(await page.getByTestId(/^check-\w+-(clear|found)$/).count(), 0);
    await card('snils').getByText('Check again in 10 min').waitFor();
    assert.equal(await page.getByTestId('check-run-snils').count(), 0);
  });

  await t.test('a missing value is typed in place, and "found" is worded for its check', async () => {
    await page.getByTestId('gap-passport-issueDate').fill('01.09.1990');
    await page.getByTestId('checks-save').click();
    await page.getByText('This is before the date of birth.').waitFor();
    await page.getByTestId('gap-passport-issueDate').fill('01.09.2023');
    await page.getByTestId('checks-save').click();
    await check('controlledPersons', 'found');
    await card('controlledPersons').getByText('You are on the register').waitFor();
    await check('inn', 'found');
    await card('inn').getByText('You have a tax number').waitFor();
  });

  await t.test('a "clear" is dated history once the screen is opened again', async () => {
    await check('debts', 'clear');
    await card('debts').getByTestId('check-current-clear').getByText('Source: DEMO').waitFor();
    await page.reload();
    await card('debts').getByTestId('check-earlier-clear').getByText('An earlier answer, from').waitFor();
    assert.equal(await page.getByTestId(/^check-current/).count(), 0);
  });
});

test('with no gateway, a check offers the official page and the values to copy', async (t) => {
  const site = await openSite(t);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openFromMore(site, await site.newWorker(patentHolder()), 'Checks', { permissions });
  await page.getByTestId('checks-notConfigured').waitFor();
  assert.equal(await page.getByTestId(/^check-run/).count(), 0);

  await page.getByTestId('check-official-inn').click();
  await page.getByTestId('check-copy-birthDate').click();
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), '12.04.1994');
  await page.getByRole('link', { name: 'Open nalog.ru' }).waitFor();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.goBack();
  await page.context().setOffline(true);
  await page.getByTestId('row-Checks').click();
  await page.getByText('Checks need a network').waitFor();
});
