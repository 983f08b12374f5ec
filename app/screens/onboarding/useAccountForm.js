import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { recoverSchema, signInSchema, signUpSchema } from '../../../domain/accounts/index.js';
import { useForgettingPassword } from '../../hooks/account/useForgettingPassword';
import { useSession } from '../../hooks/account/useSession';

// Each mode is named after the session call that it makes.
const MODES = {
  signUp: { schema: signUpSchema, fields: ['login', 'password'] },
  signIn: { schema: signInSchema, fields: ['login', 'password'] },
  recover: { schema: recoverSchema, fields: ['login', 'recoveryCode', 'password'] },
};
const EXPLAINED_FAILURES = ['offline', 'timeout', 'tooManyAttempts', 'wrongCredentials'];

function failureCode(error, mode) {
  if (mode === 'recover' && error.code === 'wrongCredentials') return 'wrongRecoveryCode';
  return EXPLAINED_FAILURES.includes(error.code) ? error.code : 'other';
}

/** One form for the three ways in, so that what was typed survives a change of mode. */
export function useAccountForm() {
  const session = useSession();
  const [mode, setMode] = useState(session.lastLogin ? 'signIn' : 'signUp');
  const [failure, setFailure] = useState(null);
  const { schema, fields } = MODES[mode];
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      login: (!session.isLoginHidden && session.lastLogin) || '',
      password: '',
      recoveryCode: '',
    },
  });
  useForgettingPassword(form);

  async function send(action, values) {
    setFailure(null);
    try {
      await action(Object.fromEntries(fields.map((name) => [name, values[name]])));
    } catch (error) {
      if (error.code === 'loginTaken') form.setError('login', { message: error.code });
      else setFailure(failureCode(error, mode));
    }
  }

  function changeMode(nextMode) {
    const values = form.getValues();
    // A forgotten password's wrong guess must not become the new password.
    form.reset(nextMode === 'recover' ? { ...values, password: '' } : values);
    setFailure(null);
    setMode(nextMode);
  }

  const busy = form.formState.isSubmitting;
  const submitTo = (action) => () =>
    busy ? undefined : form.handleSubmit((values) => send(action, values))();
  return {
    mode,
    changeMode,
    control: form.control,
    submit: submitTo(session[mode]),
    startLocally: submitTo(session.startLocally),
    busy,
    failure,
  };
}
