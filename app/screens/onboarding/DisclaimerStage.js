import { useTranslation } from 'react-i18next';
import { Beside, Card, PillButton, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { Page } from '../../templates/Page';
import { ChangeLanguageButton } from './ChangeLanguageButton';
import { Emblem } from './Emblem';

const POINTS = [
  { key: 'privateService', icon: 'info' },
  { key: 'authorities', icon: 'building' },
  { key: 'information', icon: 'calendar' },
  { key: 'data', icon: 'shield' },
];

export function DisclaimerStage({ onAccept, onChangeLanguage }) {
  const { t } = useTranslation();
  const [attempt, busy] = useAttempt();
  return (
    <Page
      title={t('onboarding.disclaimer.title')}
      footer={
        <>
          <PillButton
            testID="disclaimer-accept"
            label={t('onboarding.disclaimer.accept')}
            busy={busy}
            onPress={() => attempt(onAccept)}
          />
          <ChangeLanguageButton onPress={onChangeLanguage} />
        </>
      }
    >
      <Card>
        <Stack gap="$md">
          {POINTS.map(({ key, icon }) => (
            <Beside key={key} alignItems="flex-start" picture={<Emblem icon={icon} />}>
              <Text variant="label">{t(`onboarding.disclaimer.${key}.title`)}</Text>
              <Text tone="muted">{t(`onboarding.disclaimer.${key}.text`)}</Text>
            </Beside>
          ))}
        </Stack>
      </Card>
    </Page>
  );
}
