// Photos, and the moves that the vault's journeys make with them.
import sharp from 'sharp';
import { sampleRecord } from '../../../domain/documents/__tests__/samples.js';
import { openSite } from './index.js';

const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };
export const IMAGE_CALLS = '**/api/images/*';

/** A ruled sheet with a red top left corner, by which its turn can be told. */
export function sheet(width, height) {
  const rules = [40, 50, 60, 70, 80].map((y) => `<rect x="10" y="${y}" width="80" height="2" fill="#345"/>`);
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100"
    preserveAspectRatio="none"><rect width="100" height="100" fill="#eed"/><rect width="25" height="25" fill="red"/>${rules.join('')}</svg>`;
  return sharp(Buffer.from(drawing));
}

export const fileOf = async (image, name = 'page.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await image.toBuffer(),
});
export const photos = (...widths) => Promise.all(widths.map((width) => fileOf(sheet(width, 800).jpeg())));

export async function openVault(t, { records = [sampleRecord('passport')], ...options } = {}) {
  const site = await openSite(t, options);
  const newWorker = () => site.newWorker({ profile, records });
  const worker = await newWorker();
  async function openPhone(phone) {
    const page = await site.openPage(phone);
    await site.signIn(page, worker);
    return page;
  }
  return { site, worker, newWorker, openPhone };
}

export async function openPassport(page) {
  await page.getByTestId('tab-Documents').click();
  await page.getByTestId('document-passport').click();
}

export async function addPhotos(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('pages-gallery').click(),
  ]);
  await chooser.setFiles(files);
}

/** The bytes on the viewer's screen, once they are an image of this width, if one is given. */
export async function shownBytes(page, width = null) {
  const source = await page.waitForFunction(
    (wanted) =>
      [...document.querySelectorAll('[data-testid="viewer-image"] img')].find(
        ({ naturalWidth }) => naturalWidth > 0 && naturalWidth === (wanted ?? naturalWidth),
      )?.src,
    width,
  );
  return Buffer.from((await source.jsonValue()).split(',')[1], 'base64');
}

export async function bytesOfPage(page, number, width) {
  await page.getByTestId(`page-${number}`).click();
  const bytes = await shownBytes(page, width);
  await goBack(page);
  return bytes;
}

export const goBack = (page) => page.getByTestId('header-back').filter({ visible: true }).click();
export const reaches = (page, number, state) => page.getByTestId(`page-${number}-${state}`).waitFor();

export async function openSettings(page) {
  await page.getByTestId('tab-More').click();
  await page.getByTestId('row-Settings').click();
}

/** Each step lists where the fingers are. */
export async function touch(page, ...steps) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, fingers] of steps.entries()) {
    const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: index ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Spreads two fingers on the viewer, and waits until the page is wider than the screen. */
export async function pinchOpen(page) {
  await touch(
    page,
    ...[20, 50, 90, 150].map((reach) => [
      [180 - reach, 250],
      [180 + reach, 250],
    ]),
  );
  await page.waitForFunction(
    () => document.querySelector('[data-testid="viewer-image"]').getBoundingClientRect().width > 500,
  );
}

export const comeOnline = (page) => page.evaluate(() => window.dispatchEvent(new Event('online')));

export async function typePin(page, pin = '2580') {
  for (const digit of pin) await page.getByTestId(`pin-${digit}`).click();
}

export async function unlock(page) {
  await page.getByTestId('lock-screen').waitFor();
  await typePin(page);
  await page.getByTestId('lock-screen').waitFor({ state: 'detached' });
}

/** From a tab, and back to Home. */
export async function setPin(page) {
  await openSettings(page);
  await page.getByTestId('settings-pin').click();
  await typePin(page);
  await typePin(page);
  await page.getByTestId('pin-screen').waitFor({ state: 'detached' });
  await goBack(page);
  await page.getByTestId('tab-Home').click();
}
