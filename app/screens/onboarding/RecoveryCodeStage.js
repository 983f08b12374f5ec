import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow, Notice, PillButton, Stack, Text } from '../../components/kit';
import { useRecoveryCode } from '../../hooks/account/useRecoveryCode';
import { useAttempt } from '../../hooks/useAttempt';
import { useSession } from '../../hooks/account/useSession';
import { Page } from '../../templates/Page';
import { Emblem } from './Emblem';

export function RecoveryCodeStage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { code, confirm } = useRecoveryCode();
  const [attempt] = useAttempt();
  const [kept, setKept] = useState(false);
  return (
    <Page
      title={t('onboarding.recoveryCode.title')}
      subtitle={t('onboarding.recoveryCode.text')}
      footer={
        <Stack gap="$sm">
          <CheckRow
            testID="recovery-kept"
            label={t('onboarding.recoveryCode.kept')}
            value={kept}
            onChange={setKept}
          />
          <PillButton
            testID="recovery-continue"
            label={t('common.next')}
            disabled={!kept}
            onPress={() => attempt(confirm)}
          />
        </Stack>
      }
    >
      <Card>
        <Stack alignItems="center" gap="$sm">
          <Emblem icon="key" size={56} />
          <Text
            testID="recovery-code"
            variant="subheading"
            role={undefined}
            textAlign="center"
            userSelect="text"
          >
            {code}
          </Text>
          <Text tone="muted" textAlign="center">
            {t('onboarding.recoveryCode.login', { login: user.login })}
          </Text>
        </Stack>
      </Card>
      <Notice tone="warning" text={t('onboarding.recoveryCode.once')} />
    </Page>
  );
}
