import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  POLICY_NUMBER,
  mornings,
  pendingTimes,
  pressEach,
  renderInsuredWorker,
} from '../../../testing/insuredWorker';
import notifications from '../../../testing/notificationsMock';
import { renderApp } from '../../../testing/renderApp';

const { phone } = notifications;
const expectMornings = (...days) => waitFor(() => expect(pendingTimes()).toEqual(mornings(...days)));

test('acceptance 4: a deadline 7 days out is reminded that morning, and a new date replaces the reminder', async () => {
  await renderInsuredWorker();
  await expectMornings('2027-01-06', '2027-01-12');

  const [{ content, trigger }] = phone.pending.values();
  expect(content).toMatchObject({ title: 'Insurance ends', body: 'Deadline: 13 January 2027 (in 7 days)' });
  expect(JSON.stringify(content)).not.toContain(POLICY_NUMBER);
  expect(phone.channels.has(trigger.channelId)).toBe(Platform.OS === 'android');
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  expect(screen.queryByTestId('reminder-banner')).toBeNull();

  await pressEach('tab-Documents', 'document-insurance');
  fireEvent.changeText(await screen.findByTestId('field-expiryDate'), '20.01.2027');
  await pressEach('document-save');
  await expectMornings('2027-01-13', '2027-01-19');
  expect(phone.shown).toEqual([]);
});

test('a tap opens the document', async () => {
  await renderInsuredWorker({ now: '2027-01-06T14:00' });
  await waitFor(() => expect(phone.shown).toHaveLength(1));

  await act(async () => phone.tap(phone.shown[0]));
  expect(await screen.findByDisplayValue(POLICY_NUMBER)).toBeTruthy();
});

test('a tap that starts the app opens the document, and the reminder does not come again', async () => {
  await renderInsuredWorker();
  await expectMornings('2027-01-06', '2027-01-12');
  screen.unmount();

  jest.setSystemTime(new Date('2027-01-06T09:30'));
  phone.deliverDue();
  phone.tap(phone.shown[0]);
  await renderApp({ now: '2027-01-06T09:30' });

  expect(await screen.findByDisplayValue(POLICY_NUMBER)).toBeTruthy();
  expect(phone.lastResponse).toBeNull();
  expect(phone.shown).toHaveLength(1);
});

test('without permission the banner reminds, and offers to allow notifications', async () => {
  await renderInsuredWorker({ permission: 'undetermined' });
  expect(
    within(await screen.findByTestId('reminder-banner')).getByText('Deadlines to watch: 1'),
  ).toBeTruthy();
  expect(pendingTimes()).toEqual([]);

  await pressEach('reminder-banner-allow');
  await expectMornings('2027-01-06', '2027-01-12');
  await waitFor(() => expect(screen.queryByTestId('reminder-banner')).toBeNull());
});

test("after a refusal the banner leads to the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderInsuredWorker({ permission: 'denied' });

  await pressEach('reminder-banner-allow');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
