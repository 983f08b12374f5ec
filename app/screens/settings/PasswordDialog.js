import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Dialog, Notice, PillButton, Scroller, Stack, TextField } from '../../components/kit';

const schema = object({ password: string().required('settings.account.passwordRequired') });

const errorKeyOf = ({ code }) =>
  code === 'wrongCredentials' ? 'settings.account.wrongPassword' : `common.errors.${code}`;

/** Asks for the password before a step that whoever holds the phone must not take. */
export function PasswordDialog({ title, notice, actionLabel, danger, onSubmit, onClose, testID }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '' },
  });
  const { field, fieldState } = useController({ control, name: 'password' });

  const submit = handleSubmit((values) =>
    onSubmit(values).then(onClose, (error) => setError('password', { message: errorKeyOf(error) })),
  );

  return (
    <Dialog title={title} onClose={onClose}>
      <Scroller>
        <Stack gap="$md">
          <Notice tone={danger ? 'danger' : 'muted'} {...notice} />
          <TextField
            secret
            autoComplete="current-password"
            label={t('settings.account.password')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t([fieldState.error.message, 'common.errors.unknown'])}
            testID={`${testID}-password`}
          />
          <PillButton
            variant={danger ? 'danger' : 'primary'}
            label={actionLabel}
            busy={formState.isSubmitting}
            onPress={submit}
            testID={`${testID}-submit`}
          />
        </Stack>
      </Scroller>
    </Dialog>
  );
}
