import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '../../../domain/accounts/index.js';
import { Card, ListRow, PillButton, Text } from '../../components/kit';
import { PasswordDialog } from '../../components/PasswordDialog';
import { SyncBadge } from '../../components/SyncBadge';
import { useRecoveryCode } from '../../hooks/account/useRecoveryCode';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useSession } from '../../hooks/account/useSession';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { ConnectAccountDialog } from './ConnectAccountDialog';

// Each opens the dialog of its name.
const LOCAL_ACTIONS = [{ name: 'connect', icon: 'cloud', testID: 'settings-connect' }];
const ACCOUNT_ACTIONS = [
  { name: 'password', icon: 'lock', testID: 'settings-password' },
  { name: 'recovery', icon: 'key', testID: 'settings-recovery' },
  { name: 'otherPhones', icon: 'phone', testID: 'settings-other-phones' },
];

const passwordFields = (t) => [
  { name: 'password', label: t('settings.password.current'), autoComplete: 'current-password' },
  {
    name: 'newPassword',
    label: t('onboarding.account.newPassword'),
    hint: t('onboarding.account.passwordHint', { min: MIN_PASSWORD_LENGTH }),
    autoComplete: 'new-password',
  },
];

export function AccountSection({ firstDialog }) {
  const { t } = useTranslation();
  const { user, signOut, signOutOthers, deleteAccount, changePassword } = useSession();
  const recoveryCode = useRecoveryCode();
  const { state } = useSyncStatus();
  const confirm = useConfirm();
  const [attempt, busy] = useAttempt();
  const [dialog, setDialog] = useState(firstDialog);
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
      {(user?.isLocal ? LOCAL_ACTIONS : ACCOUNT_ACTIONS).map(({ name, ...button }) => (
        <PillButton
          key={name}
          {...button}
          variant="outline"
          label={t(`settings.${name}.title`)}
          onPress={() => setDialog(name)}
        />
      ))}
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
      {dialog === 'connect' && user?.isLocal && <ConnectAccountDialog onClose={close} />}
      {dialog === 'password' && (
        <PasswordDialog
          testID="change"
          title={t('settings.password.title')}
          notice={{ text: t('settings.password.explanation') }}
          schema={changePasswordSchema}
          fields={passwordFields(t)}
          actionLabel={t('settings.password.title')}
          onSubmit={saying('settings.password.done', changePassword)}
          onClose={close}
        />
      )}
      {dialog === 'recovery' && (
        <PasswordDialog
          testID="new-code"
          title={t('settings.recovery.title')}
          notice={{ text: t('settings.recovery.explanation') }}
          actionLabel={t('common.next')}
          onSubmit={recoveryCode.replace}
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
