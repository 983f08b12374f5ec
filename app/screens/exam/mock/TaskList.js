import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAnswered } from '../../../../domain/exam/marking.js';
import { Dialog, Notice, PillButton, Scroller, Stack, Text } from '../../../components/kit';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { TaskGrid } from './TaskGrid';

function cellOf({ given, flagged }, t) {
  const description = t(isAnswered(given) ? 'exam.answered' : 'exam.noAnswer');
  if (flagged)
    return { tone: 'warning', icon: 'flag', description: `${description}. ${t('exam.modes.flagged')}` };
  return isAnswered(given) ? { tone: 'brand', icon: 'check', description } : { tone: 'muted', description };
}

/** All of a running mock's tasks, and the way to hand it in. No button that hands in lies where the last tap fell. */
export function TaskList({ mock: { tasks, position }, onPick, onHandIn, onClose }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const answered = tasks.filter(({ given }) => isAnswered(given)).length;
  const question = (
    <>
      {answered < tasks.length ? (
        <Notice
          testID="unanswered"
          tone="warning"
          text={t('exam.unanswered', { tasks: tasks.length - answered })}
        />
      ) : null}
      <Text role="alert">{t('exam.handIn.warning')}</Text>
      <PillButton
        testID="hand-in"
        variant={answered < tasks.length ? 'danger' : 'primary'}
        label={t('exam.finish')}
        onPress={onHandIn}
      />
    </>
  );
  return (
    <Dialog title={t(isAsking ? 'exam.handIn.question' : 'exam.allTasks')} onClose={onClose}>
      <Scroller>
        <Stack gap={12}>
          {isAsking ? (
            question
          ) : (
            <TaskGrid cells={tasks.map((task) => cellOf(task, t))} current={position} onPick={onPick} />
          )}
          <PillButton
            testID={isAsking ? 'hand-in-cancel' : 'mock-finish'}
            variant={isAsking ? 'ghost' : 'outline'}
            label={t(isAsking ? 'exam.handIn.back' : 'exam.finish')}
            onPress={() => setAsking(!isAsking)}
          />
        </Stack>
        <Stack minHeight={CONTROL_HEIGHT} justifyContent="center">
          <Text testID="answered" tone="muted" textAlign="center">
            {t('exam.answeredOf', { answered, total: tasks.length })}
          </Text>
        </Stack>
      </Scroller>
    </Dialog>
  );
}
