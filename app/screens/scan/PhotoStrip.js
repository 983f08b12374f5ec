import { Image } from 'expo-image';
import { View } from 'react-native';
import { Stack } from '../../components/kit';
import { palette } from '../../theme/palette';

export const STRIP_HEIGHT = 40;
// A passport's paper is light in both themes.
const UNDERLINE = { borderBottomWidth: 3, borderColor: palette.light.danger };

const percent = (part, whole) => `${(100 * part) / whole}%`;
const placeIn = (box, { x = 0, y = 0, width, height }) => ({
  position: 'absolute',
  left: percent(x - box.x, box.width),
  top: percent(y - box.y, box.height),
  width: percent(width, box.width),
  height: percent(height, box.height),
});

/** All strips share one decoded page. It is cached in memory only, so that cancelling leaves no file. */
export function PagePicture({ page, label = '', style }) {
  return (
    <Image
      source={{ uri: page.uri }}
      accessibilityLabel={label}
      cachePolicy="memory"
      allowDownscaling={false}
      contentFit="fill"
      style={style}
    />
  );
}

/** The `box` of the page, with a line under each of its `marks`. */
export function PhotoStrip({ page, box, marks, testID }) {
  const aspectRatio = box.width / box.height;
  return (
    <Stack
      aria-hidden
      testID={testID}
      position="relative"
      overflow="hidden"
      borderRadius={4}
      width={STRIP_HEIGHT * aspectRatio}
      maxWidth="100%"
      aspectRatio={aspectRatio}
    >
      <PagePicture page={page} style={placeIn(box, page)} />
      {marks.map((mark, index) => (
        <View key={index} style={[placeIn(box, mark), UNDERLINE]} />
      ))}
    </Stack>
  );
}
