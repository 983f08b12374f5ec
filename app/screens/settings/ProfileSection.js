import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_ID } from '../../../domain/accounts/records.js';
import { FoldingSection } from '../../components/kit';
import { useRecord } from '../../hooks/records/useRecord';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { LeavingDialog } from '../../components/profile/LeavingDialog';

export function ProfileSection({ startOpen }) {
  const { t } = useTranslation();
  const profile = useRecord('user', PROFILE_ID);
  const [saveEdits] = useSaveEdits();
  const [base, setBase] = useState(profile);
  const [editedProfile, askAbout] = useState(null);

  // A later entry is either a new trip, whose predecessor's days still count, or a correction.
  async function submit(body) {
    if (profile.entryDate && body.entryDate > profile.entryDate) return askAbout(body);
    if (await saveEdits([{ kind: 'user', id: PROFILE_ID, body, base }], t('settings.profile.saved')))
      setBase(body);
  }

  function closeDialog() {
    askAbout(null);
    // What the dialog saved is this phone's own edit, and no conflict.
    setBase(undefined);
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
      {editedProfile ? <LeavingDialog editedProfile={editedProfile} onClose={closeDialog} /> : null}
    </FoldingSection>
  );
}
