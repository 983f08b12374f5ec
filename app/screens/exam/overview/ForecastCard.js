import { useTranslation } from 'react-i18next';
import { Beside, Card, Ring, Text } from '../../../components/kit';

// An estimate from a few dozen answers is neither exact nor ever certain.
const roughPercent = (chance) => Math.min(95, Math.max(5, Math.round(chance * 20) * 5));

function toneOf(percent) {
  if (percent >= 80) return 'brand';
  return percent >= 50 ? 'warning' : 'danger';
}

export function ForecastCard({ forecast: { chance, answersNeeded, weakest } }) {
  const { t } = useTranslation();
  const percent = chance === null ? null : roughPercent(chance);
  return (
    <Card testID="exam-readiness">
      <Beside
        picture={
          percent && (
            <Ring testID="pass-chance" percent={percent} tone={toneOf(percent)} label={t('exam.ready')} />
          )
        }
      >
        <Text variant="subheading">{t('exam.ready')}</Text>
        <Text variant="caption" tone="muted">
          {percent ? t('exam.estimate') : t('exam.tooEarly', { answers: answersNeeded })}
        </Text>
      </Beside>
      {percent ? (
        <Text testID="exam-advice">
          {weakest ? t('exam.weakest', { part: t(`exam.parts.${weakest}`) }) : t('exam.allSafe')}
        </Text>
      ) : null}
    </Card>
  );
}
