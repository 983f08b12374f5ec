import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, PillButton, Text } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { PasswordDialog } from './PasswordDialog';

export function AccountSection() {
  const { t } = useTranslation();
  const { user, signOut, signOutOthers, deleteAccount, replaceRecoveryCode } = useSession();
  const { state } = useSyncStatus();
  const confirm = useConfirm();
  const [attempt, busy] = useAttempt();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const saying = (doneKey, action) => (proof) => action(proof).then(() => attempt(close, t(doneKey)));

  async function confirmSignOut() {
    const unsynced = state !== 'synced';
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
        icon="key"
        label={t('settings.recovery.title')}
        onPress={() => setDialog('recovery')}
        testID="settings-recovery"
      />
      <PillButton
        variant="outline"
        icon="phone"
        label={t('settings.otherPhones.title')}
        onPress={() => setDialog('otherPhones')}
        testID="settings-other-phones"
      />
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
        onPress={() => setDialog('deletion')}
        testID="settings-delete"
      />
      {dialog === 'recovery' && (
        <PasswordDialog
          testID="new-code"
          title={t('settings.recovery.title')}
          notice={{ text: t('settings.recovery.explanation') }}
          actionLabel={t('common.next')}
          onSubmit={replaceRecoveryCode}
          onClose={close}
        />
      )}
      {dialog === 'otherPhones' && (
        <PasswordDialog
          testID="other-phones"
          title={t('settings.otherPhones.title')}
          notice={{ text: t('settings.otherPhones.explanation') }}
          actionLabel={t('common.next')}
          onSubmit={saying('settings.otherPhones.done', signOutOthers)}
          onClose={close}
        />
      )}
      {dialog === 'deletion' && (
        <PasswordDialog
          danger
          testID="deletion"
          title={t('settings.deletion.title')}
          notice={{ title: t('settings.deletion.warning'), text: t('settings.deletion.explanation') }}
          actionLabel={t('settings.deletion.action')}
          onSubmit={saying('settings.deletion.done', deleteAccount)}
          onClose={close}
        />
      )}
    </Card>
  );
}
