import { v4 as uuid } from 'uuid';
import { startMock } from '../../../domain/exam/mock.js';
import { clockAt } from '../../../domain/exam/mockClock.js';
import { useAccount } from '../useAccount';
import { useAttempt } from '../useAttempt';
import { useGo } from '../useGo';
import { MOCK_CLOCK, RUNNING_MOCK } from './localKeys';

/** A function that opens the running mock, or starts one. Its user is not drawn again at each answer. */
export function useOpenMock(study) {
  const go = useGo();
  const localValues = useAccount()?.localValues;
  const [attempt] = useAttempt();

  function begin() {
    const now = Date.now();
    const mock = startMock({ ...study, id: uuid(), now });
    attempt(() =>
      Promise.all([localValues.set(MOCK_CLOCK, clockAt(null, now)), localValues.set(RUNNING_MOCK, mock)]),
    );
    return mock;
  }
  return () => go('ExamMock', { id: (localValues.get(RUNNING_MOCK) ?? begin()).id });
}
