import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { yearOf } from '../../../domain/calendar/index.js';
import { MAX_PATENT_MONTHS } from '../../../domain/patent/index.js';
import { Row, Stack, Text, Touchable } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { Question } from './YesOrNo';

const COUNTS = Array.from({ length: MAX_PATENT_MONTHS }, (_, index) => index + 1);

/** Asks how many months a receipt pays for, where its sum does not divide by that day's rate. */
export function MonthsQuestion({ item: { payment, rate }, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { paidOn, amountMinor, months } = payment;
  const year = yearOf(paidOn);
  const label = t('intake.months.question');
  return (
    <Question testID="item-months" isAnswered={Boolean(months)}>
      <Text variant="label">{label}</Text>
      <Text variant="caption" tone="muted">
        {rate
          ? t('intake.months.rate', { year, amount: format.money(rate) })
          : t('intake.months.noRate', { year })}
      </Text>
      <Row role="radiogroup" aria-label={label} flexWrap="wrap" gap="$xs">
        {COUNTS.map((count) => (
          <Touchable
            key={count}
            testID={`item-months-${count}`}
            role="radio"
            aria-checked={count === months}
            style={styles.count}
            onPress={() => onAnswer({ months: count })}
          >
            <Stack
              minHeight={CONTROL_HEIGHT}
              alignItems="center"
              justifyContent="center"
              borderRadius="$input"
              borderWidth={1}
              borderColor={count === months ? '$brand' : '$outline'}
              backgroundColor={count === months ? '$brand' : '$card'}
            >
              <Text variant="label" tone={count === months ? 'onBrand' : 'text'}>
                {count}
              </Text>
            </Stack>
          </Touchable>
        ))}
      </Row>
      {rate && amountMinor < months * rate ? (
        <Text testID="item-short" role="alert" variant="caption" tone="danger">
          {t('intake.months.short', { amount: format.money(months * rate - amountMinor) })}
        </Text>
      ) : null}
    </Question>
  );
}

const styles = StyleSheet.create({ count: { flexBasis: '22%', flexGrow: 1 } });
