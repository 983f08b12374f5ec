import { useTranslation } from 'react-i18next';
import { isPaymentFor } from '../../../domain/patent/index.js';
import { payablePatent } from '../../../domain/payments/offer.js';
import { Card, EmptyState, Notice, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useSituation } from '../../hooks/situation/useSituation';
import { useFormat } from '../../hooks/useFormat';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useServerAction } from '../../hooks/server/useServerAction';
import { Page } from '../../templates/Page';
import { StandInChoice } from '../../components/StandInChoice';
import { Figure } from './Figure';
import { useGatewayPage } from './gatewayPage';
import { LatePaymentNotice } from '../../components/situation/LatePaymentNotice';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptImage } from './ReceiptImage';
import { dateOf, STATE_TONES, stateOf, summaryOf, uncountedText } from './wording';

function PendingActions({ id, onOpenPage }) {
  const { t } = useTranslation();
  const post = useServerAction('patentPayment');
  const [attempt, busy] = useAttempt();
  return (
    <>
      <PillButton testID="payment-open-page" label={t('payment.details.openPage')} onPress={onOpenPage} />
      <PillButton
        testID="payment-cancel"
        variant="ghost"
        label={t('payment.details.cancel')}
        busy={busy}
        onPress={() => attempt(() => post(`/payments/${id}/cancel`))}
      />
    </>
  );
}

function EntryActions({ payment, patent, navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const [attempt] = useAttempt();
  const { id } = payment;

  async function remove() {
    const agreed = await confirm({
      title: t('payment.details.deleteTitle'),
      message: t('payment.details.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed && (await attempt(() => writer.remove('manualPayment', id)))) navigation.popTo('Payment');
  }

  return (
    <>
      {patent?.issueDate && isPaymentFor(patent, payment) ? (
        <PillButton
          testID="payment-correct"
          icon="edit"
          label={t('payment.details.correct')}
          onPress={() => navigation.replace('PaidElsewhere', { id })}
        />
      ) : null}
      <PillButton testID="payment-delete" variant="danger" label={t('common.delete')} onPress={remove} />
    </>
  );
}

function Particulars({ payment, patent, cover }) {
  const { t } = useTranslation();
  const format = useFormat();
  const uncounted = uncountedText(t, payment, patent, cover);
  return (
    <Card gap="$xs">
      <Text variant="subheading">{summaryOf(t, format, payment)}</Text>
      <Text>{dateOf(format, payment)}</Text>
      <Text tone="muted">{t('payment.patent', { number: payment.patentNumber })}</Text>
      {payment.providerRef ? (
        <Figure label={t('payment.details.reference')} value={payment.providerRef} />
      ) : null}
      {uncounted ? <Text tone="warning">{uncounted}</Text> : null}
      {payment.state === 'paid' && cover && !uncounted ? (
        <Text testID="payment-now-through" variant="label">
          {t('documents.expiry.paidThrough', { day: format.day(cover.paidThrough) })}
        </Text>
      ) : null}
    </Card>
  );
}

/** One payment: where it waits for its answer, its result, and its receipt. */
export function PaymentDetailsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const situation = useSituation();
  const payment = situation.payments.find(({ id }) => id === route.params?.id);
  const { open, page } = useGatewayPage(payment?.paymentUrl, route.params?.openPage);
  const back = (label) => (
    <PillButton testID="payment-back" label={label} onPress={() => navigation.popTo('Payment')} />
  );
  if (page) return page;
  if (!payment) {
    return (
      <Page>
        <EmptyState icon="receipt" text={t('payment.details.gone')}>
          {back(t('common.back'))}
        </EmptyState>
      </Page>
    );
  }

  const { patent, cover } = payablePatent(situation);
  const state = stateOf(payment);
  const footers = {
    pending: <PendingActions id={payment.id} onOpenPage={open} />,
    entered: <EntryActions {...{ payment, patent, navigation }} />,
    failed: back(t('common.retry')),
  };
  return (
    <Page testID="payment-details" footer={footers[state] ?? back(t('common.done'))}>
      <Card testID={`payment-${state}`} tone={STATE_TONES[state]}>
        <Text variant="heading" role="status" tone={STATE_TONES[state]}>
          {t(`payment.states.${state}`)}
        </Text>
        <Text>{t(`payment.outcomes.${state}`)}</Text>
      </Card>
      {payment.state === 'paid' ? <LatePaymentNotice situation={situation} /> : null}
      <Particulars {...{ payment, patent, cover }} />
      {payment.receiptImageId ? (
        <>
          <ReceiptImage receipt={payment} height={340} />
          <ReceiptActions payment={payment} />
        </>
      ) : null}
      {state === 'paid' && !payment.receiptImageId ? (
        <Notice text={t('payment.details.noReceiptYet')} />
      ) : null}
      {state === 'pending' ? <StandInChoice provider="payment" /> : null}
    </Page>
  );
}
