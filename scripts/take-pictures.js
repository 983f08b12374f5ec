// Retakes the pictures in docs/pictures from the web build, with invented workers.
import { join } from 'node:path';
import sharp from 'sharp';
import { sampleRecords } from '../backend/src/demo/sampleWorker.js';
import { openSite } from '../tests/browser/support/index.js';
import { chooseFiles, openPhoneOf, pileOf, untilRead } from '../tests/browser/support/intake.js';
import { TODAY } from '../tests/browser/support/patentHolder.js';
import { movesOf } from '../tests/browser/support/tour.js';
import { buildWeb } from './lib/prepare.js';
import { ROOT } from './lib/run.js';

const at =
  (path, testId) =>
  ({ open }) =>
    open(path, testId);

// The slip's code names the real Treasury, so nobody must be able to scan it from the manual.
const SAMPLE_BAND = `[data-testid="slip-screen"]::after {
  content: 'SAMPLE'; position: fixed; inset: 205px 40px auto; z-index: 1;
  background: white; font: bold 40px/120px sans-serif; text-align: center;
}`;

const SCENES = {
  home: at('/', 'home'),
  path: at('/path', 'path-steps'),
  changes: at('/changes', 'change-moved'),
  wallet: at('/documents', 'documents-add'),
  today: at('/exam', 'exam-readiness'),
  payment: at('/payment', 'payment-elsewhere'),
  forms: at('/forms', 'forms'),
  form: at('/forms/patent', 'form-preview'),
  async scan({ open, see, choosePhoto }) {
    await open('/scan', 'capture-denied');
    await choosePhoto();
    await see('scan-print-read');
  },
  async review({ page, open }) {
    await open('/documents', 'documents-addPapers');
    await page.getByTestId('documents-addPapers').click();
    await chooseFiles(page, 'intake-files', (await pileOf({ seed: 10_000, blur: 0.7 })).slice(0, 2));
    await untilRead(page);
  },
  async practice({ page, open }) {
    await open('/exam/practice?scope=law', 'flag');
    await page.getByRole('radio').first().click();
  },
  async mock({ open, tap, see }) {
    await open('/exam', 'mock-start');
    await tap('mock-start');
    await see('clip-play');
  },
  async slip({ page, open, fill, tap, see }) {
    await open('/payment/slip', 'slip-form');
    await fill('slip-oktmo', '45000000');
    await fill('slip-monthlySum', '11000');
    await fill('gap-inn-number', '500100732259');
    await tap('slip-save');
    await see('slip-details');
    await page.addStyleTag({ content: SAMPLE_BAND });
  },
  async assistant({ open, tap, see }) {
    await open('/assistant', 'suggested-patentPayment');
    await tap('suggested-patentPayment');
    await see('answer');
  },
  async share({ open, tap, see }) {
    await open('/share', 'share-passport-1');
    await tap('share-passport-1', 'share-create');
    await see('share-url');
  },
};

/** Each picture's scenes, as the name, the language and the colour scheme. */
const PICTURES = {
  screens: [
    ['home', 'ru'],
    ['scan', 'tg'],
    ['wallet', 'hi'],
    ['practice', 'uz', 'dark'],
  ],
  steps: [['home'], ['path'], ['changes']],
  documents: [['wallet'], ['scan'], ['review']],
  paying: [['payment'], ['slip'], ['assistant']],
  paperwork: [['forms'], ['form'], ['share']],
  exam: [['today'], ['practice'], ['mock']],
};

async function openPhone(site, scene, options) {
  if (scene === 'review') return (await openPhoneOf(site, options)).page;
  const [{ body: profile }, ...documents] = sampleRecords(TODAY);
  const page = await site.openPage(options);
  await site.signIn(page, await site.newWorker({ profile, records: scene === 'scan' ? [] : documents }));
  return page;
}

let sharedPhone;

async function screenshotOf(site, [scene, language = 'en', colorScheme]) {
  const isShared = language === 'en' && !['scan', 'review'].includes(scene);
  const newPhone = () => openPhone(site, scene, { language, colorScheme, reducedMotion: 'reduce' });
  const page = isShared ? (sharedPhone ??= await newPhone()) : await newPhone();
  await SCENES[scene](movesOf(page));
  // Images and content below the fold arrive after the first frame.
  await page.waitForTimeout(1000);
  const screenshot = await page.screenshot();
  await (isShared ? page.keyboard.press('Escape') : page.context().close());
  return screenshot;
}

process.env.WEB_DIR = buildWeb();
const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PICTURES);
let close;
const site = await openSite(
  { after: (end) => (close = end) },
  { env: { PUBLIC_URL: 'https://permits.example' } },
);
try {
  for (const name of names) {
    const screenshots = [];
    for (const scene of PICTURES[name]) screenshots.push(await screenshotOf(site, scene));
    const background = '#d9d9d9';
    const row = await sharp(screenshots, { join: { across: screenshots.length, shim: 16, background } })
      .png()
      .toBuffer();
    await sharp(row)
      .extend({ top: 8, right: 8, bottom: 8, left: 8, background })
      .png({ palette: true, dither: 0 })
      .toFile(join(ROOT, 'docs/pictures', `${name}.png`));
  }
} finally {
  await close();
}
