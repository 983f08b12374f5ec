import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { sampleRecord } from '../../../../domain/documents/__tests__/samples.js';
import { eraseItem, trashDocument } from '../../../../domain/documents/trash.js';
import { withChanges } from '../../../../domain/sync/fields.js';
import { renderApp } from '../../../testing/renderApp';
import { serverWriting } from '../../../testing/serverWriting';

jest.setTimeout(120_000);

const NOW = '2027-01-06T09:00:00.000Z';
const ID = 'registration-1';
const profile = { status: 'visa', citizenship: 'IND', region: '77', entryDate: '2026-11-20' };

async function press(...testIds) {
  for (const testId of testIds) {
    const button = await screen.findByTestId(testId);
    await act(async () => void fireEvent.press(button));
  }
}
const typeAddress = async (text) => {
  const field = await screen.findByTestId('field-address');
  await act(async () => fireEvent.changeText(field, text));
};
async function save() {
  await press('document-save');
  await waitFor(() => expect(screen.queryByTestId('document-editor')).toBeNull());
}

/** `arrive` has a sync bring edits from another phone. */
async function openDocuments(more = []) {
  const { adapter, write } = serverWriting({});
  const { services } = await renderApp({
    profile,
    records: [sampleRecord('registration'), ...more],
    adapter,
    now: NOW,
  });
  await press('tab-Documents');
  const { records, sync } = services.session.get().account;
  async function arrive(edits) {
    await act(sync.syncNow);
    for (const { kind, id, body, changes } of edits)
      write(kind, { id, ...(body ?? withChanges(records.get(kind, id), changes)) });
    await act(sync.syncNow);
  }
  return { records, arrive, stored: () => records.get('document', ID) };
}
const addressEdit = (address) => ({ kind: 'document', id: ID, changes: { fields: { address } } });

test('a value that arrives under typed text is pointed out, kept on saving, and settled for good', async () => {
  const { arrive, stored } = await openDocuments();
  await press('document-registration');
  await typeAddress('Typed here');
  await arrive([addressEdit('Saved there')]);
  expect(screen.getByTestId('document-changed-meanwhile')).toHaveTextContent(/Saved there/);
  await save();
  expect(stored().fields.address).toBe('Typed here');

  await press('document-registration');
  expect(screen.getByTestId('conflict-lost')).toHaveTextContent(/Saved there/);
  await press('lost-restore');
  await waitFor(() => expect(screen.getByTestId('field-address')).toHaveDisplayValue('Saved there'));
  await typeAddress('A third');
  await save();
  expect(stored().fields.address).toBe('A third');
  expect(screen.queryByTestId('documents-unsettled')).toBeNull();
});

test.each([
  ['a conflict', [addressEdit('Saved there')], 1],
  ['no conflict', [], 0],
])('a draft that outlives a restart makes %s, by whether its field has moved on', async (_, edits, count) => {
  await openDocuments();
  await press('document-registration');
  await typeAddress('Typed here');
  screen.unmount();

  const { records } = (await renderApp({ now: NOW })).services.session.get().account;
  await act(() => records.saveAll(edits));
  await press('tab-Documents', 'document-registration');
  await save();
  expect(records.get('document', ID).fields.address).toBe('Typed here');
  expect(records.list('lostVersion')).toHaveLength(count);
});

const renewal = {
  ...sampleRecord('registration', { issueDate: '2027-01-05', expiryDate: '2027-12-01' }),
  id: 'registration-2',
};
test.each([
  ['renewed', () => [renewal]],
  ['deleted', (paper) => trashDocument(paper, NOW, [])],
  ['deleted', (paper) => eraseItem({ kind: 'document', record: { ...paper, trashedAt: NOW } }, [])],
])('a paper that is %s elsewhere while it is typed in says so, and keeps the text', async (news, editsOf) => {
  const { arrive, stored } = await openDocuments();
  const { expiryDate } = stored();
  await press('document-registration');
  await typeAddress('Typed here');
  await arrive(editsOf(stored()));
  expect(screen.getByTestId(`document-${news}-meanwhile`)).toBeOnTheScreen();
  expect(screen.getByTestId('field-address')).toHaveDisplayValue('Typed here');
  await save();
  expect(stored()).toMatchObject({ fields: { address: 'Typed here' }, expiryDate });
  expect(stored().trashedAt).toBeUndefined();
});

test("another phone's unsaved renewal is neither opened nor discarded here", async () => {
  const body = {
    documentId: 'registration-2',
    imageId: '00000000-0000-4000-8000-000000000002',
    order: 1,
    width: 3,
    height: 4,
  };
  const { records, arrive, stored } = await openDocuments();
  await arrive([{ kind: 'page', id: 'theirs', body }]);
  await press('document-registration');
  expect(await screen.findByTestId('field-address')).toHaveDisplayValue(stored().fields.address);
  await press('document-renew');
  await typeAddress('Typed here');
  await press('header-back', 'confirm-yes');
  await waitFor(() => expect(screen.queryByTestId('document-editor')).toBeNull());
  expect(records.get('page', 'theirs').trashedAt).toBeUndefined();
});

test('conflicts in records of every kind are worded, and leave the notice once settled', async () => {
  const lost = (recordKind, recordId, body, lostFields) => ({
    kind: 'lostVersion',
    id: recordKind,
    body: { recordKind, recordId, body, lostFields, lostAt: NOW },
  });
  await openDocuments([
    lost('cv', 'cv', { fields: { experience: [{ trade: 'Cook', period: '2024' }] } }, ['fields.experience']),
    lost('examPlan', 'plan', { examDate: '2027-02-01' }, ['examDate']),
    lost('step', 'medical', { state: 'done', doneOn: '2027-01-02' }, ['state']),
    lost('trip', 'trip', { entryDate: '2026-03-01', exitDate: '2026-04-01' }, ['exitDate']),
    lost('user', 'profile', { ...profile, status: 'patent', entryDate: '2026-12-15' }, [
      'status',
      'entryDate',
    ]),
  ]);
  await press('documents-unsettled-open');
  const list = await screen.findByTestId('conflicts-screen');
  for (const text of [
    /Work experience.*Cook, 2024/,
    /Exam date.*1 February 2027/,
    /Medical.*Done, 2 January 2027/,
    /Work visa.*Patent/,
    /20 November 2026.*15 December 2026/,
  ])
    expect(list).toHaveTextContent(text);
  expect(list).not.toHaveTextContent(/[a-z]\.[a-z]/);

  for (let left = 5; left > 0; left -= 1) {
    await waitFor(() => expect(within(list).getAllByTestId('lost-keep')).toHaveLength(left));
    await act(async () => void fireEvent.press(within(list).getAllByTestId('lost-keep')[0]));
  }
  await screen.findByTestId('conflicts-none');
});
