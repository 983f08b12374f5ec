import { useMemo, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { crossChecks } from '../../../domain/documents/crossChecks.js';
import { documentValues, splitSeries, startingValues } from '../../../domain/documents/index.js';
import { Notice } from '../../components/kit';
import { useConflicts } from '../../hooks/sync/useConflicts';
import { useNewsFromElsewhere } from '../../hooks/sync/useNewsFromElsewhere';
import { Deferred } from '../../templates/Deferred';
import { FieldSheet } from '../../templates/FieldSheet';
import { Page } from '../../templates/Page';
import { PagesCard } from '../../components/pages/PagesCard';
import { LatePaymentNotice } from '../../components/situation/LatePaymentNotice';
import { AccountFullNotice } from './AccountFullNotice';
import { ConflictCard } from './ConflictCard';
import { EditionCard } from './EditionCard';
import { Finding } from './Finding';
import { Meanwhile } from './Meanwhile';
import { SaveBar } from './SaveBar';
import { SavedActions } from './SavedActions';
import { ReceiptAsPayment } from './ReceiptAsPayment';
import { Suggestions } from './Suggestions';
import { useDocumentForm } from './useDocumentForm';
import { useFieldStates } from './useFieldStates';
import { useDraftKeeping, useLeavingGuard } from '../../hooks/useLeaving';
import { useRenewalPages } from './useRenewalPages';
import { useSheetSections } from './useSheetSections';

// Its own component, or the first key would draw the whole editor again, twice.
function UnsavedChanges({ form, draft, hasUnsavedPages, afterAsking }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  useLeavingGuard(isDirty || hasUnsavedPages, afterAsking);
  return draft && isDirty ? (
    <Notice testID="document-draft" tone="warning" text={t('documents.edit.draftRestored')} />
  ) : null;
}

/** Edits one `edition` (see `editionToEdit`). Nothing here follows keystrokes: each field does that itself. */
export function DocumentEditor({ type, edition, situation, focus, draft, onDraft, onSwitch }) {
  const { t } = useTranslation();
  const { id, document, replaced } = edition;
  const stored = document ? documentValues(document) : startingValues(type, situation.profile, replaced);
  const { form, changes, fill, noteDraft, seenValues, overtaken } = useDocumentForm({
    type,
    id,
    stored,
    draft,
    today: situation.today,
  });
  const findings = useMemo(
    () => crossChecks(situation).filter((finding) => finding.id === id),
    [situation, id],
  );
  const sections = useSheetSections(type);
  const statesOf = useFieldStates(type, situation, document);
  const conflicts = useConflicts({ kind: 'document', id }).open;
  const news = useNewsFromElsewhere(edition);
  const renewalPages = useRenewalPages(edition);
  const { keepDraft, afterAsking, close } = useDraftKeeping({
    hasChanges: () => Boolean(changes()) || renewalPages.areUnsaved,
    onDraft(typed) {
      noteDraft(typed);
      onDraft(typed);
    },
    onDiscard: renewalPages.discard,
  });
  // The sheet is drawn anew for each jump to a field. The form keeps what was typed.
  const [jumps, setJumps] = useState([]);
  const onField = (name) => setJumps([name, ...jumps]);
  const onEdit = () => keepDraft(changes());

  function takeValues(values) {
    fill(values);
    onEdit();
  }

  function spreadSeries(name) {
    const split = splitSeries(type, form.getValues());
    if (split) takeValues(split);
    return Boolean(split?.[name]);
  }

  return (
    <Page
      testID="document-editor"
      footer={
        <SaveBar
          {...{ type, edition, situation, stored, seenValues, conflicts, form, changes }}
          hasNews={Boolean(news) || overtaken.length > 0}
          onSaved={close}
        />
      }
    >
      <Meanwhile {...{ news, overtaken, stored }} />
      {document?.type === 'patent' && !edition.isEarlier ? <LatePaymentNotice situation={situation} /> : null}
      <EditionCard
        {...{ type, edition, situation }}
        hasFindings={findings.length > 0}
        onSwitch={() => afterAsking(onSwitch)}
      />
      <UnsavedChanges {...{ form, draft, afterAsking }} hasUnsavedPages={renewalPages.areUnsaved} />
      <AccountFullNotice testID="document-accountFull" />
      {conflicts.map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} title={t('conflicts.question')} />
      ))}
      {findings.map((finding) => (
        <Finding key={finding.kind} {...{ finding, document, onField }} />
      ))}
      <PagesCard type={type} documentId={id} />
      <Suggestions
        guessed={document ? undefined : stored}
        {...{ type, form }}
        documentId={id}
        today={situation.today}
        onTake={takeValues}
      />
      {document?.type === 'receipt' && situation.inUse.patent ? (
        <ReceiptAsPayment document={document} />
      ) : null}
      <Deferred after={focus ? 1 : 0}>
        <FieldSheet
          key={jumps.length}
          {...{ form, sections, statesOf, onEdit }}
          focus={jumps[0] ?? focus}
          onTyped={spreadSeries}
          describeError={(code) => t(`documents.errors.${code}`)}
        />
        {document ? <SavedActions {...{ edition, situation }} onDeleted={close} /> : null}
      </Deferred>
    </Page>
  );
}
