import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLAYS_PER_CLIP } from '../../../../domain/exam/blueprint.js';
import { isAnswered } from '../../../../domain/exam/marking.js';
import { withTask } from '../../../../domain/exam/mock.js';
import {
  Dialog,
  IconButton,
  Notice,
  PillButton,
  Row,
  Scroller,
  Stack,
  TAKES_FOCUS,
  Text,
} from '../../../components/kit';
import { Page } from '../../../templates/Page';
import { FlagButton } from '../task/FlagButton';
import { Task } from '../task/Task';
import { Countdown } from './Countdown';
import { TaskGrid } from './TaskGrid';

function cellOf({ given, flagged }, t) {
  const description = t(isAnswered(given) ? 'exam.answered' : 'exam.noAnswer');
  if (flagged)
    return { tone: 'warning', icon: 'flag', description: `${description}. ${t('exam.modes.flagged')}` };
  return isAnswered(given) ? { tone: 'brand', icon: 'check', description } : { tone: 'muted', description };
}

export function MockSitting({ mock, store, finish }) {
  const { t } = useTranslation();
  const [showsGrid, setShowsGrid] = useState(false);
  const { tasks, position, plays } = mock;
  const { item, given, flagged } = tasks[position];
  const played = plays[item.clip] ?? 0;
  const unanswered = tasks.filter((task) => !isAnswered(task.given)).length;

  function moveTo(next) {
    setShowsGrid(false);
    store({ ...mock, position: next });
  }

  const footer = (
    <Row gap="$sm">
      <IconButton
        testID="mock-previous"
        icon="back"
        label={t('common.back')}
        disabled={position === 0}
        onPress={() => moveTo(position - 1)}
      />
      <IconButton
        testID="mock-grid"
        icon="grid"
        label={t('exam.allTasks')}
        onPress={() => setShowsGrid(true)}
      />
      <Stack flex={1}>
        <PillButton
          testID="mock-next"
          label={t('common.next')}
          onPress={() => (position + 1 < tasks.length ? moveTo(position + 1) : setShowsGrid(true))}
        />
      </Stack>
    </Row>
  );
  return (
    <>
      {/* The two tasks on one clip share a page, so that the clip plays on between them. */}
      <Page key={item.clip ?? item.id} footer={footer}>
        <Row gap={12} marginVertical={-8}>
          <Countdown mock={mock} />
          <Text testID="mock-position" role="status" {...TAKES_FOCUS} variant="label" flex={1}>
            {t('exam.taskOf', { number: position + 1, total: tasks.length })}
          </Text>
          <FlagButton flagged={flagged} onChange={(value) => store(withTask(mock, { flagged: value }))} />
        </Row>
        <Task
          item={item}
          given={given}
          onAnswer={(answer) => store(withTask(mock, { given: answer }))}
          examRules={{
            playsLeft: PLAYS_PER_CLIP - played,
            onPlay: () => store({ ...mock, plays: { ...plays, [item.clip]: played + 1 } }),
          }}
        />
      </Page>
      {showsGrid ? (
        <Dialog title={t('exam.allTasks')} onClose={() => setShowsGrid(false)}>
          <Scroller>
            <Stack gap={12}>
              <TaskGrid cells={tasks.map((task) => cellOf(task, t))} current={position} onPick={moveTo} />
              {unanswered > 0 ? (
                <Notice
                  testID="unanswered"
                  tone="warning"
                  text={t('exam.unanswered', { tasks: unanswered })}
                />
              ) : null}
            </Stack>
          </Scroller>
          <PillButton
            testID="mock-finish"
            variant={unanswered > 0 ? 'danger' : 'primary'}
            label={t('exam.finish')}
            onPress={finish}
          />
        </Dialog>
      ) : null}
    </>
  );
}
