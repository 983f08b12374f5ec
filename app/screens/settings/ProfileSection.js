import { useTranslation } from 'react-i18next';
import { PROFILE_ID } from '../../../domain/accounts/records.js';
import { FoldingSection } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecord } from '../../hooks/useRecord';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { ProfileForm } from '../onboarding/ProfileForm';

export function ProfileSection({ startOpen }) {
  const { t } = useTranslation();
  const profile = useRecord('user', PROFILE_ID);
  const { save } = useRecordWriter();
  const [attempt] = useAttempt();

  return (
    <FoldingSection title={t('settings.profile.title')} startOpen={startOpen} testID="settings-profile">
      <ProfileForm
        profile={profile}
        submitLabel={t('common.save')}
        onSubmit={(body) => attempt(() => save('user', PROFILE_ID, body), t('settings.profile.saved'))}
      />
    </FoldingSection>
  );
}
