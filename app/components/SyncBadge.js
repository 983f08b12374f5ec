import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from './kit';

export function SyncBadge({ state }) {
  const { t } = useTranslation();
  const tone = state === 'synced' ? 'brand' : 'muted';
  return (
    <Row testID="sync-badge" gap="$xs">
      <Icon name={state === 'synced' ? 'cloud' : 'phone'} tone={tone} size={16} />
      <Text variant="caption" tone={tone}>
        {t(`common.sync.${state}`)}
      </Text>
    </Row>
  );
}
