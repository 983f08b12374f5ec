import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import notifications from './notificationsMock';
import { renderApp } from './renderApp';

export const POLICY_NUMBER = 'DMS-7700123';

/** Opens the app at 08:00 on 6 January 2027, for a worker whose only deadline is the end of their insurance. */
export function renderInsuredWorker({ expiryDate = '2027-01-13', permission = 'granted', ...options } = {}) {
  notifications.phone.permission = permission;
  return renderApp({
    now: '2027-01-06T08:00',
    profile: { language: 'en', status: 'patent', citizenship: 'UZB', region: '77' },
    records: [
      {
        kind: 'document',
        id: 'insurance-1',
        body: { type: 'insurance', fields: { number: POLICY_NUMBER }, expiryDate },
      },
    ],
    ...options,
  });
}

export const pendingTimes = () =>
  [...notifications.phone.pending.values()]
    .map(({ trigger }) => new Date(trigger.date))
    .sort((a, b) => a - b);

export const mornings = (...days) => days.map((day) => new Date(`${day}T09:00`));

export async function pressEach(...testIDs) {
  for (const testID of testIDs) await userEvent.press(await screen.findByTestId(testID));
}

/** Presses buttons of which the last makes a file, and sends that to the share sheet. */
export const pressAndShare = (...testIDs) =>
  pressEach(...testIDs, ...(Platform.OS === 'android' ? ['confirm-app'] : []));
