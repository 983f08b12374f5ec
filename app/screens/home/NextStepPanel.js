import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow, PillButton, Row, Stack, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { isTextLarge } from '../../theme/typeScale';
import { STEP_SIGNS } from '../path/signage';
import { StepBadges } from '../path/StepBadges';
import { StepDates } from '../path/StepDates';
import { StepName } from '../path/StepName';

export function NextStepPanel({ step }) {
  const { t } = useTranslation();
  const go = useGo();
  if (!step) {
    return (
      <Card testID="all-done">
        <ListRow icon="check" title={t('home.allDone.title')} subtitle={t('home.allDone.text')} />
      </Card>
    );
  }
  const tone = step.state === 'overdue' ? 'danger' : 'brand';
  return (
    <Card testID="next-step" gap={12} borderWidth={2} borderColor={tone === 'danger' ? '$danger' : '$accent'}>
      <Row gap="$sm" alignItems="flex-start">
        <Stack flex={1}>
          <Text variant="label" tone={tone}>
            {t('home.nextStep')}
          </Text>
          <StepName kind={step.kind} variant="heading" />
        </Stack>
        {isTextLarge() ? null : (
          <Stack backgroundColor={`$${tone}Tint`} borderRadius="$true" padding={10}>
            <Icon name={STEP_SIGNS[step.kind].icon} tone={tone} size={28} />
          </Stack>
        )}
      </Row>
      <StepDates step={step} variant="label" />
      <StepBadges step={step} />
      <PillButton
        testID="next-step-open"
        label={t('home.openStep')}
        onPress={() => go('PathStep', { kind: step.kind })}
      />
    </Card>
  );
}
