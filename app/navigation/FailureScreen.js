import { useTranslation } from 'react-i18next';
import { EmptyState, PillButton, Stack } from '../components/kit';
import { errorText } from '../i18n/errorText';

export function FailureScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Stack flex={1} justifyContent="center" padding="$lg">
      <EmptyState testID="failure" icon="alert" text={errorText(t, error.code, 'crashed')}>
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Stack>
  );
}
