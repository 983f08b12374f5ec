import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette, viewfinder } from '../../theme/palette';

const LENS = 116;
const RIM = 3;
const CENTRE = LENS / 2 - RIM;
const MARGIN = 8;
const ZOOM = 3;

/** The photo around the `held` corner, enlarged, on the side of the stage that the finger is not on. */
export function Magnifier({ imageId, size, stageWidth, points, held, StoredImage }) {
  const [width, height] = [size.width * ZOOM, size.height * ZOOM];
  const lens = useAnimatedStyle(() => {
    const isOnLeft = points.get()[held.get() ?? 0][0] < 0.5;
    return {
      opacity: held.get() === null ? 0 : 1,
      transform: [{ translateX: isOnLeft ? stageWidth - LENS - MARGIN : MARGIN }],
    };
  });
  const photo = useAnimatedStyle(() => {
    const point = points.get()[held.get() ?? 0];
    return {
      transform: [{ translateX: CENTRE - point[0] * width }, { translateY: CENTRE - point[1] * height }],
    };
  });
  return (
    <Animated.View aria-hidden testID="magnifier" style={[styles.lens, lens]}>
      <Animated.View style={[styles.photo, photo]}>
        <StoredImage {...{ imageId, width, height }} />
      </Animated.View>
      <View style={[styles.hair, styles.across]} />
      <View style={[styles.hair, styles.down]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  across: { height: 2, left: CENTRE - 14, top: CENTRE - 1, width: 28 },
  down: { height: 28, left: CENTRE - 1, top: CENTRE - 14, width: 2 },
  hair: { backgroundColor: palette.light.accent, position: 'absolute' },
  lens: {
    backgroundColor: viewfinder.ground,
    borderColor: viewfinder.ink,
    borderRadius: LENS / 2,
    borderWidth: RIM,
    height: LENS,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    top: MARGIN,
    width: LENS,
  },
  photo: { left: 0, position: 'absolute', top: 0 },
});
