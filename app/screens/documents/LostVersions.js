import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldingSection, Notice, PillButton, Stack, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useLostVersions } from '../../hooks/useLostVersions';
import { useValueText } from './useValueText';
import { fieldLabel } from './wording';

function Difference({ field, lost, kept }) {
  const { t } = useTranslation();
  const valueText = useValueText();
  const shown = (value) => (value === undefined ? '—' : valueText(field, value));
  return (
    <Stack>
      <Text variant="caption" tone="muted">
        {fieldLabel(t, field)}
      </Text>
      <Text variant="label">{shown(lost)}</Text>
      <Text variant="caption" tone="muted">
        {t('documents.lost.savedNow', { value: shown(kept) })}
      </Text>
    </Stack>
  );
}

/** Versions that lost a sync conflict. Restoring fills the form, so nothing is overwritten unseen. */
export function LostVersions({ document, onRestore }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { versions, markSeen } = useLostVersions(document);
  const [restoredId, setRestoredId] = useState(null);
  if (versions.length === 0) return null;

  function restore({ id, differences }) {
    onRestore(Object.fromEntries(differences.map(({ field, lost }) => [field.name, lost])));
    setRestoredId(id);
    markSeen(id);
  }
  const hasNew = versions.some(({ isNew }) => isNew);
  return (
    <FoldingSection
      testID="document-lost"
      title={t('documents.lost.title')}
      badge={{ label: String(versions.length), tone: hasNew ? 'warning' : 'muted' }}
      forceOpen={hasNew}
    >
      {versions.map((version) => (
        <Stack key={version.id} testID="lost-version" gap="$sm">
          <Text>
            {t('documents.lost.text', {
              day: format.minute(version.lostAt),
            })}
          </Text>
          {version.differences.map((difference) => (
            <Difference key={difference.field.name} {...difference} />
          ))}
          {version.id === restoredId ? (
            <Notice testID="lost-filled" tone="warning" text={t('documents.lost.filled')} />
          ) : (
            <PillButton
              testID="lost-restore"
              variant="outline"
              icon="undo"
              label={t('documents.lost.restore')}
              onPress={() => restore(version)}
            />
          )}
          {version.isNew ? (
            <PillButton
              testID="lost-keep"
              variant="ghost"
              label={t('documents.lost.keep')}
              onPress={() => markSeen(version.id)}
            />
          ) : null}
        </Stack>
      ))}
    </FoldingSection>
  );
}
