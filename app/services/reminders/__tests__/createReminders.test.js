import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { addDays } from '../../../../domain/calendar/index.js';
import { planReminders } from '../../../../domain/reminders/index.js';
import notifications from '../../../testing/notificationsMock';
import { createObservable } from '../../../utils/observable';
import { createJsonStorage } from '../../platform/jsonStorage';
import { createReminders } from '../createReminders';
import { createNotifier } from '../notifier';

const { phone } = notifications;
const TODAY = '2027-01-06';
const BOTIR = { user: { id: 'botir' }, lastLogin: 'botir' };

const planOf = (reminders, today = TODAY) => ({
  today,
  channelName: 'Deadlines',
  reminders: reminders.map(({ id, day }) => ({ id, day, title: 'Visa ends', body: 'Soon', route: ['Path'] })),
});
const TODAYS_PLAN = planOf([{ id: 'visa', day: TODAY }]);
const setClock = (time, day = TODAY) => jest.setSystemTime(new Date(`${day}T${time}`));

async function launch(plan = TODAYS_PLAN, notifier = createNotifier()) {
  const session = createObservable(BOTIR);
  const reminders = createReminders({ session, notifier, storage: createJsonStorage(AsyncStorage) });
  await reminders.setPlan(plan);
  return { reminders, session };
}

function launchOn(today) {
  setClock('10:00', today);
  return launch({ ...TODAYS_PLAN, today });
}

beforeEach(() => {
  jest.useFakeTimers();
  setClock('08:00');
  phone.permission = 'granted';
});
afterEach(() => jest.useRealTimers());

test("today's passed reminder fires once across changes, restarts and a sign-out", async () => {
  setClock('14:00');
  const { reminders, session } = await launch();
  await Promise.all([reminders.setPlan(planOf([])), reminders.setPlan(TODAYS_PLAN), reminders.refresh()]);
  session.set({ user: null, lastLogin: 'botir' });
  await reminders.refresh();
  expect(phone.tray).toEqual([]);

  await launch();
  expect(phone.shown).toHaveLength(1);
});

test('a reminder that the system delivered does not fire again', async () => {
  await launch();
  setClock('10:00');
  phone.deliverDue();
  await launch();
  expect(phone.shown).toHaveLength(1);
});

test('a reminder that the system is late with fires now, and only now', async () => {
  await launch();
  setClock('09:05');
  await launch();
  expect(phone.shown).toHaveLength(1);
  expect(phone.pending.size).toBe(0);
});

test('a reminder cancelled by a sign-out before 09:00 still fires after signing in later that day', async () => {
  const { reminders, session } = await launch();
  session.set({ user: null, lastLogin: 'botir' });
  await reminders.refresh();
  expect(phone.pending.size).toBe(0);

  setClock('14:00');
  await launch();
  expect(phone.shown).toHaveLength(1);
});

test("yesterday's reminder is dropped if it was never set", async () => {
  await launchOn('2027-01-07');
  expect(phone.shown).toEqual([]);
});

test('64 of 72 reminders are scheduled, and the next launch refills them', async () => {
  const deadlines = Array.from({ length: 24 }, (_, index) => ({
    id: `d${index}`,
    dueDate: addDays(TODAY, 40 + index * 10),
  }));
  const planOn = (today) => planOf(planReminders({ deadlines, leadDays: [30, 7, 1], today }).upcoming, today);
  await launch(planOn(TODAY));
  expect(phone.pending.size).toBe(64);

  setClock('08:00', '2027-02-10');
  phone.deliverDue();
  expect(phone.pending.size).toBe(60);
  await launch(planOn('2027-02-10'));
  expect(phone.pending.size).toBe(64);
});

test("a refused token keeps the reminders; the next account's sign-in ends them and their taps", async () => {
  const { reminders, session } = await launch();
  const [request] = phone.pending.values();
  session.set({ user: null, tokenRefused: true, lastLogin: 'botir' });
  await reminders.refresh();
  expect(phone.pending.size).toBe(1);

  session.set({ user: { id: 'farid' }, lastLogin: 'farid' });
  await reminders.refresh();
  expect(phone.pending.size).toBe(0);

  const open = jest.fn();
  const stopTaps = reminders.onTap(open);
  phone.tap(request);
  stopTaps();
  expect(open).not.toHaveBeenCalled();
});

test('one refused reminder does not stop the others, and is tried again', async () => {
  const notifier = createNotifier();
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('refused'));
  const { reminders } = await launch(
    planOf([
      { id: 'visa', day: TODAY },
      { id: 'patent', day: '2027-01-09' },
    ]),
    notifier,
  );
  expect(reminders.get()).toMatchObject({ failed: true, scheduled: [{ day: '2027-01-09' }] });

  await reminders.refresh();
  expect(reminders.get()).toMatchObject({
    failed: false,
    scheduled: [{ day: TODAY }, { day: '2027-01-09' }],
  });
});

test('a muted Android channel counts as no permission', async () => {
  phone.channels.set('deadlines', { importance: notifications.AndroidImportance.NONE });
  const { reminders } = await launch();
  expect(reminders.get().permission).toBe(Platform.OS === 'android' ? 'blocked' : 'granted');
});

if (Platform.OS === 'android') {
  test('a launch after a force-stop arms every reminder again, even before the PIN is typed', async () => {
    await launch();
    phone.forceStop();
    await launch(null);
    setClock('09:00');
    phone.deliverDue();
    expect(phone.shown).toHaveLength(1);
  });

  test.each([
    ['boot', TODAY],
    ['boot', '2027-01-10'],
    ['forceStop', '2027-01-10'],
  ])('a reminder lost to a %s is shown once, at a launch on %s', async (event, day) => {
    await launch();
    setClock('09:30');
    phone[event]();
    await launchOn(day);
    phone.tray = [];
    await launchOn(day);
    await launchOn('2027-01-20');
    await launchOn('2027-01-21');
    expect(phone.shown).toHaveLength(1);
  });

  test('a reminder whose tap opened the app is not shown again', async () => {
    await launch();
    setClock('09:00');
    phone.deliverDue();
    phone.tap(phone.shown[0]);
    await launchOn(TODAY);
    expect(phone.shown).toHaveLength(1);
  });
}
