import { useTranslation } from 'react-i18next';
import { isDay } from '../../../domain/calendar/index.js';
import { Card, ChoiceField, Notice, Stack, Text } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { usePages } from '../../hooks/pages/usePages';
import { useValueText } from '../../hooks/documents/useValueText';
import { fieldLabel } from '../../components/papers/wording';

function Difference({ name, field, before, after }) {
  const { t } = useTranslation();
  const valueText = useValueText();
  // What the worker is typing may be no date yet.
  const wordsFor = (value) =>
    (field.input === 'date' && !isDay(value) ? value : value && valueText(field, value)) || '—';
  return (
    <Stack testID={`scan-difference-${name}`}>
      <Text variant="label">{fieldLabel(t, field)}</Text>
      <Text tone="muted">{t('scan.rescan.before', { value: wordsFor(before) })}</Text>
      <Text>{t('scan.rescan.after', { value: wordsFor(after) })}</Text>
    </Stack>
  );
}

/** Says where a scan will go (a Filing), and asks where that is in doubt. */
export function FilingQuestion({ filing: { as, choices, rival, differences }, answer, onAnswer }) {
  const { t } = useTranslation();
  const [page] = usePages(rival?.id);
  const isAsked = choices.length > 0;
  if (!isAsked && (as === 'earlier' || as === 'beside'))
    return (
      <Notice
        testID={`scan-filed-${as}`}
        text={t(`scan.rescan.filed.${as}`, { number: rival.fields.number })}
      />
    );
  if (!isAsked && differences.length === 0) {
    return (
      <Text testID="scan-intro" tone="muted">
        {t(as === 'same' ? 'scan.rescan.matches' : 'scan.review.intro')}
      </Text>
    );
  }

  const options = choices.map((value) => ({
    value,
    label: t(`scan.rescan.${value}`),
    hint: t(`scan.rescan.${value}Hint`),
  }));
  const isOnlyPhotographed = differences.length === 0;
  return (
    <Card testID="scan-rescan" tone="warning">
      <Text variant="subheading">{t(`scan.rescan.${isOnlyPhotographed ? 'photographed' : 'differs'}`)}</Text>
      {isOnlyPhotographed && page ? (
        <StoredImage
          imageId={page.imageId}
          label={t('documents.types.passport')}
          height={180}
          borderRadius="$input"
        />
      ) : null}
      {differences.map((difference) => (
        <Difference key={difference.name} {...difference} />
      ))}
      {isAsked ? (
        <ChoiceField
          testID="scan-edition"
          label={t('scan.rescan.question')}
          options={options}
          value={answer}
          onChange={onAnswer}
        />
      ) : (
        <Text>{t('scan.rescan.sameHint')}</Text>
      )}
    </Card>
  );
}
