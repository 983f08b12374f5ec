import { useTranslation } from 'react-i18next';
import { papersAtHand } from '../../../domain/documents/atHand.js';
import { otherDocuments } from '../../../domain/documents/index.js';
import { Card, CheckRow, EmptyState, PillButton } from '../kit';
import { useGo } from '../../hooks/useGo';
import { useSituation } from '../../hooks/situation/useSituation';
import { paperDetail, paperTitle } from './wording';

/**
 * Picks among the documents in use and the other papers. `value` is a list of their ids. Given `pages`, it
 * also offers those that are only photographed.
 */
export function DocumentChecklist({ value, onChange, pages = [], testID }) {
  const { t } = useTranslation();
  const go = useGo();
  const situation = useSituation();
  const offered = [...papersAtHand({ ...situation, pages }), ...otherDocuments(situation)];
  if (offered.length === 0) {
    return (
      <EmptyState testID={`${testID}-empty`} icon="documents" text={t('documents.show.empty')}>
        <PillButton variant="outline" label={t('documents.title')} onPress={() => go('Documents')} />
      </EmptyState>
    );
  }
  const toggle = (toggled) =>
    onChange(offered.map(({ id }) => id).filter((id) => value.includes(id) !== (id === toggled)));
  return (
    <Card gap={0}>
      {offered.map((document) => (
        <CheckRow
          key={document.id}
          testID={`${testID}-${document.id}`}
          label={paperTitle(t, document)}
          hint={paperDetail(document)}
          value={value.includes(document.id)}
          onChange={() => toggle(document.id)}
        />
      ))}
    </Card>
  );
}
