import 'react-native-get-random-values';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { editionToEdit, openingId, photographedRenewalId } from '../../../domain/documents/opening.js';
import { useDraft } from '../../hooks/useDraft';
import { useFacts } from '../../hooks/useFacts';
import { useRecords } from '../../hooks/useRecords';
import { DocumentEditor } from './DocumentEditor';
import { NoSuchDocument } from './NoSuchDocument';
import { paperTitle } from './wording';

/** Chooses the record to edit: the paper that was asked for, or its next edition while it is being renewed. */
export function EditionPicker({ type, askedId, focus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useFacts();
  const pages = useRecords('page');
  const [foundDraft, setDraft] = useDraft(`documentDraft:${type}`);
  const [draft, setOpenDraft] = useState(foundDraft);
  const [opened] = useState(() =>
    openingId(facts.documents, { type, askedId, draftId: draft?.id, freshId: uuid() }),
  );
  const [renewalId, setRenewalId] = useState(
    () => draft?.id ?? photographedRenewalId({ documents: facts.documents, pages }, { type, ...opened }),
  );
  const edition = editionToEdit(facts.documents, { type, ...opened, renewalId });

  const title = paperTitle(t, edition.document ?? edition.replaced ?? { type });
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (edition.isGone) return <NoSuchDocument isInTrash={edition.isInTrash} />;
  function switchEdition() {
    setOpenDraft(null);
    setRenewalId(edition.replaced ? null : edition.nextId);
  }
  return (
    <DocumentEditor
      key={edition.id}
      {...{ type, edition, facts, focus }}
      draft={draft?.id === edition.id ? draft.typed : null}
      onDraft={(typed) => setDraft(typed && { id: edition.id, typed })}
      onSwitch={switchEdition}
    />
  );
}
