import { useTranslation } from 'react-i18next';
import { Card, EmptyState, PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

export function EntryDatePrompt() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card>
      <EmptyState icon="calendar" text={t('path.noEntryDate.text')}>
        <PillButton
          testID="add-entry-date"
          label={t('path.noEntryDate.action')}
          onPress={() => go('Settings', { section: 'profile' })}
        />
      </EmptyState>
    </Card>
  );
}
