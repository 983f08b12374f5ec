import { useTranslation } from 'react-i18next';
import { Beside, Card, Icon, Ring, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

const NAMED_DOCUMENTS = 2;

function describeMissing(missing, t) {
  if (missing.length === 0) return t('home.readiness.complete');
  const named = missing
    .slice(0, NAMED_DOCUMENTS)
    .map(({ type }) => t(`documents.types.${type}`))
    .join(', ');
  const more = missing.length - NAMED_DOCUMENTS;
  const documents = more > 0 ? t('home.readiness.andMore', { documents: named, more }) : named;
  return t('home.readiness.missing', { documents });
}

/** Full documents must not look like safety while something is overdue. */
export function ReadinessPanel({ readiness: { percent, missing }, hasOverdue }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card testID="home-readiness" onPress={() => go('Documents')}>
      <Beside
        gap={12}
        picture={
          <Ring percent={percent} tone={hasOverdue ? 'danger' : 'brand'} label={t('home.readiness.title')} />
        }
        end={<Icon name="chevronRight" tone="muted" size={20} />}
      >
        <Text variant="label">{t('home.readiness.title')}</Text>
        {hasOverdue ? (
          <Text variant="caption" tone="danger">
            {t('home.readiness.overdueFirst')}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted">
          {describeMissing(missing, t)}
        </Text>
      </Beside>
    </Card>
  );
}
