import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../domain/accounts/index.js';
import { Card, Notice, PillButton, Stack, TextField } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackButton } from '../../hooks/useBackButton';
import { useServerConfig } from '../../hooks/server/useServerConfig';
import { useSession } from '../../hooks/account/useSession';
import { Page } from '../../templates/Page';
import { ChangeLanguageButton } from './ChangeLanguageButton';
import { FormField } from '../../components/profile/FormField';
import { ModeSwitch } from './ModeSwitch';
import { useAccountForm } from './useAccountForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const RETRYABLE_FAILURES = ['offline', 'timeout', 'other'];

function AccountFields({ mode, control, onSubmit }) {
  const { t } = useTranslation();
  const choosingPassword = mode !== 'signIn';
  const common = { as: TextField, control, onSubmitEditing: onSubmit, ...VERBATIM };
  return (
    <>
      <FormField
        {...common}
        name="login"
        testID="auth-login"
        label={t('onboarding.account.login')}
        hint={t('onboarding.account.loginHint')}
        autoComplete="username"
      />
      {mode === 'recover' && (
        <FormField
          {...common}
          name="recoveryCode"
          testID="auth-recoveryCode"
          label={t('onboarding.recoveryCode.title')}
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
      <FormField
        {...common}
        name="password"
        testID="auth-password"
        secret
        label={t(`onboarding.account.${mode === 'recover' ? 'newPassword' : 'password'}`)}
        hint={
          choosingPassword ? t('onboarding.account.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined
        }
        autoComplete={choosingPassword ? 'new-password' : 'current-password'}
        returnKeyType="go"
      />
    </>
  );
}

function SampleWorkerButton() {
  const { t } = useTranslation();
  const { signInDemo } = useSession();
  const [attempt, busy] = useAttempt();
  return (
    <PillButton
      testID="auth-demo"
      variant="outline"
      icon="user"
      label={t('onboarding.account.sampleWorker')}
      busy={busy}
      onPress={() => attempt(signInDemo)}
    />
  );
}

export function AccountStage({ onChangeLanguage }) {
  const { t } = useTranslation();
  const { tokenRefused, passwordChanged, deletedElsewhere } = useSession();
  const { demo } = useServerConfig();
  const { mode, changeMode, control, submit, startLocally, busy, failure } = useAccountForm();
  useBackButton(mode === 'recover' && (() => changeMode('signIn')));
  const canRetry = RETRYABLE_FAILURES.includes(failure);
  const canStartLocally = canRetry && mode === 'signUp';

  return (
    <Page title={t(`onboarding.account.${mode}.title`)} subtitle={t(`onboarding.account.${mode}.text`)}>
      {passwordChanged && (
        <Notice
          testID="auth-password-changed"
          tone="warning"
          text={t('onboarding.account.passwordChanged')}
        />
      )}
      {tokenRefused && !passwordChanged && (
        <Notice testID="auth-refused" tone="warning" text={t('onboarding.account.tokenRefused')} />
      )}
      {deletedElsewhere && (
        <Notice testID="auth-deleted" tone="warning" text={t('onboarding.account.deletedElsewhere')} />
      )}
      {demo && <SampleWorkerButton />}
      <Card>
        <Stack gap="$md">
          {mode !== 'recover' && <ModeSwitch mode={mode} onChange={changeMode} />}
          <AccountFields mode={mode} control={control} onSubmit={submit} />
          {failure && (
            <Notice
              testID="auth-failure"
              isAlert
              tone={canRetry ? 'warning' : 'danger'}
              text={t(
                canStartLocally ? 'onboarding.account.local.offer' : `onboarding.account.failures.${failure}`,
              )}
            />
          )}
          {canStartLocally && (
            <PillButton
              testID="auth-start-locally"
              label={t('onboarding.account.local.start')}
              onPress={startLocally}
            />
          )}
          <PillButton
            testID="auth-submit"
            variant={canStartLocally ? 'outline' : 'primary'}
            label={canRetry ? t('common.retry') : t(`onboarding.account.${mode}.submit`)}
            busy={busy}
            onPress={submit}
          />
          {mode === 'signIn' && (
            <PillButton
              testID="auth-mode-recover"
              variant="ghost"
              label={t('onboarding.account.forgotPassword')}
              onPress={() => changeMode('recover')}
            />
          )}
          {mode === 'recover' && (
            <PillButton
              testID="auth-mode-signIn"
              variant="ghost"
              label={t('common.back')}
              onPress={() => changeMode('signIn')}
            />
          )}
        </Stack>
      </Card>
      <ChangeLanguageButton onPress={onChangeLanguage} />
    </Page>
  );
}
