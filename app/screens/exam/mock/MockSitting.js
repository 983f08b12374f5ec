import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withTask } from '../../../../domain/exam/mock.js';
import { IconButton, PillButton, Row, Stack, TAKES_FOCUS, Text } from '../../../components/kit';
import { Page } from '../../../templates/Page';
import { Revealed } from '../../../templates/Revealed';
import { FlagButton } from '../task/FlagButton';
import { Task } from '../task/Task';
import { Countdown } from './Countdown';
import { TaskList } from './TaskList';

export function MockSitting({ mock, store, finish }) {
  const { t } = useTranslation();
  const [showsGrid, setShowsGrid] = useState(false);
  const { tasks, position, plays } = mock;
  const { item, given, flagged } = tasks[position];
  const examRules = {
    isHeard: plays[item.clip] > 0,
    onHeard: () => store({ ...mock, plays: { ...plays, [item.clip]: 1 } }),
  };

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
      <Page footer={footer}>
        <Stack marginVertical={-8}>
          <Revealed key={position} />
          <Row gap={12}>
            <Countdown mock={mock} />
            <Text testID="mock-position" role="status" {...TAKES_FOCUS} variant="label" flex={1}>
              {t('exam.taskOf', { number: position + 1, total: tasks.length })}
            </Text>
            <FlagButton flagged={flagged} onChange={(value) => store(withTask(mock, { flagged: value }))} />
          </Row>
        </Stack>
        {/* The two tasks on one clip share a player, so that the clip plays on between them. */}
        <Task
          key={item.clip ?? item.id}
          item={item}
          given={given}
          onAnswer={(answer) => store(withTask(mock, { given: answer }))}
          player={{ examRules }}
        />
      </Page>
      {showsGrid ? (
        <TaskList mock={mock} onPick={moveTo} onHandIn={finish} onClose={() => setShowsGrid(false)} />
      ) : null}
    </>
  );
}
