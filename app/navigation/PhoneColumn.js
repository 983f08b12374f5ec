import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../components/kit';
import { COLUMN_WIDTH } from '../theme/metrics';

/** Keeps the app phone-wide on a wide screen, and below the status bar. */
export function PhoneColumn({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Stack flex={1} backgroundColor="$line" alignItems="center">
      <Stack
        position="relative"
        flex={1}
        width="100%"
        maxWidth={COLUMN_WIDTH}
        backgroundColor="$card"
        paddingTop={top}
      >
        <Stack role="main" flex={1} backgroundColor="$page">
          {children}
        </Stack>
      </Stack>
    </Stack>
  );
}
