import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXAM_BLUEPRINT } from '../../../domain/exam/blueprint.js';
import { Card, EmptyState, ListRow, PillButton, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useRecords } from '../../hooks/records/useRecords';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { PartChart } from './PartChart';

const CHARTED_MOCKS = 10;
const PAGE_SIZE = 20;

function AttemptRow({ attempt }) {
  const { t } = useTranslation();
  const go = useGo();
  const { id, mode, topic, passed, finishedAt } = attempt;
  const day = useFormat().day(moment(finishedAt).format('YYYY-MM-DD'));
  const subtitle = `${day} · ${t('exam.score', attempt)}`;
  if (mode === 'practice') {
    return (
      <ListRow
        testID="attempt-practice"
        title={t(topic ? `exam.parts.${topic}` : 'exam.practice')}
        subtitle={subtitle}
      />
    );
  }
  const badge = { label: t(passed ? 'exam.passed' : 'exam.failed'), tone: passed ? 'brand' : 'danger' };
  return (
    <ListRow
      testID="attempt-mock"
      title={t('exam.mock')}
      subtitle={subtitle}
      badge={badge}
      onPress={() => go('ExamMock', { id })}
    />
  );
}

export function PastAttempts() {
  const { t } = useTranslation();
  const go = useGo();
  const [shown, setShown] = useState(PAGE_SIZE);
  const attempts = [...useRecords('examAttempt')].sort(
    (a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt),
  );
  const mocks = attempts
    .filter(({ mode }) => mode === 'mock')
    .slice(0, CHARTED_MOCKS)
    .reverse();
  const scoresIn = (part) =>
    mocks.map(({ parts }) => parts.find(({ name }) => name === part.name)?.score ?? 0);
  if (attempts.length === 0)
    return (
      <Page>
        <EmptyState icon="exam" text={t('exam.noResults')}>
          <PillButton label={t('exam.practise')} onPress={() => go('ExamPractice')} />
        </EmptyState>
      </Page>
    );
  return (
    <Page>
      {mocks.length > 0 ? (
        <Card testID="history-chart">
          <Text variant="caption" tone="muted">
            {t('exam.chart')}
          </Text>
          {EXAM_BLUEPRINT.parts.map((part) => (
            <PartChart key={part.name} part={part} scores={scoresIn(part)} />
          ))}
        </Card>
      ) : null}
      <Card>
        <Deferred after={2}>
          {attempts.slice(0, shown).map((attempt) => (
            <AttemptRow key={attempt.id} attempt={attempt} />
          ))}
        </Deferred>
      </Card>
      {attempts.length > shown ? (
        <PillButton variant="ghost" label={t('exam.showMore')} onPress={() => setShown(shown + PAGE_SIZE)} />
      ) : null}
    </Page>
  );
}
