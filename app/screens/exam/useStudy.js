import { useMemo } from 'react';
import { indexProgress } from '../../../domain/exam/progress.js';
import { EXAM_PLAN_ID } from '../../../domain/exam/records.js';
import { ITEMS } from '../../data/exam';
import { useRecord } from '../../hooks/useRecord';
import { useRecords } from '../../hooks/useRecords';

/** What the rules in domain/exam need to know about this learner. */
export function useStudy() {
  const records = useRecords('examProgress');
  const progress = useMemo(() => indexProgress(records), [records]);
  return { items: ITEMS, progress, examDate: useRecord('examPlan', EXAM_PLAN_ID)?.examDate, now: Date.now() };
}
