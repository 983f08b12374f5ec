import { useTranslation } from 'react-i18next';
import { paperSummary } from '../../../domain/documents/index.js';
import { Badge, Card, PillButton, Text } from '../../components/kit';
import { ScanButton } from '../scan/ScanButton';
import { ExpiryLine } from './ExpiryLine';
import { russianName, statusBadge } from './wording';

// These are issued once, or never replace one another.
const NEVER_RENEWED = ['inn', 'snils', 'receipt'];

function guidanceKey({ document, replaced, isEarlier }, status) {
  if (isEarlier) return 'isEarlier';
  if (replaced) return 'renewing';
  return !document || status === 'partial' ? 'intro' : null;
}

/** The head of the editor: how this paper stands, and the way to or from its renewal. */
export function EditionCard({ type, edition, facts, onSwitch }) {
  const { t } = useTranslation();
  const { document, replaced, isEarlier } = edition;
  const summary = document && paperSummary(document, facts);
  const nameRu = russianName(t, document ?? { type });
  const guidance = guidanceKey(edition, summary?.status);
  const canRenew = document && !isEarlier && !NEVER_RENEWED.includes(type);
  return (
    <Card testID="document-edition">
      {nameRu ? (
        <Text variant="label" lang="ru">
          {nameRu}
        </Text>
      ) : null}
      {summary ? (
        <>
          <Badge {...statusBadge(t, isEarlier ? 'replaced' : summary.status)} />
          <ExpiryLine summary={summary} isQuiet={isEarlier} />
        </>
      ) : null}
      {guidance ? (
        <Text variant="caption" tone="muted">
          {t(`documents.edit.${guidance}`)}
        </Text>
      ) : null}
      {type === 'passport' && !isEarlier ? <ScanButton isFirst={!document} /> : null}
      {canRenew || replaced ? (
        <PillButton
          testID={replaced ? 'document-keepOld' : 'document-renew'}
          variant="outline"
          icon={replaced ? 'undo' : 'plus'}
          label={t(replaced ? 'documents.edit.keepOld' : 'documents.edit.renew')}
          onPress={onSwitch}
        />
      ) : null}
    </Card>
  );
}
