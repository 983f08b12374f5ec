import { useTranslation } from 'react-i18next';
import { isDay } from '../../../domain/calendar/index.js';
import { Card, ChoiceField, Stack, Text } from '../../components/kit';
import { fieldLabel } from '../../components/papers/wording';
import { useValueText } from '../../hooks/useValueText';

const ANSWERS = { new: true, same: false };

export function RescanQuestion({ differences, isNew, onAnswer }) {
  const { t } = useTranslation();
  const valueText = useValueText();
  // What the worker is typing may be no date yet.
  const wordsFor = (field, value) =>
    (field.input === 'date' && !isDay(value) ? value : value && valueText(field, value)) || '—';
  const options = Object.keys(ANSWERS).map((value) => ({
    value,
    label: t(`scan.rescan.${value}`),
    hint: t(`scan.rescan.${value}Hint`),
  }));
  return (
    <Card testID="scan-rescan" tone="warning">
      <Text variant="subheading">{t('scan.rescan.differs')}</Text>
      {differences.map(({ name, field, before, after }) => (
        <Stack key={name} testID={`scan-difference-${name}`}>
          <Text variant="label">{fieldLabel(t, field)}</Text>
          <Text tone="muted">{t('scan.rescan.before', { value: wordsFor(field, before) })}</Text>
          <Text>{t('scan.rescan.after', { value: wordsFor(field, after) })}</Text>
        </Stack>
      ))}
      <ChoiceField
        testID="scan-edition"
        label={t('scan.rescan.question')}
        options={options}
        value={Object.keys(ANSWERS).find((value) => ANSWERS[value] === isNew)}
        onChange={(value) => onAnswer(ANSWERS[value])}
      />
    </Card>
  );
}
