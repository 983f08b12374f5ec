import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAnswered, isRight } from '../../../../domain/exam/marking.js';
import { progressAfter } from '../../../../domain/exam/progress.js';
import { Card, PillButton, Row, Stack, TAKES_FOCUS, Text } from '../../../components/kit';
import { ProgressBar } from '../../../components/ProgressBar';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';
import { useAttempt } from '../../../hooks/useAttempt';
import { useRecord } from '../../../hooks/records/useRecord';
import { useRecordWriter } from '../../../hooks/records/useRecordWriter';
import { Page } from '../../../templates/Page';
import { Revealed } from '../../../templates/Revealed';
import { CardTask } from '../task/CardTask';
import { Feedback, Transcript } from '../task/Feedback';
import { FlagButton } from '../task/FlagButton';
import { LookUpContext } from '../task/RussianText';
import { Task } from '../task/Task';
import { WordMeanings } from '../task/WordMeanings';
import { MarkedFooter } from './MarkedFooter';

/** One task of a round, from the question to its explanation. Without `givesHints`, help waits for the answer. */
export function PracticeTurn({ item, number, total, givesHints, onNext }) {
  const { t, i18n } = useTranslation();
  const texts = useExamTexts();
  const record = useRecord('examProgress', item.id);
  const { save, update } = useRecordWriter();
  const [attempt] = useAttempt();
  const [turn, setTurn] = useState({});
  const change = (changes) => setTurn((before) => ({ ...before, ...changes }));
  const { given, isMarked, helped, isTranslated, words, timesAskedWhy = 0 } = turn;
  const isCard = item.kind === 'card';
  const isTyping = item.kind === 'typed' && !isMarked;
  const translates = i18n.language !== 'ru' && !isCard && (givesHints || isMarked);
  const right = isRight(item, given);
  const place = t('exam.taskOf', { number, total });

  function mark(answer) {
    change({ given: answer, isMarked: true, words: null });
    const outcome = { right: isRight(item, answer), helped };
    attempt(() => save('examProgress', item.id, progressAfter(record, outcome, Date.now())));
  }

  const footer = isMarked ? (
    <MarkedFooter
      {...{ given, right }}
      onWhy={isCard ? undefined : () => change({ timesAskedWhy: timesAskedWhy + 1 })}
      onNext={() => onNext(right)}
    />
  ) : (
    isTyping && (
      <PillButton
        testID="practice-check"
        variant={isAnswered(given) ? 'primary' : 'outline'}
        label={t(isAnswered(given) ? 'exam.check' : 'exam.dontKnow')}
        onPress={() => mark(given)}
      />
    )
  );
  const lookUp = (tapped) => change({ words: tapped, helped: true });
  const meanings = words ? <WordMeanings words={words} onClose={() => change({ words: null })} /> : null;
  return (
    <LookUpContext value={translates ? { words, lookUp } : null}>
      <Page
        footer={
          meanings || footer ? (
            <>
              {meanings}
              {footer}
            </>
          ) : null
        }
        isFooterPinned={Boolean(meanings)}
      >
        <Row gap="$sm" minHeight={48} marginTop={-8} marginBottom={-4}>
          <Stack flex={1} gap="$xs">
            <Text testID="practice-position" variant="label" role="status" {...TAKES_FOCUS}>
              {place}
            </Text>
            <ProgressBar done={isMarked ? number : number - 1} total={total} label={place} />
          </Stack>
          {isCard ? null : (
            <FlagButton
              flagged={record?.flagged}
              onChange={(flagged) => attempt(() => update('examProgress', item.id, { flagged }))}
            />
          )}
        </Row>
        {isCard ? (
          <CardTask {...{ item, given, isMarked }} onAnswer={mark} />
        ) : (
          <Task
            {...{ item, given, isMarked }}
            onAnswer={isTyping ? (text) => change({ given: text }) : mark}
            translation={translates && (isTranslated || isMarked) ? texts.items[item.id] : undefined}
            player={{ onSlowed: () => change({ helped: true }) }}
            showsQuestion={isMarked}
          />
        )}
        {translates && !isTranslated && !isMarked ? (
          <Stack>
            <PillButton
              testID="translate"
              variant="ghost"
              icon="language"
              label={t('exam.translate')}
              onPress={() => change({ isTranslated: true, helped: true })}
            />
            <Text variant="caption" tone="muted" textAlign="center">
              {t('exam.tapAWord')}
            </Text>
          </Stack>
        ) : null}
        {isMarked && !isCard ? (
          <Stack>
            {timesAskedWhy > 0 ? <Revealed key={timesAskedWhy} /> : null}
            <Card gap="$md">
              <Feedback item={item} right={right} />
              <Transcript clip={item.clip} />
            </Card>
          </Stack>
        ) : null}
      </Page>
    </LookUpContext>
  );
}
