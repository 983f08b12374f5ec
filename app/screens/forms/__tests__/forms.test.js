import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PROFILE, recordsOf, TODAY } from '../../../../domain/forms/__tests__/worker.js';
import { pressAndShare, pressEach } from '../../../testing/insuredWorker';
import { sharedPdfs, sharing } from '../../../testing/printingMock';
import { renderApp } from '../../../testing/renderApp';

async function openWithNoPhone() {
  const { services } = await renderApp({
    now: `${TODAY}T12:00`,
    profile: PROFILE,
    records: recordsOf({ drafts: { shared: { birthCountry: 'TJK' } } }),
  });
  return services.session.get().account.records;
}

test('a phone typed once unblocks the form and the CV, and both reach the share sheet', async () => {
  const records = await openWithNoPhone();
  await pressEach('tab-More', 'row-Forms', 'form-arrival', 'export-pdf');
  expect(sharedPdfs).toEqual([]);

  await pressEach('gap-answers');
  fireEvent.changeText(await screen.findByTestId('field-phone'), '+7 (900) 000-00-01');
  await pressAndShare('answers-done', 'export-pdf');
  await waitFor(() => expect(records.get('formDraft', 'arrival')?.generatedAt).toBeTruthy());
  expect(sharedPdfs[0].html.replace(/<[^>]*>/g, '')).toContain('+79000000001');
  expect(sharedPdfs[0].html.match(/font-family: Captions;[^}]*url\(data:font/g)).toHaveLength(2);
  // Values that only stood in from the papers are not copied into the drafts.
  expect(records.get('formDraft', 'shared').values).toEqual({ birthCountry: 'TJK', phone: '+79000000001' });
  expect(records.get('formDraft', 'arrival').values).toEqual({ placeKind: 'home' });

  await pressAndShare('header-back', 'header-back', 'row-Cv', 'cv-next', 'export-pdf');
  await waitFor(() => expect(sharedPdfs).toHaveLength(2));
  expect(sharedPdfs[1].html).toMatch(/Резюме[^]*\+79000000001/);
});

test('a draft that could not be saved says so, and is saved whole at the next try', async () => {
  const records = await openWithNoPhone();
  await pressEach('tab-More', 'row-Cv');
  jest.spyOn(records, 'saveAll').mockRejectedValueOnce(new Error('disk full'));
  fireEvent.changeText(await screen.findByTestId('field-languages'), 'русский');
  await screen.findByTestId('draft-failed');
  await pressEach('cv-next');
  await screen.findByTestId('cv-paper');
  expect(records.get('cv', 'cv').fields).toEqual({ languages: 'русский' });
});

test('an answer that arrives while the share sheet is open is not undone by the PDF', async () => {
  const records = await openWithNoPhone();
  const answer = (template, values) => act(() => records.save('formDraft', template, { template, values }));
  await answer('shared', { birthCountry: 'TJK', phone: '+79000000001' });
  let closeSheet;
  sharing.shareAsync.mockImplementationOnce(() => new Promise((resolve) => (closeSheet = resolve)));
  await pressAndShare('tab-More', 'row-Forms', 'form-arrival', 'export-pdf');
  await waitFor(() => expect(closeSheet).toBeDefined());

  await answer('arrival', { stayAddress: 'Тверь' });
  closeSheet();
  await waitFor(() => expect(records.get('formDraft', 'arrival').generatedAt).toBeTruthy());
  expect(records.get('formDraft', 'arrival').values).toEqual({ stayAddress: 'Тверь' });
});
