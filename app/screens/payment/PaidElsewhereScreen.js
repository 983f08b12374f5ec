import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addsMonths, MAX_PATENT_MONTHS, paidMonths, paidThrough } from '../../../domain/patent/index.js';
import { likelyTwin, manualPaymentBody, manualPaymentId } from '../../../domain/payments/elsewhere.js';
import { payablePatent } from '../../../domain/payments/offer.js';
import { Card, ChoiceField, DateField, EmptyState, Notice, PillButton, Text } from '../../components/kit';
import { useFormReceipt } from '../../hooks/intake/useFormReceipt';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useFacts } from '../../hooks/useFacts';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecord';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { Page } from '../../templates/Page';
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

function EntryForm({ patent, entry, facts: { payments, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const [attempt, busy] = useAttempt();
  const others = payments.filter(({ id }) => id !== entry?.id);
  const { typed, total } = paidMonths(patent, others);
  const [opened] = useState(useRecord('manualPayment', entry?.id));
  const receipt = useFormReceipt(entry);
  const { control, handleSubmit, formState, close, isRestored } = useEntryForm({
    patent,
    entry,
    others,
    today,
    hasNewReceipt: receipt.sheets.length > 0,
  });
  const dayField = useField(control, 'paidOn');
  const monthsField = useField(control, 'months');
  const dayAfter = (count) => format.day(paidThrough(patent.issueDate, Math.min(count, MAX_PATENT_MONTHS)));

  function isAnother(values) {
    const isCounted = entry && addsMonths(entry) && entry.paidOn === values.paidOn;
    const twin = !values.amongTypedMonths && !isCounted && likelyTwin(patent, others, values.paidOn);
    if (!twin) return true;
    const listed = [summaryOf(t, format, twin), dateOf(format, twin), t(`payment.states.${stateOf(twin)}`)];
    return confirm({
      title: t('payment.elsewhere.twinTitle'),
      message: `${listed.join(' · ')}\n\n${t('payment.elsewhere.twinText')}`,
      confirmLabel: t('payment.elsewhere.twinConfirm'),
      danger: true,
    });
  }

  const save = handleSubmit(async (values) => {
    if (!(await isAnother(values))) return;
    const id = manualPaymentId(patent, values.paidOn, others);
    const edits = [
      {
        kind: 'manualPayment',
        id,
        base: entry?.id === id ? opened : null,
        body: manualPaymentBody(patent, { ...values, ...receipt.keptWith(values) }, others),
      },
    ];
    if (entry && entry.id !== id) edits.push({ kind: 'manualPayment', id: entry.id, body: null });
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
  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 ? (
        <Text role="alert" variant="caption" tone="danger" textAlign="center">
          {t('common.errors.invalidField')}
        </Text>
      ) : null}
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
      <Card>
        <ReceiptField receipt={receipt} day={dayField} months={monthsField} />
      </Card>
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
  const facts = useFacts();
  const { patent, cover } = payablePatent(facts);
  const entry = facts.payments.find(({ id, enteredByWorker }) => enteredByWorker && id === route.params?.id);
  if (cover) return <EntryForm {...{ patent, entry, facts }} />;
  return (
    <Page>
      <EmptyState icon="briefcase" text={t('common.errors.patentIncomplete')}>
        <PillButton label={t('payment.fillPatent')} onPress={() => go('DocumentEdit', { type: 'patent' })} />
      </EmptyState>
    </Page>
  );
}
