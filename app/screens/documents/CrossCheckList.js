import { useTranslation } from 'react-i18next';
import { crossChecks } from '../../../domain/documents/crossChecks.js';
import { Card, Icon, ListRow } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { paperTitle } from '../../components/papers/wording';

/** A line for each finding, so that the papers stay in sight. The paper's editor says what to do. */
export function CrossCheckList({ situation }) {
  const { t } = useTranslation();
  const go = useGo();
  const findings = crossChecks(situation);
  if (findings.length === 0) return null;
  const paperOf = (id) => situation.documents.find((document) => document.id === id);
  return (
    <Card testID="documents-checks" tone="warning" paddingVertical="$sm" gap="$xs">
      {findings.map(({ kind, type, id }) => (
        <ListRow
          key={`${kind} ${id}`}
          testID={`check-${kind}`}
          leading={<Icon name="alert" tone="warning" />}
          title={paperTitle(t, paperOf(id))}
          subtitle={t(`documents.checks.${kind}.title`)}
          onPress={() => go('DocumentEdit', { type, id })}
        />
      ))}
    </Card>
  );
}
