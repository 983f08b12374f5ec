import { useTranslation } from 'react-i18next';
import { estimateReadiness } from '../../../../domain/exam/readiness.js';
import { Beside, Card, PillButton, Ring, Text } from '../../../components/kit';
import { useGo } from '../../../hooks/useGo';

// An estimate from a few dozen answers is neither exact nor ever certain.
const roughPercent = (chance) => Math.min(95, Math.max(5, Math.round(chance * 20) * 5));

export function ReadinessEstimate({ study }) {
  const { t } = useTranslation();
  const go = useGo();
  const { chance, weakest } = estimateReadiness(study);
  return (
    <Card testID="exam-readiness">
      <Beside
        picture={
          chance === null ? null : (
            <Ring
              percent={roughPercent(chance)}
              tone={chance < 0.7 ? 'warning' : 'brand'}
              label={t('exam.ready')}
            />
          )
        }
      >
        <Text variant="subheading">{t('exam.ready')}</Text>
        <Text variant="caption" tone="muted">
          {t(chance === null ? 'exam.tooEarly' : 'exam.estimate')}
        </Text>
      </Beside>
      <Text>{t('exam.studyToday', { part: t(`exam.parts.${weakest}`) })}</Text>
      <PillButton
        testID="practice-today"
        label={t('exam.practise')}
        onPress={() => go('ExamPractice', { scope: weakest })}
      />
    </Card>
  );
}
