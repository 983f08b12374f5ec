import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DOCUMENT_SPECS,
  documentEditions,
  documentFromValues,
  documentSummary,
  documentValues,
  startingValues,
} from '../../../domain/documents/index.js';
import { Badge, Card, Notice, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { usePages } from '../../hooks/usePages';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { FieldSheet } from '../../templates/FieldSheet';
import { Page } from '../../templates/Page';
import { PagesCard } from '../pages/PagesCard';
import { EarlierDocuments } from './EarlierDocuments';
import { ExpiryLine } from './ExpiryLine';
import { useDocumentForm } from './useDocumentForm';
import { useLeaving } from './useLeaving';
import { useSheetSections } from './useSheetSections';
import { fieldList, russianName, statusBadge } from './wording';

/** Edits the record `id`, which is either the `current` document or one that does not exist yet. */
export function DocumentEditor({ type, id, current, facts, focus, draft, onDraft, onSwitch }) {
  const { t } = useTranslation();
  const writer = useRecordWriter();
  const pages = usePages(id);
  const confirm = useConfirm();
  const [attempt, busy] = useAttempt();
  const [triedEmpty, setTriedEmpty] = useState(false);

  const document = current?.id === id ? current : null;
  const stored = document ? documentValues(document) : startingValues(type, facts.profile, current);
  const { form, typed, changes, isDirty, wasRestored } = useDocumentForm({
    type,
    stored,
    draft,
    today: facts.today,
  });
  const sections = useSheetSections(type, typed, facts);
  const { keepDraft, afterAsking, close } = useLeaving({ isDirty, onDraft });
  const malformed = DOCUMENT_SPECS[type].fields.filter(({ name }) => form.formState.errors[name]);
  const [, ...earlier] = documentEditions(facts.documents, type);
  const { status, expiryDate } = documentSummary(type, facts);
  const nameRu = russianName(t, type);

  function onEdit() {
    keepDraft(changes());
    // One field can cure another's fault, as an issue date does an expiry's.
    if (malformed.length > 0) form.trigger(malformed.map(({ name }) => name));
  }

  const save = form.handleSubmit(async (values) => {
    if (!changes() && document) return close();
    if (!changes() && pages.length === 0) return setTriedEmpty(true);
    const body = {
      ...document,
      ...documentFromValues(type, { ...stored, ...values }),
      updatedAt: new Date().toISOString(),
    };
    if (await attempt(() => writer.save('document', id, body), t('documents.edit.saved'))) close();
  });

  async function remove() {
    const consequences = earlier.length > 0 ? ['deleteText', 'deleteBringsBack'] : ['deleteText'];
    const agreed = await confirm({
      title: t('documents.edit.deleteTitle'),
      message: consequences.map((key) => t(`documents.edit.${key}`)).join(' '),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    const removals = [
      // An emptied record keeps the id taken, so that the next document inherits no late page or payment.
      { kind: 'document', id, body: { type, fields: {}, trashedAt: new Date().toISOString() } },
      ...pages.map((page) => ({ kind: 'page', id: page.id, body: null })),
    ];
    if (agreed && (await attempt(() => writer.saveAll(removals), t('documents.edit.deleted')))) close();
  }

  const refusal =
    form.formState.submitCount > 0 && malformed.length > 0
      ? t('documents.edit.fixErrors', { fields: fieldList(t, malformed) })
      : triedEmpty && !isDirty && t('documents.edit.nothingTyped');
  const footer = (
    <>
      {refusal ? (
        <Text testID="document-refusal" role="alert" variant="caption" tone="danger">
          {refusal}
        </Text>
      ) : null}
      <PillButton testID="document-save" label={t('common.save')} busy={busy} onPress={() => save()} />
    </>
  );

  return (
    <Page testID="document-editor" footer={footer}>
      <Card>
        {nameRu ? <Text variant="label">{nameRu}</Text> : null}
        {document ? (
          <>
            <Badge {...statusBadge(t, status)} />
            <ExpiryLine type={type} expiryDate={expiryDate} />
          </>
        ) : null}
        {document && status !== 'partial' ? null : (
          <Text variant="caption" tone="muted">
            {t(current && !document ? 'documents.edit.renewing' : 'documents.edit.intro')}
          </Text>
        )}
        {current ? (
          <PillButton
            testID={document ? 'document-renew' : 'document-keepOld'}
            variant="outline"
            icon={document ? 'plus' : 'undo'}
            label={t(document ? 'documents.edit.renew' : 'documents.edit.keepOld')}
            onPress={() => afterAsking(onSwitch)}
          />
        ) : null}
      </Card>
      {wasRestored && isDirty ? (
        <Notice testID="document-draft" tone="warning" text={t('documents.edit.draftRestored')} />
      ) : null}
      <PagesCard documentId={id} />
      <FieldSheet
        {...{ form, sections, focus, onEdit }}
        describeError={(code) => t(`documents.errors.${code}`)}
      />
      {document ? (
        <>
          <EarlierDocuments documents={earlier} payments={facts.payments} />
          <PillButton
            testID="document-delete"
            variant="danger"
            icon="trash"
            label={t('common.delete')}
            onPress={remove}
          />
        </>
      ) : null}
    </Page>
  );
}
