import moment from 'moment';
import { useMemo } from 'react';
import { indexProgress } from '../../../domain/exam/repeats.js';
import { latestFirst } from '../../../domain/exam/study.js';
import { FACTS, ITEMS } from '../../data/exam';
import { useRecords } from '../records/useRecords';
import { useSituation } from '../situation/useSituation';
import { useToday } from '../situation/useToday';
import { useExamPlan } from './useExamPlan';

/** @returns {import('../../../domain/exam/study.js').Study} */
export function useStudy() {
  const records = useRecords('examProgress');
  const finished = useRecords('examAttempt');
  const today = useToday();
  const [{ examDate: chosenDate, readsCyrillic }] = useExamPlan();
  const step = useSituation().steps.find(({ kind, isOpen }) => kind === 'exam' && isOpen);
  const examDate = [chosenDate, step?.dueDate].find((day) => day >= today);
  const attempts = useMemo(() => latestFirst(finished), [finished]);
  return useMemo(
    () => ({
      items: ITEMS,
      facts: FACTS,
      progress: indexProgress(records),
      attempts,
      now: Date.now(),
      today,
      dayStart: moment(today).valueOf(),
      examDate,
      readsCyrillic,
    }),
    [records, attempts, today, examDate, readsCyrillic],
  );
}
