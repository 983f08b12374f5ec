import { EXAM_PLAN_ID } from '../../../domain/exam/records.js';
import { useAttempt } from '../useAttempt';
import { useRecord } from '../records/useRecord';
import { useRecordWriter } from '../records/useRecordWriter';

const NO_PLAN = {};

/** `{examDate, readsCyrillic, reminderHour}`, and a function that changes some of them. */
export function useExamPlan() {
  const plan = useRecord('examPlan', EXAM_PLAN_ID) ?? NO_PLAN;
  const { update } = useRecordWriter();
  const [attempt] = useAttempt();
  return [plan, (changes) => attempt(() => update('examPlan', EXAM_PLAN_ID, changes))];
}
