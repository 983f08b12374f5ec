import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { AccountStage } from './AccountStage';
import { DisclaimerStage } from './DisclaimerStage';
import { LanguageStage } from './LanguageStage';
import { ProfileStage } from './ProfileStage';
import { RecoveryCodeStage } from './RecoveryCodeStage';

/** The stage follows from what is stored, so a worker who leaves half way resumes there. */
export default function OnboardingFlow() {
  const [settings, updateSettings] = useSettings();
  const session = useSession();
  const [changingLanguage, setChangingLanguage] = useState(false);
  const changeLanguage = () => setChangingLanguage(true);

  async function chooseLanguage(language) {
    await updateSettings({ language });
    setChangingLanguage(false);
  }

  if (!settings.language || changingLanguage) {
    return <LanguageStage current={settings.language} onChoose={chooseLanguage} />;
  }
  if (!settings.disclaimerAcceptedAt) {
    return (
      <DisclaimerStage
        onAccept={() => updateSettings({ disclaimerAcceptedAt: new Date().toISOString() })}
        onChangeLanguage={changeLanguage}
      />
    );
  }
  if (!session.user) return <AccountStage onChangeLanguage={changeLanguage} />;
  if (session.recoveryCode) return <RecoveryCodeStage />;
  return <ProfileStage />;
}
