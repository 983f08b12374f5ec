import { useTranslation } from 'react-i18next';
import { Notice, PillButton } from '../../components/kit';
import { useAccountFull } from '../../hooks/account/useAccountFull';
import { useAttempt } from '../../hooks/useAttempt';

export function AccountFullNotice({ testID }) {
  const { t } = useTranslation();
  const { isFull, resend } = useAccountFull();
  const [attempt] = useAttempt();
  if (!isFull) return null;
  return (
    <Notice
      testID={testID}
      tone="danger"
      title={t('documents.accountFull.title')}
      text={t('documents.accountFull.text')}
    >
      <PillButton
        testID={`${testID}-retry`}
        variant="ghost"
        label={t('common.retry')}
        onPress={() => attempt(resend)}
      />
    </Notice>
  );
}
