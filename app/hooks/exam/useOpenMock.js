import { v4 as uuid } from 'uuid';
import { startMock } from '../../../domain/exam/mock.js';
import { useGo } from '../useGo';
import { useRunningMock } from './useRunningMock';

/** A function that opens the running mock, or starts one. */
export function useOpenMock(study) {
  const go = useGo();
  const { mock, begin } = useRunningMock();
  return () => {
    const id = mock?.id ?? uuid();
    if (!mock) begin(startMock({ ...study, id, now: Date.now() }));
    go('ExamMock', { id });
  };
}
