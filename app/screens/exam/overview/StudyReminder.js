import { useTranslation } from 'react-i18next';
import { STUDY_HOURS } from '../../../../domain/exam/studyReminders.js';
import { CheckRow, ChoiceField } from '../../../components/kit';
import { NotificationHelp } from '../../../components/NotificationHelp';
import { useExamPlan } from '../../../hooks/exam/useExamPlan';

export function StudyReminder() {
  const { t } = useTranslation();
  const [{ reminderHour }, changePlan] = useExamPlan();
  return (
    <>
      <CheckRow
        testID="study-reminder"
        label={t('exam.reminder.label')}
        value={reminderHour}
        onChange={(isOn) => changePlan({ reminderHour: isOn ? Math.max(...STUDY_HOURS) : null })}
      />
      {reminderHour ? (
        <>
          <NotificationHelp testID="study-reminder-allow" />
          <ChoiceField
            testID="study-hour"
            label={t('exam.reminder.time')}
            options={STUDY_HOURS.map((value) => ({ value, label: `${value}:00` }))}
            value={reminderHour}
            onChange={(hour) => changePlan({ reminderHour: hour })}
          />
        </>
      ) : null}
    </>
  );
}
