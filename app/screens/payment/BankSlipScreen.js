import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payablePatent } from '../../../domain/payments/offer.js';
import { SLIP_ID } from '../../../domain/payments/records.js';
import { slipFor } from '../../../domain/payments/slip.js';
import { scannedForPatent } from '../../../domain/payments/slipDetails.js';
import { isOtherPayee, treasuryInForce } from '../../../domain/payments/treasury.js';
import { EmptyState, Notice } from '../../components/kit';
import { useSlipDetails } from '../../hooks/payment/useSlipDetails';
import { useRecord } from '../../hooks/records/useRecord';
import { useSituation } from '../../hooks/situation/useSituation';
import { errorText } from '../../i18n/errorText';
import { Page } from '../../templates/Page';
import { SlipDetailsForm } from './SlipDetailsForm';
import { SlipPage } from './SlipPage';

function obstacleToSlip(situation) {
  if (situation.payments.some(({ state }) => state === 'pending')) return 'paymentPending';
  return payablePatent(situation).obstacle ?? (treasuryInForce(situation) ? null : 'noTreasury');
}

/** The slip for `months`, after a form for whatever it still lacks. Needs no network. */
export function BankSlipScreen({ route, navigation }) {
  const { t } = useTranslation();
  const situation = useSituation();
  const slipDetails = useSlipDetails();
  const lastScanned = useRecord('paymentSlip', SLIP_ID);
  const [isCorrecting, setCorrecting] = useState(false);
  const obstacle = obstacleToSlip(situation);
  if (obstacle) {
    return (
      <Page>
        <EmptyState icon="briefcase" text={errorText(t, obstacle)} />
      </Page>
    );
  }

  const slip = slipFor(Number(route.params?.months), situation, slipDetails);
  const scanned = scannedForPatent(lastScanned, situation);
  const warning = isOtherPayee(scanned?.payee, situation) ? (
    <Notice testID="slip-otherPayee" tone="warning" text={t('intake.warnings.otherPayee')} />
  ) : null;
  return slip && !isCorrecting ? (
    <SlipPage
      {...{ slip, situation, slipDetails, warning }}
      onCorrect={() => setCorrecting(true)}
      onPaid={() => navigation.replace('PaidElsewhere', { isForSlip: true })}
    />
  ) : (
    <SlipDetailsForm {...{ situation, slipDetails, scanned, warning }} onSaved={() => setCorrecting(false)} />
  );
}
