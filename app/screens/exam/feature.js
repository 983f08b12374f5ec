import { lazy, Suspense } from 'react';
import { ActivityIndicator } from 'react-native';
import { Stack } from '../../components/kit';
import { useLocalValue } from '../../hooks/useLocalValue';
import { RUNNING_MOCK } from './mock/storageKey';

const LOADING = (
  <Stack flex={1} justifyContent="center">
    <ActivityIndicator size="large" />
  </Stack>
);

// One import() for all screens: code that several chunks share would be moved into the start-up bundle.
function onDemand(name, fallback = LOADING) {
  const Loaded = lazy(async () => ({ default: (await import('./screens'))[name] }));
  return function OnDemand(props) {
    return (
      <Suspense fallback={fallback}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

const MockTimeout = onDemand('MockTimeout', null);

function Companion() {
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
  ],
  Companion,
};
