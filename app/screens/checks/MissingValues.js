import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PillButton, Text } from '../../components/kit';
import { useGaps } from '../../hooks/useGaps';
import { useGo } from '../../hooks/useGo';
import { useLeaving } from '../../hooks/useLeaving';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { russianBeside } from '../../i18n/russianBeside';
import { GapFields } from '../../templates/GapFields';

/** Asks for all that the checks lack: a saved paper's empty fields here, and a whole paper in its editor. */
export function MissingValues({ missing, situation: { inUse } }) {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const [saveEdits, busy] = useSaveEdits();
  const [isChecked, setChecked] = useState(false);
  const gaps = useGaps(missing.filter(({ type }) => inUse[type]));
  useLeaving({ isDirty: gaps.isDirty });
  if (missing.length === 0) return null;

  const absentTypes = [...new Set(missing.map(({ type }) => type))].filter((type) => !inUse[type]);
  const wordingOf = ({ name, type, spec }) => ({
    label: t(`checks.values.${name}`),
    hint: [t(`documents.types.${type}`), russianBeside(i18n, spec.labelRu)].filter(Boolean).join(' · '),
  });

  function save() {
    setChecked(!gaps.isSound);
    if (gaps.isSound) saveEdits(gaps.edits());
  }

  return (
    <Card testID="checks-missing" gap={12}>
      <Text variant="label">{t('checks.missing')}</Text>
      {absentTypes.map((type) => (
        <PillButton
          key={type}
          testID={`check-fill-${type}`}
          variant="outline"
          icon="edit"
          label={t(`checks.fill.${type}`)}
          onPress={() =>
            type === 'profile' ? go('Settings', { section: 'profile' }) : go('DocumentEdit', { type })
          }
        />
      ))}
      <GapFields {...{ gaps, wordingOf, isChecked }} />
      {gaps.readings.length > 0 ? (
        <PillButton
          testID="checks-save"
          label={t('common.save')}
          disabled={!gaps.isDirty}
          busy={busy}
          onPress={save}
        />
      ) : null}
    </Card>
  );
}
