import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentEdition } from '../../../../domain/exam/mock.js';
import { ranOutOfTime } from '../../../../domain/exam/mockClock.js';
import { Card, Dialog, Icon, PillButton, Row, Stack, TAKES_FOCUS, Text } from '../../../components/kit';
import { ITEMS } from '../../../data/exam';
import { UNSEEN_RESULT } from '../../../hooks/exam/localKeys';
import { useAttempt } from '../../../hooks/useAttempt';
import { useGo } from '../../../hooks/useGo';
import { useLocalValue } from '../../../hooks/records/useLocalValue';
import { Page } from '../../../templates/Page';
import { isTextLarge } from '../../../theme/typeScale';
import { lookOf, verdictKey } from '../task/Feedback';
import { WithExamTexts } from '../WithExamTexts';
import { TaskGrid } from './TaskGrid';
import { TaskReview } from './TaskReview';

function PartScore({ part }) {
  const { t } = useTranslation();
  const { tone, icon } = lookOf(part.score >= part.passMark);
  const score = <Text variant="label" tone={tone} flexShrink={0}>{`${part.score}/${part.tasks}`}</Text>;
  const isStacked = isTextLarge();
  return (
    <Row testID={`part-${part.name}`} gap={12}>
      <Icon name={icon} tone={tone} />
      <Stack flex={1}>
        {isStacked ? score : null}
        <Text variant="label">{t(`exam.parts.${part.name}`)}</Text>
        <Text variant="caption" tone="muted">
          {t('exam.passMark', part)}
        </Text>
      </Stack>
      {isStacked ? null : score}
    </Row>
  );
}

export function MockResult({ attempt }) {
  const { t } = useTranslation();
  const go = useGo();
  const [reviewed, setReviewed] = useState(null);
  const [unseenId, setUnseenId] = useLocalValue(UNSEEN_RESULT);
  const [tryTo] = useAttempt();
  useEffect(() => {
    if (unseenId === attempt.id) tryTo(() => setUnseenId(null));
  }, [unseenId, attempt.id, setUnseenId, tryTo]);
  const { passed, parts, tasks } = attempt;
  const { tone } = lookOf(passed);
  const missed = parts
    .filter(({ score, passMark }) => score < passMark)
    .map(({ name }) => t(`exam.parts.${name}`));
  const mistakes = tasks
    .filter(({ item, right }) => !right && currentEdition(item, ITEMS))
    .map(({ item }) => item.id);
  return (
    <Page
      footer={
        mistakes.length > 0 ? (
          <PillButton
            testID="practise-mistakes"
            label={t('exam.practiseMistakes')}
            onPress={() => go('ExamPractice', { ids: mistakes.join() })}
          />
        ) : null
      }
    >
      <Card testID="mock-result" tone={tone}>
        <Text variant="heading" tone={tone} {...TAKES_FOCUS}>
          {t(passed ? 'exam.passed' : 'exam.failed')}
        </Text>
        <Text variant="label" role="status">
          {t('exam.score', attempt)}
        </Text>
        {ranOutOfTime(attempt) ? <Text>{t('exam.timeIsUp')}</Text> : null}
        <Text>{passed ? t('exam.onlyAMock') : t('exam.missed', { parts: missed.join(', ') })}</Text>
      </Card>
      <Card gap={12}>
        {parts.map((part) => (
          <PartScore key={part.name} part={part} />
        ))}
      </Card>
      <Text variant="subheading">{t('exam.review')}</Text>
      <TaskGrid
        cells={tasks.map((task) => ({ ...lookOf(task.right), description: t(verdictKey(task)) }))}
        onPick={setReviewed}
      />
      {reviewed === null ? null : (
        <Dialog
          tall
          title={t('exam.taskOf', { number: reviewed + 1, total: tasks.length })}
          onClose={() => setReviewed(null)}
        >
          <WithExamTexts>
            <TaskReview key={reviewed} task={tasks[reviewed]} />
          </WithExamTexts>
          {reviewed + 1 < tasks.length ? (
            <PillButton
              variant="outline"
              label={t('common.next')}
              onPress={() => setReviewed(reviewed + 1)}
            />
          ) : null}
        </Dialog>
      )}
    </Page>
  );
}
