import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { withShuffledOptions } from '../../../../domain/exam/shuffle.js';
import { EmptyState, PillButton } from '../../../components/kit';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';
import { useStudy } from '../../../hooks/exam/useStudy';
import { useAttempt } from '../../../hooks/useAttempt';
import { useGo } from '../../../hooks/useGo';
import { useRecordWriter } from '../../../hooks/records/useRecordWriter';
import { Page } from '../../../templates/Page';
import { WithExamTexts } from '../WithExamTexts';
import { PracticeTurn } from './PracticeTurn';
import { RoundResult } from './RoundResult';
import { roundFor } from './rounds';

const started = (round) => ({ ...round, id: uuid(), startedAt: new Date().toISOString(), outcomes: [] });

function Practice({ params }) {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const learner = { study: useStudy(), texts: useExamTexts(), language: i18n.language };
  const { save } = useRecordWriter();
  const [attempt] = useAttempt();
  const newRound = () => started(roundFor(params, learner));
  const [round, setRound] = useState(newRound);
  const { id, topic, startedAt, items, outcomes } = round;
  const total = items.length;
  const isPlacement = topic === 'placement';
  const leave = () => go('Exam');

  async function next(right) {
    const all = [...outcomes, right];
    if (all.length === total) {
      const times = { startedAt, finishedAt: new Date().toISOString() };
      const result = { mode: 'practice', topic, score: all.filter(Boolean).length, total, ...times };
      if (!(await attempt(() => save('examAttempt', id, result)))) return;
    }
    setRound({ ...round, outcomes: all });
  }

  if (total === 0)
    return (
      <Page>
        <EmptyState icon="check" text={t('exam.nothingToPractise')}>
          <PillButton testID="practice-leave" variant="outline" label={t('common.done')} onPress={leave} />
        </EmptyState>
      </Page>
    );
  const item = items[outcomes.length];
  if (item)
    return (
      <PracticeTurn
        key={item.id}
        {...{ item, total }}
        number={outcomes.length + 1}
        givesHints={!isPlacement}
        onNext={next}
      />
    );

  const mistakes = items.filter((_, index) => !outcomes[index]);
  const repeat = () =>
    setRound(started({ items: mistakes.map((each) => withShuffledOptions(each, Math.random)) }));
  return (
    <RoundResult
      {...{ total, mistakes }}
      onRepeatMistakes={repeat}
      onAgain={params.step === 'placement' ? undefined : () => setRound(newRound())}
      onLeave={leave}
    />
  );
}

export function PracticeScreen({ route: { params = {} } }) {
  return (
    <WithExamTexts>
      <Practice params={params} />
    </WithExamTexts>
  );
}
