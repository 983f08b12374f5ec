import { useTranslation } from 'react-i18next';
import { Notice, PillButton } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { Page } from '../../templates/Page';

export function StoreLostStage({ onContinue }) {
  const { t } = useTranslation();
  const [attempt, busy] = useAttempt();
  return (
    <Page
      title={t('onboarding.storeLost.title')}
      subtitle={t('onboarding.storeLost.text')}
      footer={
        <PillButton
          testID="store-lost-continue"
          label={t('common.next')}
          busy={busy}
          onPress={() => attempt(onContinue)}
        />
      }
    >
      <Notice tone="warning" text={t('onboarding.storeLost.gone')} />
    </Page>
  );
}
