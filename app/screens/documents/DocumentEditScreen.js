import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES, currentDocument, nextDocumentId } from '../../../domain/documents/index.js';
import { EmptyState, PillButton } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { useGo } from '../../hooks/useGo';
import { useLocalValue } from '../../hooks/useLocalValue';
import { Page } from '../../templates/Page';
import { DocumentEditor } from './DocumentEditor';

/** Chooses the record to edit: the current document, or the next one while it is being renewed. */
function EditionPicker({ type, focus, navigation }) {
  const { t } = useTranslation();
  const facts = useFacts();
  const [draft, setDraft] = useLocalValue(`documentDraft:${type}`);
  const [chosenId, chooseId] = useState(draft?.id);
  const current = currentDocument(facts.documents, type);
  const nextId = nextDocumentId(facts.documents, type);
  const id = current && chosenId !== nextId ? current.id : nextId;

  const title = t(`documents.types.${type}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <DocumentEditor
      key={id}
      {...{ type, id, current, facts, focus }}
      draft={draft?.id === id ? draft.typed : null}
      onDraft={(typed) => setDraft(typed && { id, typed })}
      onSwitch={() => chooseId(id === nextId ? current.id : nextId)}
    />
  );
}

export default function DocumentEditScreen({ route, navigation }) {
  const { t } = useTranslation();
  const go = useGo();
  const { type, focus } = route.params ?? {};
  if (DOCUMENT_TYPES.includes(type)) return <EditionPicker key={type} {...{ type, focus, navigation }} />;
  return (
    <Page>
      <EmptyState icon="documents" text={t('documents.edit.unknownType')}>
        <PillButton label={t('documents.title')} onPress={() => go('Documents')} />
      </EmptyState>
    </Page>
  );
}
