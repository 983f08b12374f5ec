import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Stack } from './layout';

/** Fills the place of a screen that is on its way. */
export function Spinner() {
  const { t } = useTranslation();
  // At launch the texts are on their way too.
  const label = t('common.loading', '…');
  return (
    <Stack flex={1} justifyContent="center">
      <ActivityIndicator size="large" color={useColors().brand} aria-label={label} />
    </Stack>
  );
}
