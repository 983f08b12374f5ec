import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/kit';
import { useStrip } from '../../hooks/intake/useStrip';

const HEIGHT = 34;
const SHORT_VALUE = 20;
// More than one line of print ever has.
const SIGNS_IN_A_SQUARE = 5;

/** The piece of a sheet that a value was read from. */
export function Strip({ source: { sheet, box, value }, testID }) {
  const uri = useStrip(sheet.imageId, box);
  const aspectRatio = (box.width * sheet.width) / (box.height * sheet.height);
  const { length } = String(value);
  const hasSeveralLines = length > SHORT_VALUE && length / aspectRatio > SIGNS_IN_A_SQUARE;
  return (
    <Stack
      aria-hidden
      testID={testID}
      position="relative"
      overflow="hidden"
      borderRadius={6}
      borderWidth={1}
      borderColor="$line"
      backgroundColor="$mutedTint"
      width={hasSeveralLines ? '100%' : HEIGHT * aspectRatio}
      maxWidth="100%"
      aspectRatio={aspectRatio}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Stack>
  );
}
