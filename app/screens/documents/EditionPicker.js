import 'react-native-get-random-values';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { heldEdition } from '../../../domain/documents/holding.js';
import { begunRenewalId, editionToEdit, openingId } from '../../../domain/documents/opening.js';
import { useOwnPages } from '../../hooks/sync/useOwnPages';
import { useDrafts } from '../../hooks/documents/useDrafts';
import { useSituation } from '../../hooks/situation/useSituation';
import { DocumentEditor } from './DocumentEditor';
import { NoSuchDocument } from './NoSuchDocument';
import { placeTitle } from '../../components/papers/wording';

/** Chooses the record to edit: the paper that was asked for, or its next edition while it is being renewed. */
export function EditionPicker({ type, askedId, focus, renew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const situation = useSituation();
  const pages = useOwnPages();
  const [foundDrafts, keepDraft] = useDrafts(`documentDraft:${type}`);
  const [drafts, setDrafts] = useState(foundDrafts);
  const draftIds = Object.keys(foundDrafts);
  const [opened] = useState(() => openingId(situation, { type, askedId, draftIds, freshId: uuid() }));
  // A paper that has no dates yet is the new one itself.
  const isAskedFor = Boolean(renew) && situation.inUse[type]?.isDated;
  const [renewalId, setRenewalId] = useState(() =>
    begunRenewalId(situation, { pages, draftIds, isAskedFor }, { type, ...opened }),
  );
  const latest = editionToEdit(situation, { type, ...opened, renewalId });
  const [typedIn, setTypedIn] = useState(drafts[latest.id] ? latest : null);
  const edition = typedIn ? heldEdition(situation, type, typedIn) : latest;

  const title = placeTitle(t, { type, document: edition.document ?? edition.replaced }, situation.profile);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (edition.isGone) return <NoSuchDocument isInTrash={edition.isInTrash} />;
  function switchEdition() {
    setDrafts({ ...drafts, [edition.id]: null });
    setRenewalId(edition.replaced ? null : edition.nextId);
  }
  function onDraft(typed) {
    keepDraft(edition.id, typed);
    if (Boolean(typed) !== Boolean(typedIn)) setTypedIn(typed && edition);
  }
  return (
    <DocumentEditor
      key={edition.id}
      {...{ type, edition, situation, focus }}
      draft={drafts[edition.id]}
      onDraft={onDraft}
      onSwitch={switchEdition}
    />
  );
}
