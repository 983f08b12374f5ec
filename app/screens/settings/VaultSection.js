import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { useLock } from '../../hooks/useLock';

export function VaultSection() {
  const { t } = useTranslation();
  const go = useGo();
  const { hasPin } = useLock();
  return (
    <Card>
      <Text variant="subheading">{t('lock.section')}</Text>
      <ListRow
        testID="settings-pin"
        icon="lock"
        title={t('lock.title')}
        subtitle={t(hasPin ? 'lock.isOn' : 'lock.isOff')}
        onPress={() => go('Pin')}
      />
      <ListRow
        testID="settings-export"
        icon="download"
        title={t('backup.export.title')}
        onPress={() => go('Export')}
      />
      <ListRow
        testID="settings-import"
        icon="upload"
        title={t('backup.import.title')}
        onPress={() => go('Import')}
      />
    </Card>
  );
}
