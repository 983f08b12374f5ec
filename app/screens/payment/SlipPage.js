import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import { slipPrintout, slipRows } from '../../../domain/payments/printouts.js';
import { noteOfSlip, slipCode } from '../../../domain/payments/slip.js';
import { slipDetailsEdit } from '../../../domain/payments/slipDetails.js';
import { CopyList } from '../../components/CopyList';
import { Card, FoldingSection, PillButton, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { usePrinter } from '../../hooks/files/usePrinter';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { Page } from '../../templates/Page';
import { Figure } from './Figure';
import { RateLine } from './RateLine';
import { summaryOf } from './wording';

const TO_COMPARE = ['Sum', 'Name', 'CBC', 'PayerINN'];
// The widest that a 320-point screen holds.
const CODE_SIZE = 288;

/** A Slip: its QR code, what the bank must show, and each detail to copy. */
export function SlipPage({ slip, situation, slipDetails, warning, onCorrect, onPaid }) {
  const { t } = useTranslation();
  const format = useFormat();
  const print = usePrinter();
  const [attemptPrint, isPrinting] = useAttempt();
  const [attempt] = useAttempt();
  const { saveAll } = useRecordWriter();
  const rows = slipRows(slip).map((row) => ({ ...row, label: t(`payment.slip.rows.${row.name}`) }));

  // Noted once: a payment that arrives from another phone meanwhile must end the request for a receipt.
  const [noting] = useState(() =>
    slipDetailsEdit(situation, { lastSlip: noteOfSlip(slip, situation, slipDetails) }),
  );
  useEffect(() => void attempt(() => saveAll([noting])), [attempt, saveAll, noting]);

  const footer = (
    <PillButton testID="slip-paid" icon="receipt" label={t('payment.slip.addReceipt')} onPress={onPaid} />
  );
  return (
    <Page testID="slip-screen" footer={footer}>
      {warning}
      <Card>
        <Text testID="slip-summary" variant="subheading" textAlign="center">
          {summaryOf(t, format, slip)}
        </Text>
        <Stack
          testID="slip-qr"
          accessible
          role="img"
          aria-label={t('payment.slip.qrCode')}
          alignSelf="center"
        >
          <QRCode value={slipCode(slip)} size={CODE_SIZE} quietZone={14} />
        </Stack>
        <RateLine rate={slip.rate} today={situation.today} />
        <Text>{t('payment.slip.howTo')}</Text>
        <PillButton
          testID="slip-pdf"
          variant="outline"
          icon="download"
          label={t('payment.saveOrSend')}
          busy={isPrinting}
          onPress={() => attemptPrint(async () => print(await slipPrintout(slip)))}
        />
      </Card>
      <Card testID="slip-compare">
        <Text variant="label">{t('payment.slip.compare')}</Text>
        {rows
          .filter(({ name }) => TO_COMPARE.includes(name))
          .map(({ name, labelRu, text }) => (
            <Figure key={name} label={labelRu} value={text} variant="label" lang="ru" />
          ))}
        <Text tone="warning">{t('payment.slip.stopIfOther')}</Text>
      </Card>
      <FoldingSection testID="slip-details" title={t('payment.slip.details')}>
        <CopyList testID="slip" rows={rows} attempt={attempt} />
        <Text variant="caption" tone="muted">
          {t('payment.slip.checkedOn', { day: format.day(slip.checkedOn) })}
        </Text>
      </FoldingSection>
      <Card>
        <Text>{t('payment.slip.notAPayment')}</Text>
        <Figure testID="slip-lastDay" label={t('payment.slip.lastDay')} value={format.day(slip.lastDay)} />
        <Figure label={t('payment.willCover')} value={format.day(slip.coversUntil)} />
        <PillButton
          testID="slip-correct"
          variant="ghost"
          icon="edit"
          label={t(slip.rate.isOwn ? 'payment.slip.correctBoth' : 'payment.slip.correctOktmo')}
          onPress={onCorrect}
        />
      </Card>
    </Page>
  );
}
