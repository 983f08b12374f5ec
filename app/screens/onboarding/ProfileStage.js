import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PROFILE_ID } from '../../../domain/accounts/records.js';
import { needsCatchingUp } from '../../../domain/situation/catchingUp.js';
import { deriveSituation } from '../../../domain/situation/index.js';
import { Notice, PillButton } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useColors } from '../../theme/useColors';
import { useRecord } from '../../hooks/records/useRecord';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useSession } from '../../hooks/account/useSession';
import { useSituation } from '../../hooks/situation/useSituation';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Page } from '../../templates/Page';
import { ProfileForm } from '../../components/profile/ProfileForm';

function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [attempt, busy] = useAttempt();
  return (
    <PillButton
      testID="onboarding-sign-out"
      variant="ghost"
      icon="logOut"
      label={t('onboarding.signOut')}
      busy={busy}
      onPress={() => attempt(signOut)}
    />
  );
}

function FirstSyncWait() {
  const { t } = useTranslation();
  const colors = useColors();
  const { state, syncNow } = useSyncStatus();
  const [attempt, busy] = useAttempt();
  return (
    <Page title={t('onboarding.firstSync.title')} subtitle={t('onboarding.firstSync.text')}>
      {state === 'savedOnPhone' ? (
        <Notice tone="warning" text={t('onboarding.account.failures.offline')} />
      ) : (
        <ActivityIndicator size="large" color={colors.brand} aria-label={t('onboarding.firstSync.title')} />
      )}
      <PillButton
        testID="first-sync-retry"
        variant="outline"
        label={t('common.retry')}
        busy={busy}
        onPress={() => attempt(syncNow)}
      />
      <SignOutButton />
    </Page>
  );
}

export function ProfileStage() {
  const { t } = useTranslation();
  const { firstSyncDone } = useSyncStatus();
  const profile = useRecord('user', PROFILE_ID);
  const { save } = useRecordWriter();
  const [attempt] = useAttempt();
  const situation = useSituation();

  function submit(body) {
    const isCatchingUp = needsCatchingUp(deriveSituation({ ...situation, profile: body }));
    return attempt(() => save('user', PROFILE_ID, isCatchingUp ? { ...body, isCatchingUp } : body));
  }

  // The server may hold a profile already. One filled in before the first pull would be the later
  // write, and would replace it on every device.
  if (!firstSyncDone) return <FirstSyncWait />;
  return (
    <Page title={t('onboarding.profile.title')} subtitle={t('onboarding.profile.text')}>
      <ProfileForm profile={profile} submitLabel={t('onboarding.profile.submit')} onSubmit={submit} />
      <SignOutButton />
    </Page>
  );
}
