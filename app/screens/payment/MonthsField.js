import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '../../components/kit';
import { FieldBox, FieldFrame } from '../../components/kit/FieldFrame';

export function MonthsField({ value, max, onChange, error }) {
  const { t } = useTranslation();
  const step = (name, icon, next) => (
    <IconButton
      isRepeatable
      testID={`months-${name}`}
      icon={icon}
      label={t(`payment.${name}`)}
      disabled={next < 1 || next > max}
      onPress={() => onChange(next)}
    />
  );
  return (
    <FieldFrame label={t('payment.months')} error={error}>
      <FieldBox invalid={error}>
        <Row flex={1}>
          {step('fewer', 'minus', value - 1)}
          <Text testID="months-chosen" variant="large" flex={1} textAlign="center" role="status">
            {t('payment.monthCount', { count: value })}
          </Text>
          {step('more', 'plus', value + 1)}
        </Row>
      </FieldBox>
    </FieldFrame>
  );
}
