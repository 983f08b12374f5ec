import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_ID } from '../../../domain/accounts/records.js';
import { FoldingSection } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecord } from '../../hooks/useRecord';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { ProfileForm } from '../onboarding/ProfileForm';
import { LeavingDialog } from '../stay/LeavingDialog';

export function ProfileSection({ startOpen }) {
  const { t } = useTranslation();
  const profile = useRecord('user', PROFILE_ID);
  const { save } = useRecordWriter();
  const [attempt] = useAttempt();
  const [editedProfile, askAbout] = useState(null);

  // A later entry is either a new trip, whose predecessor's days still count, or a correction.
  function submit(body) {
    if (profile.entryDate && body.entryDate > profile.entryDate) return askAbout(body);
    return attempt(() => save('user', PROFILE_ID, body), t('settings.profile.saved'));
  }

  return (
    <FoldingSection title={t('settings.profile.title')} startOpen={startOpen} testID="settings-profile">
      {/* The dialog can store another entry date than the typed one, which the form would keep. */}
      <ProfileForm
        key={profile.entryDate}
        profile={profile}
        submitLabel={t('common.save')}
        onSubmit={submit}
      />
      {editedProfile ? <LeavingDialog editedProfile={editedProfile} onClose={() => askAbout(null)} /> : null}
    </FoldingSection>
  );
}
