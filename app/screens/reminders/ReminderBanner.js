import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '../../components/kit';
import { NotificationHelp } from '../../components/NotificationHelp';
import { useGo } from '../../hooks/useGo';
import { useNotifications } from '../../hooks/useNotifications';
import { useReminderPlan } from '../../hooks/useReminderPlan';
import { useReminderText } from '../../hooks/useReminderText';

/** Stands in for notifications wherever they can't be relied on: no permission, turned off, or a browser. */
export function ReminderBanner() {
  const { t } = useTranslation();
  const go = useGo();
  const describe = useReminderText();
  const { obstacle, worksWhenClosed } = useNotifications();
  const { upcoming, pressing } = useReminderPlan();

  const reminds = pressing.length > 0 && (Boolean(obstacle) || !worksWhenClosed);
  // A worker who said no is not asked again until a deadline is near.
  const invites = upcoming.length > 0 && (obstacle === 'ask' || obstacle === 'failed');
  if (!reminds && !invites) return null;

  const first = reminds ? describe(pressing[0], pressing[0].daysLeft) : null;
  return (
    <Card tone={reminds ? 'warning' : undefined} testID="reminder-banner">
      {first && (
        <ListRow
          icon="bell"
          title={first.title}
          subtitle={first.body}
          onPress={() => go(...first.route)}
          testID="reminder-banner-open"
        />
      )}
      {pressing.length > 1 && (
        <Text variant="caption">{t('reminders.more', { number: pressing.length - 1 })}</Text>
      )}
      <NotificationHelp testID="reminder-banner-allow" />
    </Card>
  );
}
