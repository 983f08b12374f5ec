import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDay } from '../../../../domain/calendar/index.js';
import { EXAM_PLAN_ID } from '../../../../domain/exam/records.js';
import { DateField } from '../../../components/kit';
import { useAttempt } from '../../../hooks/useAttempt';
import { useRecordWriter } from '../../../hooks/useRecordWriter';

export function ExamDate({ examDate }) {
  const { t } = useTranslation();
  const { save } = useRecordWriter();
  const [attempt] = useAttempt();
  const [typed, setTyped] = useState(null);
  const [hasLeft, setHasLeft] = useState(false);

  function change(value) {
    setTyped(value);
    setHasLeft(false);
    if (!value || isDay(value)) attempt(() => save('examPlan', EXAM_PLAN_ID, { examDate: value || null }));
  }
  return (
    <DateField
      testID="exam-date"
      label={t('exam.date')}
      hint={t('exam.dateHint')}
      value={typed ?? examDate ?? ''}
      onChange={change}
      onBlur={() => setHasLeft(true)}
      error={hasLeft && typed && !isDay(typed) ? t('common.errors.invalidField') : undefined}
    />
  );
}
