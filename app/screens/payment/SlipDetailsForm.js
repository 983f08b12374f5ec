import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { yearOf } from '../../../domain/calendar/index.js';
import { moneyText } from '../../../domain/intake/money.js';
import { payerGaps, slipRate } from '../../../domain/payments/slip.js';
import {
  oktmoOnPapers,
  readOktmo,
  readOwnRate,
  slipDetailsEdit,
} from '../../../domain/payments/slipDetails.js';
import { Card, PillButton, Text, TextField } from '../../components/kit';
import { fieldLabel } from '../../components/papers/wording';
import { useGaps } from '../../hooks/useGaps';
import { useGo } from '../../hooks/useGo';
import { useLeaving } from '../../hooks/useLeaving';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { GapFields } from '../../templates/GapFields';
import { Page } from '../../templates/Page';
import { FormFault } from './FormFault';

/** Asks once for what a slip needs and the app lacks. What was read from the `scanned` slip is only suggested. */
export function SlipDetailsForm({ situation, slipDetails, scanned, warning, onSaved }) {
  const { t } = useTranslation();
  const go = useGo();
  const [saveEdits, busy] = useSaveEdits();
  const [isChecked, setChecked] = useState(false);
  const [typed, setTyped] = useState({});
  const gaps = useGaps(payerGaps(situation), { 'inn-number': scanned?.payerInn });
  useLeaving({ isDirty: gaps.isDirty || Object.keys(typed).length > 0 });

  const rate = slipRate(situation, slipDetails);
  const onPapers = oktmoOnPapers(scanned, situation);
  const texts = {
    oktmo: slipDetails?.oktmo ?? onPapers ?? '',
    monthlySum: rate ? moneyText(rate.monthlyKopecks) : '',
    ...typed,
  };
  const oktmo = readOktmo(texts.oktmo);
  const ownRate = !rate || rate.isOwn ? readOwnRate(texts.monthlySum, situation) : null;
  const isSound = gaps.isSound && !oktmo.problem && !ownRate?.problem;

  const inputFor = (name, { problem, warning: doubt }) => ({
    testID: `slip-${name}`,
    value: texts[name],
    error: isChecked && problem && t(`payment.slip.errors.${problem}`),
    warning: doubt && t(`payment.slip.warnings.${doubt}`),
    onChange: (text) => setTyped({ ...typed, [name]: text }),
  });
  const wordingOf = ({ type, spec, key }) => ({
    label: fieldLabel(t, spec),
    hint: key === gaps.readings.find((gap) => gap.type === type).key && t(`payment.slip.hints.${type}`),
  });

  async function save() {
    setChecked(true);
    if (!isSound) return;
    const changes = { oktmo: oktmo.value, ...(ownRate && { ownRate: ownRate.value }) };
    if (await saveEdits([...gaps.edits(), slipDetailsEdit(situation, changes)])) onSaved();
  }

  const footer = (
    <>
      {isChecked && !isSound ? <FormFault /> : null}
      <PillButton
        testID="slip-save"
        icon="qrCode"
        label={t('payment.slip.show')}
        busy={busy}
        onPress={save}
      />
    </>
  );
  return (
    <Page testID="slip-form" footer={footer}>
      {warning}
      <Text tone="muted">{t('payment.slip.askedOnce')}</Text>
      <Card gap="$md">
        <TextField
          {...inputFor('oktmo', oktmo)}
          inputMode="numeric"
          label={t('documents.fields.oktmo')}
          hint={t(`payment.slip.hints.${oktmo.value === onPapers ? 'readOktmo' : 'oktmo'}`)}
        />
        {onPapers && onPapers !== oktmo.value ? (
          <PillButton
            testID="slip-take-oktmo"
            variant="outline"
            label={t('scan.review.use', { value: onPapers })}
            onPress={() => setTyped({ ...typed, oktmo: onPapers })}
          />
        ) : null}
        {onPapers ? null : (
          <PillButton
            testID="slip-scan"
            variant="outline"
            icon="scan"
            label={t('payment.slip.scan')}
            onPress={() => go('AddPapers')}
          />
        )}
        {ownRate ? (
          <TextField
            {...inputFor('monthlySum', ownRate)}
            inputMode="decimal"
            label={t('payment.slip.monthlySum', { year: yearOf(situation.today) })}
            hint={t('payment.slip.hints.monthlySum')}
          />
        ) : null}
        <GapFields {...{ gaps, wordingOf, isChecked }} />
      </Card>
    </Page>
  );
}
