import { useTranslation } from 'react-i18next';
import { nextDocumentId, nextEditionId } from '../../../domain/documents/index.js';
import { Card, Icon, Row, Text } from '../../components/kit';
import { useUnsavedWork } from '../../hooks/documents/useUnsavedWork';
import { useConflicts } from '../../hooks/sync/useConflicts';
import { useDelivery } from '../../hooks/documents/useDelivery';
import { useFormat } from '../../hooks/useFormat';
import { usePages } from '../../hooks/pages/usePages';
import { CardFace } from './CardFace';
import { cardState } from './cardState';
import { EmptySlot } from './EmptySlot';

const UNSENT = {
  savedOnPhone: { icon: 'phone', tone: 'muted' },
  refused: { icon: 'alert', tone: 'warning' },
};

function CardLine({ icon, tone, label, detail, testID }) {
  const isUrgent = tone === 'warning' || tone === 'danger';
  return (
    <Row
      testID={testID}
      backgroundColor={isUrgent ? `$${tone}Tint` : '$card'}
      paddingHorizontal="$md"
      paddingVertical="$sm"
      gap="$sm"
    >
      <Icon name={icon} tone={tone} size={18} />
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        {label ? (
          <Text variant="caption" fontFamily="$heading" tone={tone}>
            {label}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="caption" tone={isUrgent ? tone : 'muted'}>
            {detail}
          </Text>
        ) : null}
      </Row>
    </Row>
  );
}

/** One Paper in the wallet. Under its line of state comes only what is unsettled, unsaved or unsent. */
export function PaperCard({ summary, situation, onPress, testID }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { documents, profile } = situation;
  const { type, document, isInUse } = summary;
  // Pages can be photographed before anything is typed.
  const paper = document ?? { type, id: nextDocumentId(documents, type), fields: {} };
  const pages = usePages(paper.id);
  const delivery = useDelivery(paper.id, pages);
  const unsaved = useUnsavedWork(paper, isInUse ? nextEditionId(documents, paper) : null);
  const hasConflict = useConflicts({ kind: 'document', id: paper.id }).open.length > 0;

  if (!document && pages.length === 0)
    return <EmptySlot {...{ type, profile, onPress, testID }} hasDraft={Boolean(unsaved)} />;
  return (
    <Card testID={testID} onPress={onPress} padding={0} gap={0} overflow="hidden">
      <CardFace paper={paper} pages={pages} isFaded={Boolean(document) && !isInUse} />
      <CardLine testID={`${testID}-state`} {...cardState({ t, format }, summary, situation)} />
      {hasConflict ? <CardLine icon="alert" tone="warning" detail={t('conflicts.row')} /> : null}
      {unsaved ? (
        <CardLine
          testID={`${testID}-unsaved`}
          icon="edit"
          tone="warning"
          detail={t(`documents.card.unsaved.${unsaved}`)}
        />
      ) : null}
      {UNSENT[delivery] ? (
        <CardLine
          testID={`${testID}-${delivery}`}
          {...UNSENT[delivery]}
          detail={t(`common.sync.${delivery}`)}
        />
      ) : null}
    </Card>
  );
}
