import { useTranslation } from 'react-i18next';
import { EmptyState, PillButton, Stack } from '../components/kit';

export function FailureScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Stack flex={1} justifyContent="center" padding="$lg">
      <EmptyState
        testID="failure"
        icon="alert"
        text={t([`common.errors.${error.code}`, 'common.errors.crashed'])}
      >
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Stack>
  );
}
