import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLessonDone } from '../../../../domain/exam/cards.js';
import { daysToExam } from '../../../../domain/exam/study.js';
import { streakOf, todaysSteps } from '../../../../domain/exam/today.js';
import { Badge, Card, Icon, PillButton, Row, Stack, Text, Touchable } from '../../../components/kit';
import { ALPHABET } from '../../../data/exam';
import { useExamPlan } from '../../../hooks/exam/useExamPlan';
import { useOpenMock } from '../../../hooks/exam/useOpenMock';
import { useFormat } from '../../../hooks/useFormat';
import { useGo } from '../../../hooks/useGo';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { ICONS } from './icons';
import { ReadingQuestion } from './ReadingQuestion';

function Step({ step: { name, minutes, isDone }, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable testID={`today-${name}`} onPress={onPress}>
      <Row minHeight={CONTROL_HEIGHT} gap={12}>
        <Icon name={isDone ? 'check' : ICONS[name]} tone={isDone ? 'brand' : 'muted'} />
        <Stack flex={1}>
          <Text variant="label">{t(name === 'mock' ? 'exam.mock' : `exam.parts.${name}`)}</Text>
          <Text variant="caption" tone={isDone ? 'brand' : 'muted'}>
            {isDone ? t('common.done') : t('exam.today.minutes', { minutes })}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

export function TodayCard({ study, forecast }) {
  const { t } = useTranslation();
  const go = useGo();
  const format = useFormat();
  const openMock = useOpenMock(study);
  const [plan, changePlan] = useExamPlan();
  const [asksReading, setAsksReading] = useState(false);
  const steps = todaysSteps(
    study,
    forecast,
    ALPHABET.every((lesson) => isLessonDone(study, lesson)),
  );
  const next = steps.find(({ isDone }) => !isDone);
  const streak = streakOf(study);

  function open(name) {
    if (name === 'mock') openMock();
    else if (name === 'alphabet') go('ExamAlphabet');
    else go('ExamPractice', { step: name });
  }
  const start = ({ name }) =>
    name === 'placement' && plan.readsCyrillic === undefined ? setAsksReading(true) : open(name);
  async function answerReading(readsCyrillic) {
    setAsksReading(false);
    if (await changePlan({ readsCyrillic })) open(readsCyrillic ? 'placement' : 'alphabet');
  }

  return (
    <Card testID="exam-today">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        <Text variant="subheading">{t('exam.today.title')}</Text>
        {streak > 0 ? (
          <Badge testID="streak" tone="brand" label={t('exam.today.streak', { days: streak })} />
        ) : null}
      </Row>
      {study.examDate ? (
        <Text testID="exam-target" variant="caption" tone="muted">
          {t(study.examDate === plan.examDate ? 'exam.today.exam' : 'exam.today.deadline', {
            date: format.day(study.examDate),
            when: format.daysLeft(daysToExam(study)),
          })}
        </Text>
      ) : null}
      {steps.map((step) => (
        <Step key={step.name} step={step} onPress={() => start(step)} />
      ))}
      {next ? (
        <PillButton
          testID="practice-today"
          label={t(next === steps[0] ? 'exam.start' : 'exam.resume')}
          onPress={() => start(next)}
        />
      ) : (
        <Text testID="today-done" variant="label" tone="brand">
          {t('exam.today.done')}
        </Text>
      )}
      {asksReading ? (
        <ReadingQuestion onAnswer={answerReading} onClose={() => setAsksReading(false)} />
      ) : null}
    </Card>
  );
}
