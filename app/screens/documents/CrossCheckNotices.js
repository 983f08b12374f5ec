import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crossChecks } from '../../../domain/documents/crossChecks.js';
import { Notice, PillButton } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { paperTitle } from './wording';

// More than this would push the papers themselves off the screen.
const SHOWN_AT_FIRST = 2;

function Finding({ finding: { kind, type, id, field, value, expected, rival }, document, isInEditor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const formats = { expiryDate: format.day, region: format.region, citizenship: format.country };
  const paper = paperTitle(t, document);
  const words = {
    paper,
    expected,
    value: formats[field]?.(value) ?? value,
    rival: rival && paperTitle(t, rival),
  };
  return (
    <Notice
      testID={`${isInEditor ? 'finding' : 'check'}-${kind}`}
      tone="warning"
      title={t(`documents.checks.${kind}.title`)}
      text={t(`documents.checks.${kind}.text`, words)}
    >
      {isInEditor ? null : (
        <PillButton
          testID={`check-${kind}-open`}
          variant="ghost"
          icon="edit"
          label={paper}
          onPress={() => go('DocumentEdit', { type, id, focus: field })}
        />
      )}
    </Notice>
  );
}

/** What the cross-checks found in all papers, or only in `documentId`. */
export function CrossCheckNotices({ facts, documentId }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(Boolean(documentId));
  const findings = crossChecks(facts).filter(({ id }) => !documentId || id === documentId);
  const shown = showsAll ? findings : findings.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((finding) => (
        <Finding
          key={`${finding.kind} ${finding.id}`}
          finding={finding}
          document={facts.documents.find(({ id }) => id === finding.id)}
          isInEditor={Boolean(documentId)}
        />
      ))}
      {shown.length < findings.length ? (
        <PillButton
          testID="checks-more"
          variant="ghost"
          icon="alert"
          label={t('documents.list.moreChecks', { number: findings.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
    </>
  );
}
