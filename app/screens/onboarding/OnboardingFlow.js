import { useState } from 'react';
import { PROFILE_ID } from '../../../domain/accounts/records.js';
import { useRecoveryCode } from '../../hooks/account/useRecoveryCode';
import { useBackButton } from '../../hooks/useBackButton';
import { useRecord } from '../../hooks/records/useRecord';
import { useSession } from '../../hooks/account/useSession';
import { useSettings } from '../../hooks/account/useSettings';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { AccountStage } from './AccountStage';
import { CatchUpStage } from './CatchUpStage';
import { DisclaimerStage } from './DisclaimerStage';
import { LanguageStage } from './LanguageStage';
import { ProfileStage } from './ProfileStage';
import { RecoveryCodeStage } from './RecoveryCodeStage';
import { StoreLostStage } from './StoreLostStage';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A new profile takes its first day from this, so another worker's acceptance won't do, nor an old one. */
const isAcceptedBy = (owner, { disclaimerAcceptedBy, disclaimerAcceptedAt }) =>
  disclaimerAcceptedBy === owner && Date.now() - Date.parse(disclaimerAcceptedAt) < DAY_MS;

/** The stage follows from what is stored, so a worker who leaves half way resumes there. */
function useStoredStage(settings, { owner }) {
  const { firstSyncDone } = useSyncStatus();
  const profile = useRecord('user', PROFILE_ID);
  const isNewWorker = !profile?.status && firstSyncDone;
  const isCodeDue = useRecoveryCode().isDue;
  if (!settings.language) return 'language';
  if (settings.wasStoreLost) return 'storeLost';
  if (!settings.disclaimerAcceptedAt) return 'disclaimer';
  if (!owner) return 'account';
  if (isNewWorker && !isAcceptedBy(owner, settings)) return 'disclaimer';
  if (isCodeDue) return 'recoveryCode';
  return profile?.isCatchingUp ? 'catchUp' : 'profile';
}

export default function OnboardingFlow() {
  const [settings, updateSettings] = useSettings();
  const session = useSession();
  // An earlier stage, reached by Back or, as a `detour`, by its own button.
  const [revisit, setRevisit] = useState(null);
  const storedStage = useStoredStage(settings, session);
  const stage = revisit?.stage ?? storedStage;
  const changeLanguage = () => setRevisit({ stage: 'language', isDetour: true });

  const waysBack = {
    language: revisit?.isDetour && (() => setRevisit(null)),
    disclaimer: () => setRevisit({ stage: 'language' }),
    // A worker who has only signed out came through no earlier stage.
    account: !session.lastLogin && (() => setRevisit({ stage: 'disclaimer' })),
    // A stray Back must not close the app while the code is being copied.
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
      pass({ disclaimerAcceptedAt: new Date().toISOString(), disclaimerAcceptedBy: session.owner ?? null });
    return <DisclaimerStage onAccept={accept} onChangeLanguage={changeLanguage} />;
  }
  if (stage === 'storeLost') return <StoreLostStage onContinue={() => pass({ wasStoreLost: false })} />;
  if (stage === 'account') return <AccountStage onChangeLanguage={changeLanguage} />;
  if (stage === 'catchUp') return <CatchUpStage />;
  return stage === 'recoveryCode' ? <RecoveryCodeStage /> : <ProfileStage />;
}
