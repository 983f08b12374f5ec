import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Text } from '../../components/kit';
import { LANGUAGES } from '../../../languages/index.js';
import { useAttempt } from '../../hooks/useAttempt';
import { Page } from '../../templates/Page';
import { isTextLarge } from '../../theme/typeScale';
import { Emblem } from './Emblem';

/** All show at once, each in its own words, for those who can't read the rest yet. */
export function LanguageStage({ current, onChoose }) {
  const { t } = useTranslation();
  const [attempt] = useAttempt();
  return (
    <Page>
      <Stack alignItems="center" gap="$sm" paddingVertical="$md">
        <Emblem icon="passport" size={80} />
        <Text variant="heading" level={1} textAlign="center">
          {t('onboarding.welcome.title')}
        </Text>
        <Text tone="muted" textAlign="center">
          {t('onboarding.welcome.text')}
        </Text>
      </Stack>
      <Row gap="$sm" alignItems="center" justifyContent="center">
        <Icon name="language" tone="brand" />
        <Text variant="label">{t('onboarding.welcome.chooseLanguage')}</Text>
      </Row>
      <Row flexWrap="wrap" gap="$sm" alignItems="stretch">
        {LANGUAGES.map(({ code, name, greeting }) => (
          <Stack key={code} flexBasis={isTextLarge() ? '100%' : '45%'} flexGrow={1}>
            <Card
              testID={`language-${code}`}
              paddingHorizontal="$xs"
              gap={0}
              tone={code === current ? 'brand' : undefined}
              onPress={() => attempt(() => onChoose(code))}
            >
              <Text variant="subheading" role={undefined} lang={code} textAlign="center">
                {name}
              </Text>
              <Text variant="caption" lang={code} tone="muted" textAlign="center">
                {greeting}
              </Text>
            </Card>
          </Stack>
        ))}
      </Row>
    </Page>
  );
}
