import { useTranslation } from 'react-i18next';
import { readiness } from '../../../domain/documents/index.js';
import { Card, Icon, Ring, Row, Stack, Text } from '../../components/kit';

export function ReadinessCard({ facts, onOpen }) {
  const { t } = useTranslation();
  const { percent, percentWithOneMore, complete, total, missing } = readiness(facts);
  const [next] = missing;
  const tone = next?.status === 'expired' ? 'danger' : 'brand';
  return (
    <Card testID="documents-readiness" onPress={next && (() => onOpen(next))}>
      <Row gap="$md">
        <Ring testID="documents-ring" percent={percent} tone={tone} label={t('documents.list.readiness')} />
        <Stack flex={1} gap={2}>
          <Text variant="label">{t('documents.list.completeOf', { complete, total })}</Text>
          <Text variant="caption" tone="muted">
            {next
              ? t(`documents.list.raise.${next.status}`, { percent: percentWithOneMore })
              : t('documents.list.allComplete')}
          </Text>
          {next ? (
            <Row gap="$xs">
              <Text variant="label" tone={tone}>
                {t(`documents.types.${next.type}`)}
              </Text>
              <Icon name="chevronRight" tone={tone} size={18} />
            </Row>
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}
