import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { Icon, PillButton, Row, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackButton } from '../../hooks/useBackButton';
import { useConfirm } from '../../hooks/useConfirm';
import { useLock } from '../../hooks/lock/useLock';
import { useSession } from '../../hooks/account/useSession';
import { Page } from '../../templates/Page';
import { maskedLogin } from './maskedLogin';
import { PinCheck } from './PinCheck';

export function LockScreen() {
  const { t } = useTranslation();
  const { lock } = useLock();
  const { user, signOut } = useSession();
  const confirm = useConfirm();
  const [attempt, busy] = useAttempt();

  useEffect(() => {
    Keyboard.dismiss();
    hideMessage();
  }, []);
  // Back must not close the screens under the lock.
  useBackButton(BackHandler.exitApp);

  async function removePin() {
    // The password is proof enough, even if a full disk keeps the old PIN in place.
    await attempt(() => lock.setPin(null), t('lock.wasReset'));
    lock.unlock();
  }

  // A stray tap by an official would otherwise cost the worker their password, in the street.
  async function confirmSignOut() {
    const question = {
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    };
    if (await confirm(question)) await attempt(signOut);
  }

  return (
    <Page testID="lock-screen">
      <Row justifyContent="center" gap="$sm">
        <Icon name="lock" tone="brand" />
        <Text tone="muted">{maskedLogin(user.login)}</Text>
      </Row>
      <PinCheck title={t('lock.enter')} onPin={lock.unlock} onPassword={removePin} />
      <PillButton
        testID="lock-sign-out"
        variant="ghost"
        icon="logOut"
        label={t('lock.otherAccount')}
        busy={busy}
        onPress={confirmSignOut}
      />
    </Page>
  );
}
