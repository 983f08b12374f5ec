import { useTranslation } from 'react-i18next';
import { Notice, PillButton } from '../../../components/kit';
import { UNSEEN_RESULT } from '../../../hooks/exam/localKeys';
import { useGo } from '../../../hooks/useGo';
import { useLocalValue } from '../../../hooks/records/useLocalValue';

/** Stays until the result of a mock that ran out of time has been opened. */
export function UnseenResult() {
  const { t } = useTranslation();
  const go = useGo();
  const [id] = useLocalValue(UNSEEN_RESULT);
  if (!id) return null;
  return (
    <Notice testID="mock-timed-out" tone="warning" text={t('exam.timeIsUp')}>
      <PillButton
        testID="see-result"
        variant="outline"
        label={t('exam.seeResult')}
        onPress={() => go('ExamMock', { id })}
      />
    </Notice>
  );
}
