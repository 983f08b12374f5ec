import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fittedSize } from '../../../domain/pages/geometry.js';

// In widths of the stage, since a tall page starts far narrower than that.
const WIDEST = 6;
const AFTER_DOUBLE_TAP = 2.5;
const SWIPE_DISTANCE = 60;
const SETTLING = { duration: 180 };

/** How far a page of `length` may be shifted inside `room`, as a fraction of that length. */
function keptInSight(shift, length, room) {
  'worklet';
  const slack = Math.max(0, (1 - room / length) / 2);
  return clamp(shift, -slack, slack);
}

/**
 * Pinch or tap twice to zoom, drag to look around, and swipe to turn the page while it is whole. It opens
 * on `focus`, a box in fractions of the page, if there is one.
 */
export function ZoomablePage({ page, box: { width, height }, label, focus, onSwipe, StoredImage }) {
  const size = fittedSize(page, { width, height });
  const fullWidth = width / size.width;
  const scale = useSharedValue(focus ? fullWidth * clamp(0.6 / focus.width, 1, AFTER_DOUBLE_TAP) : 1);
  // Fractions of the page, so that the view holds when a keyboard shrinks the stage.
  const x = useSharedValue(focus ? 0.5 - focus.x - focus.width / 2 : 0);
  const y = useSharedValue(focus ? 0.5 - focus.y - focus.height / 2 : 0);
  const swiped = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  /** The shifts at the scale `next` that keep the page still under a point of the stage. */
  function shiftsAround(pointX, pointY, next) {
    'worklet';
    const change = 1 / next - 1 / scale.get();
    const along = (shift, point, length, room) =>
      keptInSight(shift + ((point - room / 2) * change) / length, length * next, room);
    return [along(x.get(), pointX, size.width, width), along(y.get(), pointY, size.height, height)];
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const next = clamp(scale.get() * scaleChange, 1, fullWidth * WIDEST);
    const shifts = shiftsAround(focalX, focalY, next);
    x.set(shifts[0]);
    y.set(shifts[1]);
    scale.set(next);
    hasPinched.set(true);
    swiped.set(0);
  });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => hasPinched.set(false))
    .onChange(({ changeX, changeY }) => {
      const shownWidth = size.width * scale.get();
      const shownHeight = size.height * scale.get();
      x.set(keptInSight(x.get() + changeX / shownWidth, shownWidth, width));
      y.set(keptInSight(y.get() + changeY / shownHeight, shownHeight, height));
      if (onSwipe && scale.get() === 1 && !hasPinched.get()) swiped.set(swiped.get() + changeX);
    })
    .onEnd(({ translationY }) => {
      const distance = swiped.get();
      swiped.set(withTiming(0, SETTLING));
      if (Math.abs(distance) > Math.max(SWIPE_DISTANCE, Math.abs(translationY)))
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((tap) => {
      const next = scale.get() > 1 ? 1 : fullWidth * AFTER_DOUBLE_TAP;
      const shifts = shiftsAround(tap.x, tap.y, next);
      x.set(withTiming(shifts[0], SETTLING));
      y.set(withTiming(shifts[1], SETTLING));
      scale.set(withTiming(next, SETTLING));
    });

  const placement = useAnimatedStyle(() => {
    const inPixels = (shift, length, room) => keptInSight(shift, length, room) * length;
    return {
      transform: [
        { translateX: inPixels(x.get(), size.width * scale.get(), width) + swiped.get() },
        { translateY: inPixels(y.get(), size.height * scale.get(), height) },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureHandlerRootView style={styles.stage}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={placement}>
            <StoredImage testID="viewer-image" isZoomable imageId={page.imageId} label={label} {...size} />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', alignSelf: 'stretch', flex: 1, justifyContent: 'center' },
});
