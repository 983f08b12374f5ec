import { RUNNING_MOCK } from '../../hooks/exam/localKeys';
import { useLocalValue } from '../../hooks/records/useLocalValue';
import { createOnDemand } from '../createOnDemand';

// A chunk of its own, since it holds the question bank.
const { onDemand, prepare } = createOnDemand(() => import('./screens'));

const MockTimeout = onDemand('MockTimeout', null);

function BackgroundTask() {
  const [mock] = useLocalValue(RUNNING_MOCK);
  return mock ? <MockTimeout /> : null;
}

export default {
  routes: [
    { name: 'Exam', path: 'exam', screen: onDemand('ExamScreen') },
    {
      name: 'ExamPractice',
      path: 'exam/practice',
      titleKey: 'exam.practice',
      screen: onDemand('PracticeScreen'),
    },
    { name: 'ExamMock', path: 'exam/mock/:id', titleKey: 'exam.mock', screen: onDemand('MockScreen') },
    {
      name: 'ExamHistory',
      path: 'exam/results',
      titleKey: 'exam.results',
      screen: onDemand('PastAttempts'),
    },
    {
      name: 'ExamLessons',
      path: 'exam/lessons',
      titleKey: 'exam.lessons',
      screen: onDemand('LessonsScreen'),
    },
    {
      name: 'ExamAlphabet',
      path: 'exam/alphabet',
      titleKey: 'exam.parts.alphabet',
      screen: onDemand('AlphabetScreen'),
    },
  ],
  BackgroundTask,
  prepare,
};
