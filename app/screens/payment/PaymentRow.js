import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { dateOf, STATE_TONES, stateOf, summaryOf, uncountedText } from './wording';

export function PaymentRow({ payment, patent, cover }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const state = stateOf(payment);
  const uncounted = uncountedText(t, payment, patent, cover);
  const date = dateOf(format, payment);
  return (
    <ListRow
      testID={`payment-row-${state}`}
      title={summaryOf(t, format, payment)}
      subtitle={payment.receiptImageId ? `${date} · ${t('payment.receipt')}` : date}
      badge={{ label: t(`payment.states.${state}`), tone: STATE_TONES[state] }}
      onPress={() => go('PaymentDetails', { id: payment.id })}
    >
      {uncounted ? (
        <Text variant="caption" tone="muted">
          {uncounted}
        </Text>
      ) : null}
    </ListRow>
  );
}
