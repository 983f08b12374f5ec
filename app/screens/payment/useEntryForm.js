import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { elsewhereSchema } from '../../../domain/payments/elsewhere.js';
import { useDrafts } from '../../hooks/documents/useDrafts';
import { useLeaving } from '../../hooks/useLeaving';

/** The form for a new payment, which may be that of a `slip`, or for the `entry` being corrected. */
export function useEntryForm({ patent, entry, slip, others, today, receiptDay, hasNewReceipt }) {
  // Only a slip tells whether it adds months: a guess could show a later day than the legal one.
  const {
    paidOn = today,
    months = 1,
    amongTypedMonths = null,
  } = entry ?? (slip ? { months: slip.months, amongTypedMonths: false } : {});
  const { control, handleSubmit, formState, setValue, subscribe } = useForm({
    resolver: yupResolver(elsewhereSchema({ patent, others, today })),
    defaultValues: { paidOn, months, amongTypedMonths },
  });

  const id = entry?.id ?? patent.id;
  const [{ [id]: kept }, setDraft] = useDrafts('paymentDraft');
  // An older draft's date would make today's late payment look as if it were in time.
  const draft = kept?.day === today ? kept.typed : null;
  const { keepDraft, close } = useLeaving({
    isDirty: formState.isDirty || hasNewReceipt,
    onDraft: (typed) => setDraft(id, typed && { day: today, typed }),
  });
  const keep = useRef(keepDraft);
  keep.current = keepDraft;

  useEffect(() => {
    Object.entries(draft ?? {}).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => keep.current({ ...values }),
    });
  }, [draft, setValue, subscribe]);

  // The receipt may be added days after a slip was paid in time.
  const slipPaidOn = receiptDay >= slip?.madeOn ? receiptDay : null;
  useEffect(() => {
    if (slipPaidOn) setValue('paidOn', slipPaidOn);
  }, [slipPaidOn, setValue]);

  return { control, handleSubmit, formState, close, isRestored: Boolean(draft) && formState.isDirty };
}
