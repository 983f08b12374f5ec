import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '../../../domain/accounts/index.js';
import { CheckRow } from '../../components/kit';
import { PasswordDialog } from '../../components/PasswordDialog';
import { useSession } from '../../hooks/account/useSession';

/** Gives an account to a worker who began with no signal. */
export function ConnectAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const { user, connectAccount } = useSession();
  const [isExisting, setExisting] = useState(false);
  const fields = [
    {
      name: 'login',
      initial: user.login,
      label: t('onboarding.account.login'),
      secret: false,
      autoCapitalize: 'none',
      autoComplete: 'username',
    },
    {
      name: 'password',
      label: t('onboarding.account.password'),
      hint: isExisting ? undefined : t('onboarding.account.passwordHint', { min: MIN_PASSWORD_LENGTH }),
      autoComplete: isExisting ? 'current-password' : 'new-password',
    },
  ];
  return (
    <PasswordDialog
      testID="connect"
      title={t('onboarding.account.signUp.title')}
      notice={{ text: t('settings.connect.explanation') }}
      schema={isExisting ? signInSchema : signUpSchema}
      fields={fields}
      actionLabel={t(`onboarding.account.${isExisting ? 'signIn' : 'signUp'}.submit`)}
      onSubmit={(credentials) => connectAccount({ ...credentials, isExisting })}
      onClose={onClose}
    >
      <CheckRow
        testID="connect-existing"
        label={t('settings.connect.existing')}
        value={isExisting}
        onChange={setExisting}
      />
    </PasswordDialog>
  );
}
