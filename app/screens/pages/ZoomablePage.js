import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, fittedSize } from '../../../domain/pages/geometry.js';
import { StoredImage } from '../../components/StoredImage';
import { useDrag } from './useDrag';

const AT_REST = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MS = 300;
const TAP_DISTANCE = 8;
const SWIPE_DISTANCE = 60;

const spreadOf = ([a, b]) => (b ? Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) : 0);

/** Pinch or tap twice to zoom, drag to look around, and swipe to turn the page while it is whole. */
export function ZoomablePage({ page, box, label, onSwipe }) {
  const [view, setView] = useState(AT_REST);
  const touch = useRef(null);
  const lastTapAt = useRef(0);
  const size = fittedSize(page, box);

  function onMove({ dx, dy }, touches) {
    const before = touch.current;
    const spread = spreadOf(touches);
    touch.current = { dx, dy, spread, hasPinched: before.hasPinched || spread > 0 };
    const growth = spread && before.spread ? spread / before.spread : 1;
    setView((last) => {
      const scale = clamp(last.scale * growth, 1, MAX_SCALE);
      const shift = (offset, moved, side) => {
        const slack = Math.max(0, (size[side] * scale - box[side]) / 2);
        return clamp((offset * scale) / last.scale + moved, -slack, slack);
      };
      return { scale, x: shift(last.x, dx - before.dx, 'width'), y: shift(last.y, dy - before.dy, 'height') };
    });
  }

  function onTap() {
    const isSecond = Date.now() - lastTapAt.current < DOUBLE_TAP_MS;
    lastTapAt.current = isSecond ? 0 : Date.now();
    if (isSecond) setView(view.scale > 1 ? AT_REST : { ...AT_REST, scale: DOUBLE_TAP_SCALE });
  }

  function onEnd({ dx, dy }) {
    if (touch.current.hasPinched) return;
    if (Math.hypot(dx, dy) < TAP_DISTANCE) onTap();
    else if (view.scale === 1 && Math.abs(dx) > Math.max(SWIPE_DISTANCE, Math.abs(dy)))
      onSwipe(dx < 0 ? 1 : -1);
  }

  const drag = useDrag({ onStart: () => (touch.current = { dx: 0, dy: 0 }), onMove, onEnd });
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <View style={styles.stage} {...drag}>
      <View style={{ transform }}>
        <StoredImage testID="viewer-image" imageId={page.imageId} label={label} {...size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    userSelect: 'none',
  },
});
