import { PROFILE, recordsOf, TODAY } from '../../../domain/forms/__tests__/worker.js';
import { printedPdf } from './pdf.js';

export const HOSTILE_NAME = '<img src=x onerror=alert(1)>';

/** Signs in, on a fixed day, a worker whose papers and drafts are whole but for the given changes. */
export async function openPaperwork(site, { papers, drafts, ...pageOptions } = {}) {
  const worker = await site.newWorker({ profile: PROFILE, records: recordsOf({ papers, drafts }) });
  const page = await site.openPage({ now: `${TODAY}T12:00:00+03:00`, ...pageOptions });
  await site.signIn(page, worker);
  // Screens lower in the stack stay in the page, hidden.
  const shown = (testId) => page.getByTestId(testId).locator('visible=true');
  async function press(...testIds) {
    for (const testId of testIds) await shown(testId).click();
  }
  const exportPdf = (name) => printedPdf(page, name, () => press('export-pdf'));
  return { worker, page, shown, press, exportPdf };
}
