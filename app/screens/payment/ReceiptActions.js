import { useTranslation } from 'react-i18next';
import { receiptPrintout } from '../../../domain/payments/printouts.js';
import { receiptImageIdsOf, receiptRemoval } from '../../../domain/payments/receipts.js';
import { PillButton, Stack } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { usePrintableImages } from '../../hooks/backup/usePrintableImages';
import { usePrinter } from '../../hooks/files/usePrinter';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { codedError } from '../../utils/codedError';

/** A receipt can leave as a PDF. Only one that the worker added can be removed: the gateway's is the server's record. */
export function ReceiptActions({ payment }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const print = usePrinter();
  const printableImages = usePrintableImages();
  const [attempt, busy] = useAttempt();
  const [saveEdits] = useSaveEdits();

  async function makePdf() {
    const uris = [...(await printableImages(receiptImageIdsOf(payment))).values()];
    if (!uris.every(Boolean)) throw codedError('receiptNotHere');
    await print(receiptPrintout(payment, uris));
  }

  async function remove() {
    const agreed = await confirm({
      title: t('payment.details.removeReceipt'),
      message: t('payment.details.removeReceiptText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) await saveEdits([receiptRemoval(payment)]);
  }

  return (
    <Stack gap="$sm">
      <PillButton
        testID="receipt-pdf"
        variant="outline"
        icon="download"
        label={t('payment.saveOrSend')}
        busy={busy}
        onPress={() => attempt(makePdf)}
      />
      {payment.enteredByWorker ? (
        <PillButton
          testID="receipt-remove"
          variant="ghost"
          icon="trash"
          label={t('payment.details.removeReceipt')}
          onPress={remove}
        />
      ) : null}
    </Stack>
  );
}
