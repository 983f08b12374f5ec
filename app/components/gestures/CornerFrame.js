import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isConvex } from '../../../domain/pages/convex.js';
import { fittedSize } from '../../../domain/pages/geometry.js';
import { CONTROL_HEIGHT as HANDLE } from '../../theme/metrics';
import { palette, viewfinder } from '../../theme/palette';
import { Magnifier } from './Magnifier';

const { accent } = palette.light;

function outlineOf(points, { width, height }) {
  'worklet';
  return `M${points.map((point) => `${point[0] * width} ${point[1] * height}`).join('L')}Z`;
}

function Handle({ index, points, held, size: { width, height }, onChange }) {
  const grabbed = useSharedValue([0, 0]);
  // By the screen's coordinates, since the handle itself moves with the finger.
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const point = points.get()[index];
      grabbed.set([point[0] - absoluteX / width, point[1] - absoluteY / height]);
      held.set(index);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const x = clamp(grabbed.get()[0] + absoluteX / width, 0, 1);
      const y = clamp(grabbed.get()[1] + absoluteY / height, 0, 1);
      const moved = points.get().map((point, at) => (at === index ? [x, y] : point));
      if (isConvex(moved)) points.set(moved);
    })
    .onFinalize(() => {
      held.set(null);
      scheduleOnRN(onChange, points.get());
    });
  const place = useAnimatedStyle(() => {
    const point = points.get()[index];
    return { transform: [{ translateX: point[0] * width }, { translateY: point[1] * height }] };
  });
  return (
    <GestureDetector gesture={drag}>
      <Animated.View testID={`corner-${index}`} style={[styles.handle, place]}>
        <View style={styles.ring} />
      </Animated.View>
    </GestureDetector>
  );
}

/** A whole photo with the paper's four `corners` on it, to drag. A magnifier shows what the finger covers. */
export function CornerFrame({ page, box, label, corners, onChange, StoredImage, Svg, Path }) {
  const AnimatedPath = useMemo(() => Animated.createAnimatedComponent(Path), [Path]);
  const size = fittedSize(page, { width: box.width - HANDLE, height: box.height - HANDLE });
  const points = useSharedValue(corners);
  const held = useSharedValue(null);
  useEffect(() => points.set(corners), [points, corners]);
  const outline = useAnimatedProps(() => ({ d: outlineOf(points.get(), size) }));
  const outside = useAnimatedProps(() => ({
    d: `M0 0H${size.width}V${size.height}H0Z${outlineOf(points.get(), size)}`,
  }));
  return (
    <GestureHandlerRootView style={styles.stage}>
      <View style={styles.frame}>
        <StoredImage imageId={page.imageId} label={label} {...size} />
        <Svg aria-hidden style={styles.drawing} {...size}>
          <AnimatedPath animatedProps={outside} fill={viewfinder.mask} fillRule="evenodd" />
          <AnimatedPath animatedProps={outline} fill="none" stroke={accent} strokeWidth={2} />
        </Svg>
        {corners.map((_, index) => (
          <Handle key={index} {...{ index, points, held, size, onChange }} />
        ))}
      </View>
      <Magnifier imageId={page.imageId} stageWidth={box.width} {...{ points, held, size, StoredImage }} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  drawing: { left: HANDLE / 2, pointerEvents: 'none', position: 'absolute', top: HANDLE / 2 },
  // The padding keeps the handles inside their parent, beyond which Android delivers no touches.
  frame: { padding: HANDLE / 2 },
  handle: {
    alignItems: 'center',
    height: HANDLE,
    justifyContent: 'center',
    left: 0,
    position: 'absolute',
    top: 0,
    width: HANDLE,
  },
  ring: {
    backgroundColor: viewfinder.glass,
    borderColor: accent,
    borderRadius: 14,
    borderWidth: 3,
    height: 28,
    width: 28,
  },
  stage: { alignItems: 'center', alignSelf: 'stretch', flex: 1, justifyContent: 'center' },
});
