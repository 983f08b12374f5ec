import { useTranslation } from 'react-i18next';
import { PROFILE_ID } from '../../../domain/accounts/records.js';
import { ChoiceField, FoldingSection } from '../../components/kit';
import { LANGUAGES } from '../../../languages/index.js';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useSettings } from '../../hooks/account/useSettings';

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function LanguageSection() {
  const { t } = useTranslation();
  const [{ language }, updateSettings] = useSettings();
  const { update } = useRecordWriter();
  const [attempt] = useAttempt();

  async function choose(code) {
    await updateSettings({ language: code });
    await update('user', PROFILE_ID, { language: code });
  }

  return (
    <FoldingSection
      title={t('settings.language')}
      badge={OPTIONS.find(({ value }) => value === language)?.label}
      testID="settings-language"
    >
      <ChoiceField
        options={OPTIONS}
        value={language}
        onChange={(code) => attempt(() => choose(code))}
        testID="settings-language-choice"
      />
    </FoldingSection>
  );
}
