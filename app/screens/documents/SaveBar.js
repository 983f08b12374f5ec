import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_SPECS } from '../../../domain/documents/index.js';
import { savingEdits } from '../../../domain/documents/saving.js';
import { PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { usePages } from '../../hooks/pages/usePages';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { monthsQuestion } from './patentMonths';
import { fieldList } from '../../components/papers/wording';

/** The editor's footer: saves the form, or says why it did not. */
export function SaveBar({
  type,
  edition,
  situation,
  stored,
  seenValues,
  hasNews,
  conflicts,
  form,
  changes,
  onSaved,
}) {
  const { t } = useTranslation();
  const { id, document } = edition;
  const wasDeleted = edition.news === 'deleted';
  const writer = useRecordWriter();
  const format = useFormat();
  const confirm = useConfirm();
  const hasPages = usePages(id).length > 0;
  const [attempt, busy] = useAttempt();
  const [triedEmpty, setTriedEmpty] = useState(false);
  const { errors, submitCount, isDirty } = useFormState({ control: form.control });

  const save = form.handleSubmit(async (values) => {
    if (!changes() && document && !wasDeleted) return onSaved();
    if (!changes() && !document && !hasPages) return setTriedEmpty(true);
    const question = monthsQuestion({ t, format }, document, values, situation.payments);
    if (question && !(await confirm({ ...question, confirmLabel: t('common.save') }))) return;
    const typed = { seen: seenValues(), values: { ...stored, ...values } };
    const edits = savingEdits({ type, id, document, wasDeleted, conflicts }, typed, new Date().toISOString());
    if (await attempt(() => writer.saveAll(edits), t('documents.edit.saved'))) onSaved();
  });

  const malformed = DOCUMENT_SPECS[type].fields.filter(({ name }) => errors[name]);
  const refusal =
    submitCount > 0 && malformed.length > 0
      ? t('documents.edit.fixErrors', { fields: fieldList(t, malformed) })
      : triedEmpty && !isDirty && !hasPages && t('documents.edit.nothingTyped');
  return (
    <>
      {hasNews ? (
        <Text variant="caption" tone="warning">
          {t('conflicts.meanwhile.seeAbove')}
        </Text>
      ) : null}
      {refusal ? (
        <Text testID="document-refusal" role="alert" variant="caption" tone="danger">
          {refusal}
        </Text>
      ) : null}
      <PillButton testID="document-save" label={t('common.save')} busy={busy} onPress={() => save()} />
    </>
  );
}
