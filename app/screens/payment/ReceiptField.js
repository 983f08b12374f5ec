import { useTranslation } from 'react-i18next';
import { Notice, PillButton, Stack, Text } from '../../components/kit';
import { IntakeProgress } from '../../components/pages/IntakeProgress';
import { PageSources } from '../../components/pages/PageSources';
import { ReceiptWarnings } from '../../components/pages/ReceiptWarnings';
import { Refusals } from '../../components/pages/Refusals';
import { useFormat } from '../../hooks/useFormat';
import { ReceiptImage } from './ReceiptImage';
import { summaryOf } from './wording';

/** Offers what the receipt says, where the form's `day` and `months` fields hold something else. */
function ReadValues({ payment, day, months }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wantedMonths = payment.months ?? months.value;
  if (!payment.paidOn || (payment.paidOn === day.value && wantedMonths === months.value)) return null;
  const value = [format.day(payment.paidOn), payment.months && summaryOf(t, format, payment)]
    .filter(Boolean)
    .join(' · ');
  function take() {
    day.onChange(payment.paidOn);
    months.onChange(wantedMonths);
  }
  return (
    <PillButton
      testID="receipt-take"
      variant="outline"
      label={t('scan.review.use', { value })}
      onPress={take}
    />
  );
}

/** `receipt` is from useFormReceipt. */
export function ReceiptField({
  receipt: { target, sheets, storing, refusals, read, images, isSlip, drop },
  ...fields
}) {
  const { t } = useTranslation();
  return (
    <Stack gap="$sm">
      <Text variant="label">{t('payment.receipt')}</Text>
      {images.receiptImageId ? <ReceiptImage receipt={images} height={200} /> : null}
      <IntakeProgress {...{ sheets, storing }} />
      <Refusals refusals={refusals} />
      {sheets.some(({ isBlurred }) => isBlurred) ? (
        <Notice tone="warning" title={t('pages.blurred')} text={t('pages.blurredAdvice')} />
      ) : null}
      {isSlip ? <Notice testID="receipt-isSlip" tone="warning" text={t('payment.slip.notAPayment')} /> : null}
      {read ? (
        <>
          <ReceiptWarnings {...read} />
          <ReadValues payment={read.payment} {...fields} />
          <PillButton
            testID="receipt-drop"
            variant="ghost"
            icon="trash"
            label={t('intake.leaveOut')}
            onPress={drop}
          />
        </>
      ) : (
        <PageSources testID="receipt" target={target} />
      )}
    </Stack>
  );
}
