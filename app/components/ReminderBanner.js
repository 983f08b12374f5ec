import { useTranslation } from 'react-i18next';
import { Card, ListRow } from './kit';
import { NotificationHelp } from './NotificationHelp';
import { useNotifications } from '../hooks/reminders/useNotifications';
import { useReminderPlan } from '../hooks/reminders/useReminderPlan';

/**
 * Stands in for notifications wherever they can't be relied on: no permission, turned off, or a browser.
 * It only counts the deadlines, which Home lists around it.
 */
export function ReminderBanner() {
  const { t } = useTranslation();
  const { obstacle, worksWhenClosed } = useNotifications();
  const { upcoming, pressing } = useReminderPlan();

  const reminds = pressing.length > 0 && (Boolean(obstacle) || !worksWhenClosed);
  // A worker who said no is not asked again until a deadline is near.
  const invites = upcoming.length > 0 && (obstacle === 'ask' || obstacle === 'failed');
  if (!reminds && !invites) return null;

  return (
    <Card tone={reminds ? 'warning' : undefined} testID="reminder-banner">
      {reminds ? <ListRow icon="bell" title={t('reminders.pressing', { number: pressing.length })} /> : null}
      <NotificationHelp testID="reminder-banner-allow" />
    </Card>
  );
}
