import { useTranslation } from 'react-i18next';
import { Card, ListRow, Stack, Text } from '../../components/kit';
import { PaperPicture } from '../../components/papers/PaperPicture';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';

/** The patent's receipts that a search found. Each opens its payment. */
export function FoundReceipts({ payments }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  return (
    <Stack gap="$sm">
      <Text variant="subheading">{t('payment.list')}</Text>
      <Card>
        {payments.map(({ id, paidOn, months, amountMinor, receiptImageId }) => (
          <ListRow
            key={id}
            testID="found-receipt"
            leading={<PaperPicture page={{ documentId: id, imageId: receiptImageId }} />}
            title={format.day(paidOn)}
            subtitle={amountMinor ? format.money(amountMinor) : t('payment.monthCount', { count: months })}
            onPress={() => go('PaymentDetails', { id })}
          />
        ))}
      </Card>
    </Stack>
  );
}
