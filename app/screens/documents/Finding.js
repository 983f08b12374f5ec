import { useTranslation } from 'react-i18next';
import { fieldSpec } from '../../../domain/documents/index.js';
import { Notice, PillButton, Stack } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { useValueText } from '../../hooks/documents/useValueText';
import { fieldLabel, paperTitle } from '../../components/papers/wording';

/** What a cross-check found in `document`, and the ways to put it right. */
export function Finding({ finding, document, onField }) {
  const { kind, type, field, value, expected, rival, isAboutProfile } = finding;
  const { t } = useTranslation();
  const valueText = useValueText();
  const go = useGo();
  const spec = fieldSpec(type, field);
  const words = {
    expected,
    paper: paperTitle(t, document),
    value: value && valueText(spec, value),
    rival: rival && paperTitle(t, rival),
  };
  return (
    <Notice
      testID={`finding-${kind}`}
      tone="warning"
      title={t(`documents.checks.${kind}.title`)}
      text={t(`documents.checks.${kind}.text`, words)}
    >
      <Stack>
        <PillButton
          testID={`finding-${kind}-field`}
          variant="ghost"
          icon="edit"
          label={fieldLabel(t, spec)}
          onPress={() => onField(field)}
        />
        {isAboutProfile ? (
          <PillButton
            testID={`finding-${kind}-profile`}
            variant="ghost"
            icon="settings"
            label={t('common.settings')}
            onPress={() => go('Settings', { section: 'profile' })}
          />
        ) : null}
      </Stack>
    </Notice>
  );
}
