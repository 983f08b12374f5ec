import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDay } from '../../../../domain/calendar/index.js';
import { examDateDoubt } from '../../../../domain/exam/study.js';
import { DateField, Notice, PillButton } from '../../../components/kit';
import { useExamPlan } from '../../../hooks/exam/useExamPlan';
import { useToday } from '../../../hooks/situation/useToday';

/** A likely date is saved as it is typed, and a doubtful one only after a question. */
export function ExamDate() {
  const { t } = useTranslation();
  const today = useToday();
  const [{ examDate }, changePlan] = useExamPlan();
  const [typed, setTyped] = useState(null);
  const [hasLeft, setHasLeft] = useState(false);
  const doubt = isDay(typed) && typed !== examDate && examDateDoubt(typed, today);

  function change(value) {
    setTyped(value);
    setHasLeft(false);
    if (!value || (isDay(value) && !examDateDoubt(value, today))) changePlan({ examDate: value || null });
  }
  return (
    <>
      <DateField
        testID="exam-date"
        label={t('exam.date')}
        hint={t('exam.dateHint')}
        value={typed ?? examDate ?? ''}
        onChange={change}
        onBlur={() => setHasLeft(true)}
        error={hasLeft && typed && !isDay(typed) ? t('common.errors.invalidField') : undefined}
      />
      {doubt ? (
        <Notice testID="exam-date-doubt" tone="warning" isAlert text={t(`exam.dateDoubts.${doubt}`)}>
          <PillButton
            testID="exam-date-keep"
            variant="outline"
            label={t('exam.keepDate')}
            onPress={() => changePlan({ examDate: typed })}
          />
        </Notice>
      ) : null}
    </>
  );
}
