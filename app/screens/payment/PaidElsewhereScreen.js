import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addsMonths, MAX_PATENT_MONTHS, paidMonths, paidThrough } from '../../../domain/patent/index.js';
import {
  entryEdits,
  possibleDuplicate,
  manualPaymentBody,
  manualPaymentId,
} from '../../../domain/payments/elsewhere.js';
import { payablePatent } from '../../../domain/payments/offer.js';
import { compareWithSlip, slipAwaitingReceipt } from '../../../domain/payments/slip.js';
import { Card, ChoiceField, DateField, EmptyState, Notice, PillButton, Text } from '../../components/kit';
import { useFormReceipt } from '../../hooks/intake/useFormReceipt';
import { useSlipDetails } from '../../hooks/payment/useSlipDetails';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useSituation } from '../../hooks/situation/useSituation';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/records/useRecord';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { Page } from '../../templates/Page';
import { FormFault } from './FormFault';
import { MonthsField } from './MonthsField';
import { ReceiptField } from './ReceiptField';
import { useEntryForm } from './useEntryForm';
import { dateOf, stateOf, summaryOf } from './wording';

function useField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && t(`payment.elsewhere.errors.${fieldState.error.message}`);
  return { value: field.value, onChange: field.onChange, error };
}

function EntryForm({ patent, entry, slip, situation: { payments, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const [attempt, busy] = useAttempt();
  const others = payments.filter(({ id }) => id !== entry?.id);
  const { typed, total } = paidMonths(patent, others);
  const newest = useRecord('manualPayment', entry?.id);
  const [opened] = useState(newest);
  const receipt = useFormReceipt(opened);
  const { control, handleSubmit, formState, close, isRestored } = useEntryForm({
    patent,
    entry: opened,
    slip,
    others,
    today,
    receiptDay: receipt.read?.payment.paidOn,
    hasNewReceipt: receipt.sheets.length > 0,
  });
  const dayField = useField(control, 'paidOn');
  const monthsField = useField(control, 'months');
  const dayAfter = (count) => format.day(paidThrough(patent.issueDate, Math.min(count, MAX_PATENT_MONTHS)));

  function isAnother(values) {
    const isCounted = entry && addsMonths(entry) && entry.paidOn === values.paidOn;
    const twin = !values.amongTypedMonths && !isCounted && possibleDuplicate(patent, others, values.paidOn);
    if (!twin) return true;
    const listed = [summaryOf(t, format, twin), dateOf(format, twin), t(`payment.states.${stateOf(twin)}`)];
    return confirm({
      title: t('payment.elsewhere.twinTitle'),
      message: `${listed.join(' · ')}\n\n${t('payment.elsewhere.twinText')}`,
      confirmLabel: t('payment.elsewhere.twinConfirm'),
      danger: true,
    });
  }

  // A slip fills in the whole form, so one stray tap would otherwise show its months as paid.
  function wasPaid(values) {
    if (!slip) return true;
    const { amountMinor, shortBy, isBorneOut } = compareWithSlip(receipt.read, values, slip);
    if (isBorneOut && !receipt.isSlip) return true;
    const entered = `${summaryOf(t, format, { ...values, amountMinor })} · ${format.day(values.paidOn)}`;
    const doubt = shortBy
      ? t('payment.slip.receiptShort', { amount: format.money(shortBy) })
      : t('payment.slip.noReceiptText');
    return confirm({
      title: t('payment.slip.noReceiptTitle'),
      message: `${entered}\n\n${doubt}`,
      confirmLabel: t('payment.slip.noReceiptConfirm'),
      danger: true,
    });
  }

  const save = handleSubmit(async (values) => {
    if (!(await wasPaid(values)) || !(await isAnother(values))) return;
    const id = manualPaymentId(patent, values.paidOn, others);
    const body = manualPaymentBody(patent, { ...values, ...receipt.keptWith(values) }, others);
    const edits = entryEdits({ id, body }, { opened, newest });
    if (await attempt(() => writer.saveAll(edits), t('payment.elsewhere.saved'))) close();
  });

  const sum = total + monthsField.value;
  const options = [
    {
      value: false,
      label: t('payment.elsewhere.isNew'),
      hint: t('payment.elsewhere.isNewHint', {
        sum: `${total} + ${monthsField.value} = ${sum}`,
        day: dayAfter(sum),
      }),
    },
    {
      value: true,
      label: t('payment.elsewhere.isTyped'),
      hint: t('payment.elsewhere.isTypedHint', { day: dayAfter(total) }),
    },
  ];
  const receiptCard = (
    <Card>
      <ReceiptField receipt={receipt} day={dayField} months={monthsField} />
    </Card>
  );
  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 ? <FormFault /> : null}
      <PillButton
        testID="elsewhere-save"
        label={t('common.save')}
        busy={busy || receipt.isOpening}
        onPress={save}
      />
    </>
  );
  return (
    <Page testID="elsewhere-screen" footer={footer}>
      {isRestored ? (
        <Notice testID="elsewhere-draft" tone="warning" text={t('documents.edit.draftRestored')} />
      ) : null}
      {slip ? receiptCard : null}
      <Card gap="$md">
        <DateField testID="elsewhere-paidOn" label={t('payment.elsewhere.paidOn')} {...dayField} />
        <MonthsField max={MAX_PATENT_MONTHS} {...monthsField} />
        <ChoiceField
          testID="elsewhere-typed"
          label={t('payment.elsewhere.question', { typed })}
          options={options}
          {...useField(control, 'amongTypedMonths')}
        />
      </Card>
      {slip ? null : receiptCard}
      <Text variant="caption" tone="muted">
        {t('payment.outcomes.entered')}
      </Text>
    </Page>
  );
}

/** Records a payment made at a bank or a terminal, or corrects the one named by `id`. Needs no network. */
export function PaidElsewhereScreen({ route }) {
  const { t } = useTranslation();
  const go = useGo();
  const situation = useSituation();
  const { patent, cover } = payablePatent(situation);
  const entry = situation.payments.find(
    ({ id, enteredByWorker }) => enteredByWorker && id === route.params?.id,
  );
  const awaited = slipAwaitingReceipt(situation, useSlipDetails());
  const [slip] = useState(route.params?.isForSlip ? awaited : null);
  if (cover) return <EntryForm {...{ patent, entry, slip, situation }} />;
  return (
    <Page>
      <EmptyState icon="briefcase" text={t('common.errors.patentIncomplete')}>
        <PillButton label={t('payment.fillPatent')} onPress={() => go('DocumentEdit', { type: 'patent' })} />
      </EmptyState>
    </Page>
  );
}
