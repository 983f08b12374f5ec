import { useEffect, useState } from 'react';
import { finishedRecords } from '../../../domain/exam/mock.js';
import { clockAt, secondsLeft } from '../../../domain/exam/mockClock.js';
import { indexProgress } from '../../../domain/exam/repeats.js';
import { useAccount } from '../useAccount';
import { useAttempt } from '../useAttempt';
import { useLocalValue } from '../records/useLocalValue';
import { useRecord } from '../records/useRecord';
import { MOCK_CLOCK, RUNNING_MOCK } from './localKeys';

const NOTE_TIME_EVERY_MS = 3000;

/** The time by the mock's own clock, which is noted now and then so that it can't be wound back. */
function readClock(localValues) {
  const noted = localValues.get(MOCK_CLOCK);
  const clock = clockAt(noted, Date.now());
  if (clock.setBack !== noted?.setBack || clock.time - noted.time >= NOTE_TIME_EVERY_MS)
    // A full disk is reported when an answer is stored.
    localValues.set(MOCK_CLOCK, clock).catch(() => {});
  return clock.time;
}

/** The mock in progress on this phone. Every change is stored at once, so a killed app resumes. */
export function useRunningMock() {
  const account = useAccount();
  const [stored, setMock] = useLocalValue(RUNNING_MOCK);
  // An app killed while finishing leaves behind a mock that is already an attempt.
  const mock = useRecord('examAttempt', stored?.id) ? undefined : stored;
  const [attempt] = useAttempt();
  return {
    mock,
    store: (next) => secondsLeft(next, readClock(account.localValues)) > 0 && attempt(() => setMock(next)),
    finish: () =>
      attempt(async () => {
        const { records, localValues } = account;
        const progress = indexProgress(records.list('examProgress'));
        if (mock) await records.saveAll(finishedRecords(mock, progress, readClock(localValues)));
        await setMock(null);
      }),
  };
}

/** Read from the clock at each tick, since timers stop while the screen is locked. */
export function useSecondsLeft(mock) {
  const localValues = useAccount()?.localValues;
  const [time, setTime] = useState(() => clockAt(localValues?.get(MOCK_CLOCK), Date.now()).time);
  useEffect(() => {
    const timer = setInterval(() => setTime(readClock(localValues)), 1000);
    return () => clearInterval(timer);
  }, [localValues]);
  return mock && secondsLeft(mock, time);
}
