import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../components/kit';
import { COLUMN_WIDTH, fontFamilies } from '../theme/metrics';

const NOTICE_TEXT = { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 };

/** Keeps the app phone-wide on a wide screen, and below the status bar. */
export function PhoneColumn({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Stack flex={1} backgroundColor="$line" alignItems="center">
      <Stack flex={1} width="100%" maxWidth={COLUMN_WIDTH} backgroundColor="$card" paddingTop={top}>
        <Stack flex={1} backgroundColor="$page">
          {children}
        </Stack>
        <FlashMessage position="top" statusBarHeight={top} titleStyle={NOTICE_TEXT} />
      </Stack>
    </Stack>
  );
}
