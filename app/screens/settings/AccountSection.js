import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, PillButton, Text } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { DeletionDialog } from './DeletionDialog';

export function AccountSection() {
  const { t } = useTranslation();
  const { user, signOut } = useSession();
  const { state, pendingCount } = useSyncStatus();
  const confirm = useConfirm();
  const [attempt, busy] = useAttempt();
  const [deleting, setDeleting] = useState(false);

  async function confirmSignOut() {
    const unsynced = pendingCount > 0 || state === 'refused';
    const confirmed = await confirm({
      title: t('settings.signOut.title'),
      message: [unsynced && t('settings.signOut.unsynced'), t('settings.signOut.message')]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('settings.signOut.action'),
      danger: unsynced,
    });
    if (confirmed) await attempt(signOut);
  }

  return (
    <Card>
      <Text variant="subheading">{t('settings.account.title')}</Text>
      <ListRow icon="user" title={user?.login}>
        <SyncBadge state={state} />
      </ListRow>
      <PillButton
        variant="outline"
        icon="logOut"
        label={t('settings.signOut.action')}
        busy={busy}
        onPress={confirmSignOut}
        testID="settings-sign-out"
      />
      <PillButton
        variant="ghost"
        icon="trash"
        label={t('settings.deletion.title')}
        onPress={() => setDeleting(true)}
        testID="settings-delete"
      />
      {deleting && <DeletionDialog onClose={() => setDeleting(false)} />}
    </Card>
  );
}
