import { useTranslation } from 'react-i18next';
import { REMINDER_HOUR } from '../../../domain/reminders/index.js';
import { EmptyState, FoldingSection, ListRow } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useNotifications } from '../../hooks/reminders/useNotifications';

/** Read back from the system, so it shows what will really fire. */
export function ScheduledList() {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { scheduled } = useNotifications();

  return (
    <FoldingSection
      title={t('settings.scheduled.title')}
      badge={String(scheduled.length)}
      testID="settings-scheduled"
    >
      {scheduled.length === 0 && <EmptyState icon="bell" text={t('settings.scheduled.empty')} />}
      {scheduled.map(({ id, day, title, dueDate, route }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={t('settings.scheduled.due', { date: format.day(dueDate) })}
          badge={{ label: `${format.day(day)}, ${REMINDER_HOUR}:00`, tone: 'brand' }}
          onPress={() => go(...route)}
          testID="scheduled-reminder"
        />
      ))}
    </FoldingSection>
  );
}
