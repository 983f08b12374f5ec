import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { dragCorner, fittedSize } from '../../../domain/pages/geometry.js';
import { Stack } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { CONTROL_HEIGHT as HANDLE } from '../../theme/metrics';
import { useDrag } from './useDrag';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];

function Handle({ corner, frame, size, onChange }) {
  const grabbed = useRef(frame);
  const drag = useDrag({
    onStart: () => (grabbed.current = frame),
    onMove: ({ dx, dy }) =>
      onChange(dragCorner(grabbed.current, corner, { x: dx / size.width, y: dy / size.height })),
  });
  const place = { left: frame[corner[0]] * size.width, top: frame[corner[1]] * size.height };
  return (
    <View testID={`crop-${corner.join('-')}`} style={[styles.handle, place]} {...drag}>
      <Stack
        width={24}
        height={24}
        borderRadius={12}
        backgroundColor="$brand"
        borderWidth={3}
        borderColor="$card"
      />
    </View>
  );
}

export function CropFrame({ page, box, frame, onChange }) {
  const size = fittedSize(page, { width: box.width - HANDLE, height: box.height - HANDLE });
  const shade = {
    borderLeftWidth: frame.left * size.width,
    borderTopWidth: frame.top * size.height,
    borderRightWidth: (1 - frame.right) * size.width,
    borderBottomWidth: (1 - frame.bottom) * size.height,
  };
  // The padding keeps the handles inside their parent, beyond which Android delivers no touches.
  return (
    <Stack position="relative" padding={HANDLE / 2}>
      <StoredImage imageId={page.imageId} {...size} />
      <Stack position="absolute" left={HANDLE / 2} top={HANDLE / 2} borderColor="$scrim" {...size} {...shade}>
        <Stack flex={1} borderWidth={2} borderColor="$accent" />
      </Stack>
      {CORNERS.map((corner) => (
        <Handle key={corner.join()} {...{ corner, frame, size, onChange }} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    userSelect: 'none',
  },
});
