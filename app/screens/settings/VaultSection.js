import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { PinRow } from '../../components/PinRow';

export function VaultSection() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card>
      <Text variant="subheading">{t('lock.section')}</Text>
      <PinRow testID="settings-pin" />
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
