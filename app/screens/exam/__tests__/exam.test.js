import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { mornings, pendingTimes, pressEach, renderInsuredWorker } from '../../../testing/insuredWorker';
import { renderApp } from '../../../testing/renderApp';

const profile = { language: 'en', status: 'patent', citizenship: 'UZB', region: '77' };
const now = '2027-01-06T08:00';
const findSound = () => screen.findByTestId('sound', { includeHiddenElements: true });

test("the daily reminder comes at its hour for a week, beside the deadline's reminders", async () => {
  await renderInsuredWorker();
  const ofDeadline = mornings('2027-01-06', '2027-01-12');
  const evenings = [6, 7, 8, 9, 10, 11, 12].map((day) => new Date(2027, 0, day, 20));
  await pressEach('tab-Exam', 'study-reminder');
  await waitFor(() => expect(pendingTimes()).toEqual([...ofDeadline, ...evenings].sort((a, b) => a - b)));
  await pressEach('study-reminder');
  await waitFor(() => expect(pendingTimes()).toEqual(ofDeadline));
});

test("leaving the app cuts a mock's clip off without using up its play", async () => {
  const listeners = jest.spyOn(AppState, 'addEventListener');
  await renderApp({ profile, now });
  await pressEach('tab-Exam', 'mock-start', 'clip-play');
  await findSound();
  act(() => listeners.mock.lastCall[1]('background'));
  expect(screen.getByTestId('clip-interrupted')).toBeTruthy();

  await pressEach('clip-play');
  fireEvent(await findSound(), 'message', { nativeEvent: { data: 'ended' } });
  expect(await screen.findByTestId('clip-play')).toBeDisabled();
});

test('a tap on a Russian word in practice gives its meaning', async () => {
  await renderApp({ profile, now });
  await pressEach('tab-Exam', 'practice-history');
  fireEvent.press(await screen.findByText('Выберите'));
  expect(within(screen.getByTestId('word-meanings')).getByText(/choose/)).toBeTruthy();
});
