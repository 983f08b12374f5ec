import { useEffect, useState } from 'react';
import { finishedRecords, secondsLeft } from '../../../../domain/exam/mock.js';
import { useAttempt } from '../../../hooks/useAttempt';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { useRecord } from '../../../hooks/useRecord';
import { useRecordWriter } from '../../../hooks/useRecordWriter';
import { useStudy } from '../useStudy';
import { RUNNING_MOCK } from './storageKey';

/** The mock in progress on this phone. Every change is stored at once, so a killed app resumes. */
export function useRunningMock() {
  const [stored, setMock] = useLocalValue(RUNNING_MOCK);
  // An app killed while finishing leaves behind a mock that is already an attempt.
  const mock = useRecord('examAttempt', stored?.id) ? undefined : stored;
  const { progress } = useStudy();
  const { saveAll } = useRecordWriter();
  const [attempt] = useAttempt();
  return {
    mock,
    store: (next) => secondsLeft(next, Date.now()) > 0 && attempt(() => setMock(next)),
    finish: () =>
      attempt(async () => {
        if (mock) await saveAll(finishedRecords(mock, progress, Date.now()));
        await setMock(null);
      }),
  };
}

/** Read from the clock at each tick, since timers stop while the screen is locked. */
export function useSecondsLeft(mock) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return mock && secondsLeft(mock, now);
}
