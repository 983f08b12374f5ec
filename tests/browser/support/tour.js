// A visit to every screen. Each names the scenes to `check`, and leaves no dialog or unsaved form behind.
import { readFileSync } from 'node:fs';
import { sampleRecords } from '../../../backend/src/demo/sampleWorker.js';
import { addDays } from '../../../domain/calendar/index.js';
import { paperWith, recordOf } from '../../../domain/documents/__tests__/samples.js';
import { uploadedPage, visible } from './documents.js';
import { chooseFiles, paperOf, untilRead } from './intake.js';
import { TODAY } from './patentHolder.js';
import { typePin } from './vault.js';

const PHOTO = readFileSync(new URL('../fixtures/passport-page.jpg', import.meta.url));

/** The demo's sample worker, with a page, a trip and a paper in the trash. */
async function furnishedWorker(site) {
  const [{ body: profile }, ...papers] = sampleRecords(TODAY);
  const trashedAt = new Date().toISOString();
  const trashed = recordOf(paperWith('visa', 'visa-1', { number: '1234567' }, { trashedAt }));
  const trip = { entryDate: addDays(TODAY, -400), exitDate: addDays(TODAY, -350) };
  const records = [...papers, trashed, { kind: 'trip', id: 'trip', body: trip }];
  const worker = await site.newWorker({ profile, records });
  const page = await uploadedPage(site, worker, { documentId: 'passport-1', order: 0, jpeg: PHOTO });
  await site.seed(worker, [page]);
  return worker;
}

export function movesOf(page, check) {
  const see = (testId) => visible(page, testId).first().waitFor();
  async function tap(...testIds) {
    for (const testId of testIds) await visible(page, testId).first().click();
  }
  // As the browser's Forward would, which is much quicker than loading the address.
  async function open(path, testId) {
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await see(testId);
  }
  async function checkDialog(name) {
    await page.getByRole('dialog').waitFor();
    await check(name);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  async function choosePhoto() {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('capture-gallery')]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: PHOTO });
  }
  const fill = (testId, text) => visible(page, testId).fill(text);
  return { page, open, see, tap, fill, check, checkDialog, choosePhoto };
}

const plain =
  (path, testId) =>
  async ({ open, check }) => {
    await open(path, testId);
    await check(testId);
  };

async function sitMock({ open, tap, see, check, checkDialog }) {
  await open('/exam', 'mock-start');
  await tap('mock-start');
  await see('clip-play');
  await check('mock-task');
  await tap('mock-grid');
  await checkDialog('mock-grid');
  await tap('mock-grid', 'mock-finish');
  await see('hand-in');
  await check('mock-hand-in');
  await tap('hand-in');
  await see('mock-result');
  await check('mock-result');
  await tap('cell-6');
  await checkDialog('mock-review');
}

/** By the names of the routes that each visit covers. */
export const VISITS = {
  Home: plain('/', 'home'),
  async Documents({ open, tap, check, checkDialog }) {
    await open('/documents', 'documents-add');
    await check('documents');
    await tap('documents-add');
    await checkDialog('add-paper');
  },
  async Scan({ open, tap, see, check }) {
    await open('/scan', 'scan-sample');
    await check('scan-camera');
    await tap('scan-sample');
    await see('scan-page');
    await check('scan-review');
  },
  Exam: plain('/exam', 'exam-readiness'),
  async ExamPractice({ page, open, tap, fill, check }) {
    await open('/exam/practice?scope=law', 'flag');
    await check('practice');
    await page.getByRole('radio').first().click();
    await check('practice-marked');
    await open('/exam/practice?scope=writing', 'typed-answer');
    await fill('typed-answer', 'dom');
    await tap('show-keys');
    await check('practice-typed');
  },
  async 'ExamMock ExamHistory'(moves) {
    await sitMock(moves);
    await plain('/exam/results', 'history-chart')(moves);
  },
  async DocumentEdit({ open, tap, fill, see, check, checkDialog }) {
    await open('/documents/patent', 'document-delete');
    await fill('field-issueDate', '99');
    await tap('document-save');
    await see('document-refusal');
    await check('editor');
    await tap('field-region');
    await checkDialog('select');
    await tap('header-back');
    await see('confirm-yes');
    await check('discard');
    await tap('confirm-yes');
    await see('tab-Home');
  },
  async 'AddPapers PaperCamera Sheet'({ page, open, tap, see, check }) {
    await open('/camera', 'camera-done');
    await check('paper-camera');
    await tap('camera-done');
    await see('intake-start');
    await check('add-papers');
    await chooseFiles(page, 'intake-files', [
      await paperOf('receiptPdf', { payment: { paidOn: TODAY, amountMinor: 123_400 } }),
    ]);
    await untilRead(page);
    await check('add-papers-review');
    await tap('value-row-paidOn');
    await see('viewer-image');
    await check('add-papers-value');
    await tap('value-done', 'sheet-page');
    await see('viewer-position');
    await check('sheet');
    await tap('viewer-crop');
    await see('corner-0');
    await check('sheet-corners');
    await tap('header-back', 'intake-discard', 'confirm-yes');
  },
  async PageViewer({ open, tap, see, check }) {
    await open('/documents/passport', 'page-1-synced');
    await check('passport');
    await tap('page-1');
    await see('viewer-image');
    await check('viewer');
    await tap('viewer-crop');
    await check('viewer-crop');
  },
  async ShowDocuments({ open, tap, see, check }) {
    await open('/show', 'shown-page');
    await check('show');
    await tap('shown-page');
    await see('shown-viewer');
    await check('show-page');
    await tap('shown-viewer-close');
  },
  Trash: plain('/trash', 'trash-visa-1'),
  Conflicts: plain('/versions', 'conflicts-screen'),
  DocumentsPdf: plain('/pdf', 'pdf-screen'),
  Export: plain('/settings/export', 'export-screen'),
  Import: plain('/settings/import', 'import-screen'),
  ExamAlphabet: plain('/exam/alphabet', 'alphabet'),
  async ExamLessons({ page, open, check }) {
    await open('/exam/lessons', /^lesson-/);
    await page
      .getByTestId(/^lesson-/)
      .first()
      .click();
    await check('lessons');
  },
  Path: plain('/path', 'path-steps'),
  PathStep: plain('/path/medical', 'step-details'),
  More: plain('/more', 'row-Settings'),
  Payment: plain('/payment', 'payment-confirm'),
  async BankSlip({ page, open, tap, see, fill, check }) {
    await open('/payment/slip', /^slip-(form|screen)$/);
    if (await visible(page, 'slip-correct').count()) await tap('slip-correct');
    await check('slip-form');
    const answers = {
      'slip-oktmo': '45000000',
      'slip-monthlySum': '11000',
      'gap-inn-number': '500100732259',
    };
    for (const [testId, text] of Object.entries(answers))
      if (await visible(page, testId).count()) await fill(testId, text);
    await tap('slip-save', 'slip-details');
    await see('slip-copy-Sum');
    await check('slip');
  },
  async 'PaidElsewhere PaymentDetails'({ open, tap, see, check }) {
    await open('/payment', 'payment-elsewhere');
    await tap('payment-elsewhere', 'elsewhere-typed-false');
    await check('paid-elsewhere');
    await tap('elsewhere-save', 'payment-row-entered');
    await see('payment-details');
    await check('payment-details');
  },
  async Checks({ open, tap, check, checkDialog }) {
    await open('/checks', 'checks-screen');
    await check('checks');
    await tap(/^check-official-/);
    await checkDialog('official-page');
  },
  async Assistant({ open, tap, see, check }) {
    await open('/assistant', 'suggested-nextStep');
    await tap('suggested-nextStep');
    await see('answer');
    await check('assistant');
  },
  async Share({ page, open, tap, see, check, checkDialog }) {
    await open('/share', 'share-passport-1');
    await tap('share-passport-1', 'share-create');
    const address = await page.getByTestId('share-url').textContent();
    await checkDialog('share-link');
    await check('share');
    await page.goto(address);
    await check('share-page', { language: 'ru' });
    await page.goBack();
    await see('share-screen');
  },
  Forms: plain('/forms', 'forms'),
  Form: plain('/forms/patent', 'form-preview'),
  FormAnswers: plain('/forms/patent/answers', 'form-answers'),
  async 'Photo PhotoCamera'({ open, tap, see, check, choosePhoto }) {
    await open('/photo', 'photo-new');
    await tap('photo-new');
    await see('photo-camera');
    await check('photo-camera');
    await choosePhoto();
    await see('photo-crop');
    await check('photo-crop');
    await tap('photo-save');
    await see('photo-remove');
    await check('photo');
  },
  Cv: plain('/cv', 'cv-editor'),
  CvPreview: plain('/cv/preview', 'cv-preview'),
  Stay: plain('/stay', 'trip-leaving'),
  Help: plain('/help', 'help-nextStep'),
  HelpArticle: plain('/help/fines', 'help-article'),
  Changes: plain('/changes', 'change-moved'),
  Change: plain('/changes/moved', 'change-follows'),
  async Settings({ open, tap, check, checkDialog }) {
    await open('/settings', 'settings-delete');
    await tap('settings-language');
    await check('settings');
    await tap('settings-delete');
    await checkDialog('delete-account');
  },
  // Last, because it leaves the phone locked.
  async Pin({ page, open, see, check }) {
    await open('/settings/pin', 'pin-screen');
    await check('pin');
    await typePin(page, '25802580');
    await see('tab-Home');
    await page.reload();
    await see('lock-screen');
    await check('lock');
  },
};

export async function takeTour(site, page, visits, check) {
  await site.signIn(page, await furnishedWorker(site));
  for (const visit of visits) await visit(movesOf(page, check));
}

/** From a phone that has chosen nothing yet to the profile's questions. */
export async function tourOnboarding(page, language, check) {
  const { tap, fill, see } = movesOf(page, check);
  await see('language-ru');
  await check('language', { language: 'ru' });
  await tap(`language-${language}`);
  await page.locator(`html[lang="${language}"]`).waitFor();
  await check('disclaimer');
  await tap('disclaimer-accept', 'auth-submit');
  await page.getByRole('alert').first().waitFor();
  await check('account');
  await fill('auth-login', `newcomer-${language}`);
  await fill('auth-password', 'correct horse 42');
  await tap('auth-submit', 'recovery-kept');
  await check('recovery-code');
  await tap('recovery-continue', 'profile-submit');
  await check('profile');
}
