import { useTranslation } from 'react-i18next';
import { newestFirst } from '../../../domain/payments/index.js';
import { payablePatent } from '../../../domain/payments/offer.js';
import { Card, EmptyState, Notice, PillButton, Text } from '../../components/kit';
import { useSituation } from '../../hooks/situation/useSituation';
import { useGo } from '../../hooks/useGo';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { StandInChoice } from '../../components/StandInChoice';
import { LapseNotice } from '../../components/situation/LapseNotice';
import { Section } from '../../components/Section';
import { CoverCard } from './CoverCard';
import { LatePaymentNotice } from '../../components/situation/LatePaymentNotice';
import { PayCard } from './PayCard';
import { PaymentRow } from './PaymentRow';
import { ReceiptRequest } from './ReceiptRequest';
import { stateOf } from './wording';

/** A payment whose page never opened cannot have taken money, so it is not listed. */
const wasStarted = ({ enteredByWorker, providerRef }) => enteredByWorker || providerRef;

function Unsettled({ payment }) {
  const { t } = useTranslation();
  const go = useGo();
  const state = stateOf(payment);
  return (
    <Notice
      testID="payment-unsettled"
      tone="warning"
      title={t(`payment.states.${state}`)}
      text={t(`payment.outcomes.${state}`)}
    >
      <PillButton
        testID="payment-unsettled-open"
        label={t('payment.openPayment')}
        onPress={() => go('PaymentDetails', { id: payment.id })}
      />
    </Notice>
  );
}

export function PaymentScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const situation = useSituation();
  const { patent, cover, obstacle } = payablePatent(situation);
  const payments = newestFirst(situation.payments.filter(wasStarted));
  const pending = payments.find(({ state }) => state === 'pending');
  const unsettled = pending ?? (payments[0]?.unanswered ? payments[0] : null);
  const firstMonths = ['failed', 'cancelled'].includes(payments[0]?.state) ? payments[0].months : 1;
  const footer = cover && (
    <PillButton
      testID="payment-elsewhere"
      variant="outline"
      icon="receipt"
      label={t('payment.elsewhere.title')}
      onPress={() => go('PaidElsewhere')}
    />
  );

  return (
    <Page testID="payment-screen" footer={footer}>
      <LatePaymentNotice situation={situation} />
      <ReceiptRequest situation={situation} />
      {obstacle === 'patentIncomplete' ? (
        <EmptyState icon="briefcase" text={t('common.errors.patentIncomplete')}>
          <PillButton
            testID="payment-fill"
            label={t('payment.fillPatent')}
            onPress={() => go('DocumentEdit', { type: 'patent' })}
          />
        </EmptyState>
      ) : (
        <CoverCard {...{ patent, cover, situation }} />
      )}
      {cover?.standing === 'lapsed' ? <LapseNotice mayBePaid={cover.mayBePaid} /> : null}
      {unsettled ? <Unsettled payment={unsettled} /> : null}
      {obstacle === 'patentFullyPaid' ? (
        <Notice testID="payment-full" text={t('common.errors.patentFullyPaid')} />
      ) : null}
      {obstacle || pending ? null : <PayCard key={cover.monthsPaid} {...{ situation, firstMonths }} />}
      <Deferred>
        <Section title={t('payment.list')}>
          <Card>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} {...{ payment, patent, cover }} />
            ))}
            {payments.length === 0 ? <Text tone="muted">{t('payment.noPayments')}</Text> : null}
          </Card>
        </Section>
        <StandInChoice provider="payment" />
      </Deferred>
    </Page>
  );
}
