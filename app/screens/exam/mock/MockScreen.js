import { useTranslation } from 'react-i18next';
import { EmptyState, PillButton } from '../../../components/kit';
import { useRunningMock } from '../../../hooks/exam/useRunningMock';
import { useGo } from '../../../hooks/useGo';
import { useRecord } from '../../../hooks/records/useRecord';
import { Page } from '../../../templates/Page';
import { MockResult } from './MockResult';
import { MockSitting } from './MockSitting';

/** One address shows a mock while it runs and its result afterwards. */
export function MockScreen({ route: { params } }) {
  const { t } = useTranslation();
  const go = useGo();
  const running = useRunningMock();
  const attempt = useRecord('examAttempt', params.id);
  if (attempt?.mode === 'mock') return <MockResult attempt={attempt} />;
  if (running.mock?.id === params.id) return <MockSitting {...running} />;
  return (
    <Page>
      <EmptyState icon="exam" text={t('exam.noSuchMock')}>
        <PillButton label={t('common.tabs.Exam')} onPress={() => go('Exam')} />
      </EmptyState>
    </Page>
  );
}
