import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
import { pressAndShare, pressEach } from '../../../testing/insuredWorker';
import { sharedPdfs } from '../../../testing/printingMock';
import { renderApp } from '../../../testing/renderApp';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-11-20' };
const pageRecord = (order) => ({
  kind: 'page',
  id: `page-${order}`,
  body: {
    documentId: 'passport-1',
    imageId: `00000000-0000-4000-8000-${String(order).padStart(12, '0')}`,
    order,
    width: 3,
    height: 4,
  },
});
const open = (...records) =>
  renderApp({ profile, records: [sampleRecord('passport'), ...records], now: '2027-01-06T09:00:00Z' });

test('an export goes to the share sheet, says what it lacks, can be picked again, and leaves the cache', async () => {
  const { services } = await open(pageRecord(1));
  const { records } = services.session.get().account;
  await pressEach('tab-More', 'row-Settings', 'settings-export');
  await screen.findByTestId('export-missing');
  await pressAndShare('export-start');
  await screen.findByText(/Photos left out.*: 1/);
  expect(screen.getByTestId('export-done')).toHaveTextContent(/If you chose an app, check/);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').pop(), mimeType]).toEqual(['work-permit-2027-01-06.zip', 'application/zip']);

  const picked = new File(Paths.document, 'picked.zip');
  picked.create({ overwrite: true });
  picked.write(await new File(uri).bytes());
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: picked, canceled: false });
  await act(() => records.remove('document', 'passport-1'));
  await pressEach('header-back', 'settings-import', 'import-choose');
  await screen.findByText('This file adds nothing new');
  await pressEach('import-bring-back', 'import-run', 'import-open');
  expect(records.get('document', 'passport-1').fields.number).toBe('FA0012345');
  await waitFor(() => expect(new Directory(Paths.cache, 'Import').list()).toEqual([]));
  // On Android the picked file is the worker's own.
  expect(new File(Paths.document, 'picked.zip').exists).toBe(Platform.OS === 'android');

  await act(() => services.session.signOut());
  expect(new File(uri).exists).toBe(false);
});

test('a PDF keeps typed text as text, and names a page that is not on this phone', async () => {
  await open(
    pageRecord(1),
    sampleRecord('insurance', { insurer: '<b>Пример</b>', expiryDate: '2027-01-05' }),
  );
  await pressEach('tab-Documents', 'documents-pdf', 'pdf-passport-1', 'pdf-insurance-1');
  await screen.findByTestId('pdf-missing');
  await pressAndShare('pdf-make');
  await waitFor(() => expect(sharedPdfs).toHaveLength(1));
  for (const text of ['FA0012345', '&lt;b&gt;Пример', 'ещё не загружено', 'Срок действия истёк']) {
    expect(sharedPdfs[0].html).toContain(text);
  }
});

test('a PDF of too many pages is refused with its limit', async () => {
  await open(...Array.from({ length: 41 }, (_, index) => pageRecord(index)));
  await pressEach('tab-Documents', 'documents-pdf', 'pdf-passport-1');
  await screen.findByText(/Photos chosen: 41. One PDF holds up to 40/);
  expect(screen.getByTestId('pdf-make')).toBeDisabled();
});

if (Platform.OS === 'android') {
  const failure = (code) => Object.assign(new Error(code), { code });

  test('an export says that it is saved only once it is in a folder, where it replaces no file', async () => {
    await open();
    const folder = new Directory(Paths.document, 'Chosen');
    folder.create({ idempotent: true });
    const picker = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
    picker.mockRejectedValueOnce(failure('ERR_PICKER_CANCELLED'));
    await pressEach('tab-More', 'row-Settings', 'settings-export', 'export-start', 'confirm-folder');
    await waitFor(() => expect(screen.getByTestId('export-start')).toBeEnabled());
    expect([picker.mock.calls.length, screen.queryByTestId('export-done')]).toEqual([1, null]);

    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(failure('ERR_DESTINATION_ALREADY_EXISTS'));
    await pressEach('export-start', 'confirm-folder');
    await screen.findByText('File saved: work-permit-2027-01-06 (2).zip');
    expect(folder.list().map(({ name }) => name)).toEqual(['work-permit-2027-01-06 (2).zip']);
  });

  test('a PDF can go straight to the print dialog', async () => {
    await open();
    await pressEach('tab-Documents', 'documents-pdf', 'pdf-passport-1', 'pdf-make', 'confirm-printer');
    await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.pdf$/) }));
  });
}
