import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from './kit';

const LOOKS = {
  synced: { icon: 'cloud', tone: 'brand' },
  missing: { icon: 'clock', tone: 'muted' },
  refused: { icon: 'alert', tone: 'warning' },
};

export function SyncBadge({ state, label, variant = 'caption', testID = 'sync-badge' }) {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[state] ?? { icon: 'phone', tone: 'muted' };
  return (
    <Row testID={testID} gap="$xs">
      <Icon name={icon} tone={tone} size={16} />
      <Text variant={variant} tone={tone}>
        {label ?? t(`common.sync.${state}`)}
      </Text>
    </Row>
  );
}
