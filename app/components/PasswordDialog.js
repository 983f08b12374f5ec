import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { passwordProofSchema } from '../../domain/accounts/index.js';
import { useForgettingPassword } from '../hooks/account/useForgettingPassword';
import { errorText } from '../i18n/errorText';
import { Dialog, Notice, PillButton, Scroller, Stack, TextField } from './kit';

const PASSWORD_PROBLEMS = {
  required: 'settings.account.passwordRequired',
  wrongCredentials: 'settings.account.wrongPassword',
};
const FIELD_PROBLEMS = ['required', 'tooShort', 'tooLong', 'loginTaken'];

function problemText(t, name, code) {
  if (name === 'password' && code in PASSWORD_PROBLEMS) return t(PASSWORD_PROBLEMS[code]);
  return FIELD_PROBLEMS.includes(code) ? t(`onboarding.errors.${code}`) : errorText(t, code);
}

function Field({ control, name, ...input }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && problemText(t, name, fieldState.error.message);
  return <TextField secret {...input} value={field.value} onChange={field.onChange} error={error} />;
}

/**
 * Asks for the password before a step that whoever holds the phone must not take. A step that needs more gives its
 * own `schema` and `fields`, each a text field's props with a `name` and perhaps an `initial` value.
 */
export function PasswordDialog({
  title,
  notice,
  schema = passwordProofSchema,
  fields,
  actionLabel,
  danger,
  onSubmit,
  onClose,
  testID,
  children,
}) {
  const { t } = useTranslation();
  const shown = fields ?? [
    { name: 'password', label: t('settings.account.password'), autoComplete: 'current-password' },
  ];
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: Object.fromEntries(shown.map(({ name, initial = '' }) => [name, initial])),
  });
  useForgettingPassword(form);

  function showRefusal({ code, field }) {
    const { name } = shown.find((one) => one.name === field) ?? shown.at(-1);
    form.setError(name, { message: code });
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Scroller>
        <Stack gap="$md">
          <Notice tone={danger ? 'danger' : 'muted'} {...notice} />
          {shown.map(({ initial, ...field }) => (
            <Field key={field.name} control={form.control} testID={`${testID}-${field.name}`} {...field} />
          ))}
          {children}
          <PillButton
            variant={danger ? 'danger' : 'primary'}
            label={actionLabel}
            busy={form.formState.isSubmitting}
            onPress={form.handleSubmit((values) => onSubmit(values).then(onClose, showRefusal))}
            testID={`${testID}-submit`}
          />
        </Stack>
      </Scroller>
    </Dialog>
  );
}
