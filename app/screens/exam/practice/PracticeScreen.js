import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { buildRound } from '../../../../domain/exam/practice.js';
import { Card, EmptyState, PillButton, Ring, TAKES_FOCUS, Text } from '../../../components/kit';
import { useGo } from '../../../hooks/useGo';
import { Page } from '../../../templates/Page';
import { useStudy } from '../useStudy';
import { PracticeRound } from './PracticeRound';

/** Params: `mode`, `scope`, or `ids` joined by commas. */
export function PracticeScreen({ route }) {
  const { t } = useTranslation();
  const go = useGo();
  const study = useStudy();
  const { mode, scope, ids } = route.params ?? {};
  const newRound = () => ({
    id: uuid(),
    topic: scope,
    startedAt: new Date().toISOString(),
    items: buildRound(study, { mode, scope, ids: ids?.split(',') }),
  });
  const [round, setRound] = useState(newRound);
  const [result, setResult] = useState(null);
  const leave = (
    <PillButton
      testID="practice-leave"
      variant="outline"
      label={t('common.done')}
      onPress={() => go('Exam')}
    />
  );

  if (round.items.length === 0)
    return (
      <Page>
        <EmptyState icon="check" text={t('exam.nothingToPractise')}>
          {leave}
        </EmptyState>
      </Page>
    );
  if (!result) return <PracticeRound key={round.id} round={round} onFinished={setResult} />;

  function again() {
    setRound(newRound());
    setResult(null);
  }
  return (
    <Page>
      <Card alignItems="center">
        <Ring percent={Math.round((100 * result.score) / result.total)} label={t('exam.score', result)} />
        <Text testID="round-score" variant="heading" role="status" {...TAKES_FOCUS}>
          {t('exam.score', result)}
        </Text>
        <Text tone="muted" textAlign="center">
          {t('exam.roundDone')}
        </Text>
      </Card>
      <PillButton testID="practice-again" label={t('exam.anotherRound')} onPress={again} />
      {leave}
    </Page>
  );
}
