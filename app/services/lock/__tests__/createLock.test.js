import { createLocalValues } from '../../records/localValues';
import { createLock } from '../createLock';

afterEach(() => jest.useRealTimers());

/** A phone whose disk outlives its launches. */
async function phoneWithPin() {
  jest.useFakeTimers({ advanceTimers: true });
  const phone = { disk: {}, isFull: false };
  async function saveLocalValue(key, value) {
    if (phone.isFull) throw new Error('The disk is full');
    phone.disk[key] = value;
  }
  phone.launch = (isRestored = true) =>
    createLock({ localValues: createLocalValues({ saveLocalValue }, { ...phone.disk }), isRestored });
  await phone.launch().setPin('2580');
  return phone;
}

const guessWrong = (lock) => expect(lock.prove('0000')).rejects.toMatchObject({ code: 'wrongPin' });
const secondsLeft = (lock) => Math.round(lock.waitLeft() / 10_000) * 10;

test('a launch is locked, a sign-in is not, and the PIN itself is not stored', async () => {
  const phone = await phoneWithPin();
  expect(phone.launch().get().isLocked).toBe(true);
  expect(phone.launch(false).get().isLocked).toBe(false);
  expect(Object.values(phone.disk.pin.check)).not.toContain('2580');
});

test('delays double, and neither a restart nor another date shortens them', async () => {
  const phone = await phoneWithPin();
  for (let guess = 0; guess < 5; guess += 1) await guessWrong(phone.launch());

  jest.setSystemTime(Date.now() + 365 * 86_400_000);
  const lock = phone.launch();
  expect(secondsLeft(lock)).toBe(30);
  await expect(lock.prove('2580')).rejects.toMatchObject({ code: 'tooManyAttempts' });

  jest.advanceTimersByTime(30_000);
  await guessWrong(lock);
  expect(secondsLeft(phone.launch())).toBe(60);

  jest.advanceTimersByTime(40_000);
  lock.noteWait();
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.disk.pin.waitMs).toBeLessThanOrEqual(20_000);
  expect(phone.launch().waitLeft()).toBeGreaterThan(0);

  jest.advanceTimersByTime(20_000);
  await lock.prove('2580');
  expect(phone.disk.pin).toMatchObject({ failures: 0, waitMs: 0 });
});

test('on a full disk the PIN still opens, and a change that was not stored is not in force', async () => {
  const phone = await phoneWithPin();
  const lock = phone.launch();
  phone.isFull = true;
  await expect(lock.setPin('0000')).rejects.toThrow();
  await expect(lock.prove('2580')).resolves.toBeUndefined();
});

test('on a full disk, where a restart forgets wrong PINs, the first one starts the delay', async () => {
  const phone = await phoneWithPin();
  phone.isFull = true;
  const lock = phone.launch();
  await guessWrong(lock);
  expect(secondsLeft(lock)).toBe(30);
  jest.advanceTimersByTime(30_000);
  await expect(lock.prove('2580')).resolves.toBeUndefined();
});

test('a PIN that is removed during a wait stays removed', async () => {
  const phone = await phoneWithPin();
  const lock = phone.launch();
  for (let guess = 0; guess < 5; guess += 1) await guessWrong(lock);
  jest.advanceTimersByTime(10_000);
  await Promise.all([lock.setPin(null), lock.noteWait()]);
  expect(phone.launch().get()).toEqual({ hasPin: false, isLocked: false });
});
