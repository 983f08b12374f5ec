import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text, Touchable } from '../../components/kit';
import { paperDetail, paperTitle } from '../../components/papers/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useTrash } from '../../hooks/documents/useTrash';
import { CONTROL_HEIGHT } from '../../theme/metrics';

/** Stands where a deleted paper stood, and brings it back. */
export function TrashedPaper({ document }) {
  const { t } = useTranslation();
  const { restore } = useTrash();
  const [attempt, busy] = useAttempt();
  const name = [paperTitle(t, document), paperDetail(document)].filter(Boolean).join(' ');
  return (
    <Row
      testID={`trashed-${document.id}`}
      flexWrap="wrap"
      columnGap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$xs"
      borderRadius="$true"
      backgroundColor="$card"
    >
      <Icon name="trash" tone="muted" size={18} />
      <Stack flexGrow={1} flexBasis={120}>
        <Text variant="caption" tone="muted">
          {t('documents.card.inTrash')}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {name}
        </Text>
      </Stack>
      <Touchable
        testID={`trashed-${document.id}-restore`}
        aria-label={`${t('documents.trash.restore')}: ${name}`}
        disabled={busy}
        onPress={() =>
          attempt(() => restore({ kind: 'document', record: document }), t('documents.trash.restored'))
        }
      >
        <Row minHeight={CONTROL_HEIGHT}>
          <Text variant="caption" fontFamily="$heading" tone="brand">
            {t('documents.trash.restore')}
          </Text>
        </Row>
      </Touchable>
    </Row>
  );
}
