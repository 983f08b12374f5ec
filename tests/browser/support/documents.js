import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Uploads a JPEG for `worker`, and gives the record of a page that shows it. */
export async function uploadedPage(site, worker, { documentId, order, jpeg }) {
  const imageId = randomUUID();
  const reply = await fetch(`${site.url}/api/images/${imageId}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${worker.accessToken}`, 'Content-Type': 'image/jpeg' },
    body: jpeg,
  });
  if (!reply.ok) throw new Error(await reply.text());
  const { width, height } = await sharp(jpeg).metadata();
  return { kind: 'page', id: randomUUID(), body: { documentId, imageId, order, width, height } };
}

// Screens under the top one stay in the page, hidden.
export const visible = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const shows = (page, testId, text) => visible(page, testId).filter({ hasText: text }).waitFor();

/** The paper has its card, which mentions nothing unsent. */
export const isSent = (page, type, options) =>
  visible(page, `document-${type}`)
    .filter({
      has: page.getByTestId(`document-${type}-state`),
      hasNot: page.getByTestId(/-(savedOnPhone|refused)$/),
    })
    .waitFor(options);

export async function tap(page, ...testIds) {
  for (const testId of testIds) await visible(page, testId).click();
}

export async function saveDocument(page, values = {}) {
  for (const [name, text] of Object.entries(values)) await visible(page, `field-${name}`).fill(text);
  await tap(page, 'document-save');
  await page.getByTestId('document-editor').waitFor({ state: 'detached' });
}
