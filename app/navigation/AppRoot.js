import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_ID } from '../../domain/accounts/records.js';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { useRecoveryCode } from '../hooks/account/useRecoveryCode';
import { useAttempt } from '../hooks/useAttempt';
import { useRecord } from '../hooks/records/useRecord';
import { useSession } from '../hooks/account/useSession';
import { useSettings } from '../hooks/account/useSettings';
import { switchLanguage } from '../i18n';
import OnboardingFlow from '../screens/onboarding/OnboardingFlow';
import { RootStack } from './RootStack';

export function AppRoot() {
  const { i18n } = useTranslation();
  const [{ language, wasStoreLost }] = useSettings();
  const { owner } = useSession();
  const isCodeDue = useRecoveryCode().isDue;
  const profile = useRecord('user', PROFILE_ID);
  const [attempt] = useAttempt();

  useEffect(() => {
    if (language && language !== i18n.language) attempt(() => switchLanguage(language));
  }, [language, i18n, attempt]);

  const isOnboarded = owner && profile?.status && !profile.isCatchingUp && !isCodeDue && !wasStoreLost;
  return <ConfirmProvider>{isOnboarded ? <RootStack key={owner} /> : <OnboardingFlow />}</ConfirmProvider>;
}
