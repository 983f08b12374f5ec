import { useTranslation } from 'react-i18next';
import { useDeadlineLink } from '../situation/useDeadlineLink';
import { useFormat } from '../useFormat';

/** Words a reminder from the kind of deadline and its date alone, since a lock screen is public. */
export function useReminderText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { titleOf, routeOf } = useDeadlineLink();

  return (deadline, daysLeft) => ({
    title: titleOf(deadline),
    body: t('reminders.body', { date: format.day(deadline.dueDate), when: format.daysLeft(daysLeft) }),
    route: routeOf(deadline),
  });
}
