import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Stack } from '../../components/kit';
import { useLocalValue } from '../../hooks/useLocalValue';
import { RUNNING_MOCK } from './mock/storageKey';

const LOADING = (
  <Stack flex={1} justifyContent="center">
    <ActivityIndicator size="large" />
  </Stack>
);

let loadedScreens = null;

// One import() for all screens: code that several chunks share would be moved into the start-up bundle.
// Not React.lazy, whose fallback stays for 300 ms on each screen even when the code is already here.
function onDemand(name, fallback = LOADING) {
  return function OnDemand(props) {
    const [{ screens, error }, setOutcome] = useState({ screens: loadedScreens });
    useEffect(() => {
      if (screens) return;
      import('./screens').then(
        (loaded) => {
          loadedScreens = loaded;
          setOutcome({ screens: loaded });
        },
        (failure) => setOutcome({ error: failure }),
      );
    }, [screens]);
    if (error) throw error;
    const Screen = screens?.[name];
    return Screen ? <Screen {...props} /> : fallback;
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
