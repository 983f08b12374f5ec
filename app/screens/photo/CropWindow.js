import { Image } from 'expo-image';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { fittedSize } from '../../../domain/pages/geometry.js';
import { frameOf, PHOTO_MM } from '../../../domain/photo/crop.js';
import { useDrag } from '../pages/useDrag';
import { HeadOutline } from './HeadOutline';

/** A 3×4 window, as large as fits `box`, behind which the picture is dragged. */
export function CropWindow({ picture, box, crop, label, onChange }) {
  const size = fittedSize(PHOTO_MM, box);
  const { left, top, right, bottom } = frameOf(crop, picture);
  const width = size.width / (right - left);
  const height = size.height / (bottom - top);

  const grabbed = useRef(crop);
  const drag = useDrag({
    onStart: () => (grabbed.current = crop),
    onMove: ({ dx, dy }) =>
      onChange({ ...crop, x: grabbed.current.x - dx / width, y: grabbed.current.y - dy / height }),
  });

  return (
    <View testID="photo-crop" style={[styles.window, size]} {...drag}>
      <Image
        source={{ uri: picture.uri }}
        accessibilityLabel={label}
        cachePolicy="none"
        contentFit="fill"
        style={[styles.picture, { width, height, left: -left * width, top: -top * height }]}
      />
      <HeadOutline />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none', position: 'absolute' },
  window: { overflow: 'hidden', position: 'absolute', touchAction: 'none', userSelect: 'none' },
});
