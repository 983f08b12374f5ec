// A patent holder in their seventh month, who has saved only a passport, and the moves of "Add papers".
import { addMonths } from '../../../domain/calendar/index.js';
import { sampleRecord } from '../../../domain/documents/__tests__/samples.js';
import { generatePaper, generatePile } from '../../../modules/text-reader/test-pages/papers/index.js';
import { tap, visible } from './documents.js';

const NOW = '2026-12-20T12:00:00+03:00';
const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-05-20' };
const WORKER = {
  region: '77',
  entryDate: profile.entryDate,
  patentIssueDate: '2026-06-15',
  registeredUntil: '2027-01-14',
};

// Each is paid five days ahead, the first before the patent is handed over.
const RECEIPTS = Array.from({ length: 7 }, (_, month) => ({
  paidOn: addMonths('2026-06-10', month),
  amountMinor: 1_000_000,
}));

/** Five papers on six sides, and seven monthly receipts: PDFs, screenshots and till rolls. */
export const pileOf = async (options) =>
  (await generatePile({ worker: WORKER, receipts: RECEIPTS, ...options })).files;

export const paperOf = (layout, options) => generatePaper({ seed: 1, layout, worker: WORKER, ...options });

export async function openPhoneOf(site, { records = [], ...options } = {}) {
  const worker = await site.newWorker({ profile, records: [sampleRecord('passport'), ...records] });
  const page = await site.openPage({ now: NOW, ...options });
  await site.signIn(page, worker);
  return { worker, page };
}

export async function chooseFiles(page, testId, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, testId)]);
  await chooser.setFiles(files.map(({ name, mimeType, buffer }) => ({ name, mimeType, buffer })));
}

export async function untilRead(page) {
  await visible(page, 'intake-review').waitFor();
  await page.getByTestId('intake-progress').waitFor({ state: 'detached', timeout: 300_000 });
}
