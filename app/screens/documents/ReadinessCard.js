import { useTranslation } from 'react-i18next';
import { Beside, Card, Icon, Ring, Row, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { placeTitle } from '../../components/papers/wording';

export function ReadinessCard({ situation }) {
  const { t } = useTranslation();
  const go = useGo();
  const { percent, percentWithOneMore, complete, total, missing } = situation.readiness;
  const [next] = missing;
  const tone = next?.status === 'expired' ? 'danger' : 'brand';
  const focus = next?.status === 'partial' ? next.emptyFields[0]?.name : undefined;
  return (
    <Card
      testID="documents-readiness"
      onPress={next && (() => go('DocumentEdit', { type: next.type, focus }))}
    >
      <Beside
        picture={
          <Ring testID="documents-ring" percent={percent} tone={tone} label={t('documents.list.readiness')} />
        }
      >
        <Text variant="label">{t('documents.list.completeOf', { complete, total })}</Text>
        <Text variant="caption" tone="muted">
          {next
            ? t(`documents.list.raise.${next.status}`, { percent: percentWithOneMore })
            : t('documents.list.allComplete')}
        </Text>
        {next ? (
          <Row gap="$xs">
            <Text variant="label" tone={tone}>
              {placeTitle(t, next, situation.profile)}
            </Text>
            <Icon name="chevronRight" tone={tone} size={18} />
          </Row>
        ) : null}
      </Beside>
    </Card>
  );
}
