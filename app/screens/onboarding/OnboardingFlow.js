import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { AccountStage } from './AccountStage';
import { DisclaimerStage } from './DisclaimerStage';
import { LanguageStage } from './LanguageStage';
import { ProfileStage } from './ProfileStage';
import { RecoveryCodeStage } from './RecoveryCodeStage';

/** The stage follows from what is stored, so a worker who leaves half way resumes there. */
function stageOf({ language, disclaimerAcceptedAt }, { user, recoveryCode }) {
  if (!language) return 'language';
  if (!disclaimerAcceptedAt) return 'disclaimer';
  if (!user) return 'account';
  return recoveryCode ? 'recoveryCode' : 'profile';
}

export default function OnboardingFlow() {
  const [settings, updateSettings] = useSettings();
  const session = useSession();
  // An earlier stage, reached by Back or, as a `detour`, by its own button.
  const [revisit, setRevisit] = useState(null);
  const stage = (!session.user && revisit?.stage) || stageOf(settings, session);
  const changeLanguage = () => setRevisit({ stage: 'language', isDetour: true });

  const waysBack = {
    language: revisit?.isDetour && (() => setRevisit(null)),
    disclaimer: () => setRevisit({ stage: 'language' }),
    // A worker who has only signed out came through no earlier stage.
    account: !session.lastLogin && (() => setRevisit({ stage: 'disclaimer' })),
    // The code is shown once, so a stray Back must not close the app on it.
    recoveryCode: () => {},
  };
  useBackButton(waysBack[stage]);

  async function pass(answer) {
    await updateSettings(answer);
    setRevisit(null);
  }

  if (stage === 'language')
    return <LanguageStage current={settings.language} onChoose={(language) => pass({ language })} />;
  if (stage === 'disclaimer') {
    const accept = () =>
      pass({ disclaimerAcceptedAt: settings.disclaimerAcceptedAt ?? new Date().toISOString() });
    return <DisclaimerStage onAccept={accept} onChangeLanguage={changeLanguage} />;
  }
  if (stage === 'account') return <AccountStage onChangeLanguage={changeLanguage} />;
  return stage === 'recoveryCode' ? <RecoveryCodeStage /> : <ProfileStage />;
}
