import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isAnswered, isRight } from '../../../../domain/exam/marking.js';
import { progressAfter } from '../../../../domain/exam/progress.js';
import { Card, PillButton, Row, Scroller, Stack, TAKES_FOCUS, Text } from '../../../components/kit';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAttempt } from '../../../hooks/useAttempt';
import { useRecordWriter } from '../../../hooks/useRecordWriter';
import { Page } from '../../../templates/Page';
import { isTextLarge } from '../../../theme/typeScale';
import { Feedback, Transcript } from '../task/Feedback';
import { FlagButton } from '../task/FlagButton';
import { Task } from '../task/Task';
import { useStudy } from '../useStudy';

export function PracticeRound({ round: { id, items, ...about }, onFinished }) {
  const { t } = useTranslation();
  const { progress } = useStudy();
  const { save } = useRecordWriter();
  const [attempt] = useAttempt();
  const [{ position, score, given, isMarked }, setTurn] = useState({ position: 0, score: 0 });
  const item = items[position];
  const record = progress.get(item.id);

  function mark(answer) {
    const right = isRight(item, answer);
    setTurn({ position, score: score + Number(right), given: answer, isMarked: true });
    attempt(() => save('examProgress', item.id, progressAfter(record, right, Date.now())));
  }

  async function next() {
    if (position + 1 < items.length) return setTurn({ position: position + 1, score });
    const result = {
      ...about,
      mode: 'practice',
      score,
      total: items.length,
      finishedAt: new Date().toISOString(),
    };
    if (await attempt(() => save('examAttempt', id, result))) onFinished(result);
  }

  const place = t('exam.taskOf', { number: position + 1, total: items.length });
  const isTyped = item.kind === 'typed';
  const footer = isMarked ? (
    <>
      <Scroller style={!isTextLarge() && styles.feedback}>
        <Feedback item={item} given={given} right={isRight(item, given)} />
      </Scroller>
      <PillButton testID="practice-next" label={t('common.next')} onPress={next} />
    </>
  ) : (
    isTyped && (
      <PillButton
        testID="practice-check"
        label={t('exam.check')}
        disabled={!isAnswered(given)}
        onPress={() => mark(given)}
      />
    )
  );
  return (
    <Page key={item.id} footer={footer}>
      <Row gap="$sm" marginTop={-8} marginBottom={-4}>
        <Stack flex={1} gap="$xs">
          <Text variant="label" role="status" {...TAKES_FOCUS}>
            {place}
          </Text>
          <ProgressBar done={position + Number(Boolean(isMarked))} total={items.length} label={place} />
        </Stack>
        <FlagButton
          flagged={record?.flagged}
          onChange={(flagged) => attempt(() => save('examProgress', item.id, { ...record, flagged }))}
        />
      </Row>
      <Task
        {...{ item, given, isMarked }}
        onAnswer={isTyped ? (text) => setTurn({ position, score, given: text }) : mark}
      />
      {isMarked && item.clip ? (
        <Card>
          <Transcript clip={item.clip} />
        </Card>
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({ feedback: { maxHeight: 190 } });
