import { act, fireEvent, screen } from '@testing-library/react-native';
import { CHECK_EVERY_MS } from '../../../../domain/checks/index.js';
import { renderApp } from '../../../testing/renderApp';
import { serverWriting } from '../../../testing/serverWriting';

const profile = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-10' };
const fields = { number: 'FA0000001', surnameCyrillic: 'МИСОЛОВ', birthDate: '1994-04-12' };
const records = [{ kind: 'document', id: 'passport-1', body: { type: 'passport', fields } }];

test('a "clear" turns into history after ten minutes, and an error hides it but not bad news', async () => {
  const outcomes = ['clear', 'error', 'found', 'error'];
  const server = serverWriting({
    '/checks': (request) =>
      server.write('checkResult', {
        ...request,
        id: `left-${outcomes.length}`,
        outcome: outcomes.shift(),
        checkedAt: new Date().toISOString(),
      }),
  });
  await renderApp({ profile, records, adapter: server.adapter, now: '2027-02-20T12:00:00' });
  fireEvent.press(screen.getByTestId('tab-More'));
  fireEvent.press(await screen.findByTestId('row-Checks'));

  async function checkAndWait(outcome) {
    fireEvent.press(await screen.findByTestId('check-run-debts'));
    await screen.findByTestId(`check-current-${outcome}`);
    jest.setSystemTime(Date.now() + CHECK_EVERY_MS);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getByTestId(`check-earlier-${outcome}`)).toBeTruthy();
  }

  await checkAndWait('clear');
  await checkAndWait('error');
  expect(screen.queryByTestId('check-earlier-clear')).toBeNull();
  await checkAndWait('found');
  await checkAndWait('error');
  expect(screen.getByTestId('check-earlier-found')).toBeTruthy();
});

test('a visa worker is not asked for a patent, and the values to copy carry their Russian captions', async () => {
  await renderApp({
    profile: { ...profile, status: 'visa', citizenship: 'IND' },
    records,
    now: '2027-02-20T12:00:00',
  });
  fireEvent.press(screen.getByTestId('tab-More'));
  fireEvent.press(await screen.findByTestId('row-Checks'));
  const official = await screen.findByTestId('check-official-inn');
  expect(screen.queryByTestId('check-patentValidity')).toBeNull();
  fireEvent.press(official);
  expect(await screen.findByTestId('check-official')).toHaveTextContent(
    /Date of birth\s*Дата рождения\s*12\.04\.1994/,
  );
});
