import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Dialog, Notice, PillButton, Scroller, Stack, TextField } from '../../components/kit';
import { errorText } from '../../i18n/errorText';

const schema = object({ password: string().required('required') });

const OWN_TEXTS = {
  required: 'settings.account.passwordRequired',
  wrongCredentials: 'settings.account.wrongPassword',
};
const problemText = (t, code) => (OWN_TEXTS[code] ? t(OWN_TEXTS[code]) : errorText(t, code));

/** Asks for the password before a step that whoever holds the phone must not take. */
export function PasswordDialog({ title, notice, actionLabel, danger, onSubmit, onClose, testID }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '' },
  });
  const { field, fieldState } = useController({ control, name: 'password' });

  const submit = handleSubmit((values) =>
    onSubmit(values).then(onClose, (error) => setError('password', { message: error.code })),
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
            error={fieldState.error && problemText(t, fieldState.error.message)}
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
