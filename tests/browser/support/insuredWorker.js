/** A worker with one document, and the moves that the account and sync journeys make with it. */
export function newInsuredWorker(site, insurer) {
  const policy = { type: 'insurance', fields: { insurer, number: '100200' }, expiryDate: '2099-12-31' };
  return site.newWorker({
    profile: { status: 'patent', citizenship: 'UZB', region: '77' },
    records: [{ kind: 'document', id: 'insurance-1', body: policy }],
  });
}

async function openPolicy(page) {
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-insurance').click();
  return page.getByTestId('field-insurer');
}

export async function readInsurer(page) {
  const insurer = await (await openPolicy(page)).inputValue();
  await page.getByTestId('header-back').click();
  return insurer;
}

export async function changeInsurer(page, insurer) {
  await (await openPolicy(page)).fill(insurer);
  await page.getByTestId('document-save').click();
  await page.getByTestId('document-editor').waitFor({ state: 'detached' });
}

export async function waitForSyncState(page, text) {
  await page.getByTestId('tab-Home').click();
  await page.getByTestId('home').getByTestId('sync-badge').getByText(text).waitFor();
}

/** What a phone that has never seen the account gets from the server. */
export async function insurerOnAnotherPhone(site, worker) {
  const page = await site.openPage();
  await site.signIn(page, worker);
  const insurer = await readInsurer(page);
  await page.context().close();
  return insurer;
}
