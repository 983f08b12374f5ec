import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../../components/kit/Flash';
import { UNSEEN_RESULT } from '../../../hooks/exam/localKeys';
import { useRunningMock, useSecondsLeft } from '../../../hooks/exam/useRunningMock';
import { useAttempt } from '../../../hooks/useAttempt';
import { useGo } from '../../../hooks/useGo';
import { useLocalValue } from '../../../hooks/records/useLocalValue';

/** Hands in a mock whose time is up and says so, whichever screen is open. Clears one that is already handed in. */
export function MockTimeout() {
  const { t } = useTranslation();
  const go = useGo();
  const [attempt] = useAttempt();
  const [, setUnseenResult] = useLocalValue(UNSEEN_RESULT);
  const { mock, finish } = useRunningMock();
  const isOver = !useSecondsLeft(mock);
  const handedIn = useRef(false);

  async function handIn() {
    if (!(await finish()) || !mock) return;
    showNotice(`${t('exam.timeIsUp')} ${t('exam.seeResult')} ›`, () => go('ExamMock', { id: mock.id }));
    await attempt(() => setUnseenResult(mock.id));
  }
  useEffect(() => {
    if (!isOver || handedIn.current) return;
    handedIn.current = true;
    handIn();
  });
  return null;
}
