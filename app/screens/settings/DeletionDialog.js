import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { object, string } from 'yup';
import { Dialog, Notice, PillButton, Stack, TextField } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useSession } from '../../hooks/useSession';

const schema = object({ password: string().required('settings.deletion.passwordRequired') });

const errorKeyOf = ({ code }) =>
  code === 'wrongCredentials' ? 'settings.deletion.wrongPassword' : `common.errors.${code}`;

export function DeletionDialog({ onClose }) {
  const { t } = useTranslation();
  const { deleteAccount } = useSession();
  const [attempt] = useAttempt();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '' },
  });
  const { field, fieldState } = useController({ control, name: 'password' });

  // A failure goes beside the field, because the sheet covers flash messages.
  const submit = handleSubmit((values) =>
    deleteAccount(values).then(
      () => attempt(onClose, t('settings.deletion.done')),
      (error) => setError('password', { message: errorKeyOf(error) }),
    ),
  );

  return (
    <Dialog title={t('settings.deletion.title')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack gap="$md">
          <Notice
            tone="danger"
            title={t('settings.deletion.warning')}
            text={t('settings.deletion.explanation')}
          />
          <TextField
            secret
            autoComplete="current-password"
            label={t('settings.deletion.password')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t([fieldState.error.message, 'common.errors.unknown'])}
            testID="deletion-password"
          />
          <PillButton
            variant="danger"
            label={t('settings.deletion.action')}
            busy={formState.isSubmitting}
            onPress={submit}
            testID="deletion-submit"
          />
        </Stack>
      </ScrollView>
    </Dialog>
  );
}
