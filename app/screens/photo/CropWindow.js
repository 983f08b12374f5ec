import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { fittedSize } from '../../../domain/pages/geometry.js';
import { frameOf, PHOTO_MM } from '../../../domain/photo/crop.js';
import { DragArea } from '../../components/gestures';
import { HeadOutline } from './HeadOutline';

/** A 3×4 window, as large as fits `box`, behind which the picture is dragged and pinched. */
export function CropWindow({ picture, box, crop, label, onChange }) {
  const size = fittedSize(PHOTO_MM, box);
  const { left, top, right, bottom } = frameOf(crop, picture);
  const width = size.width / (right - left);
  const height = size.height / (bottom - top);

  const onDrag = ({ changeX, changeY }) =>
    onChange(({ x, y, zoom }) => ({ zoom, x: x - changeX / width, y: y - changeY / height }));
  const onPinch = ({ scaleChange }) => onChange((last) => ({ ...last, zoom: last.zoom * scaleChange }));

  return (
    <View testID="photo-crop" style={[styles.window, size]}>
      <DragArea {...{ size, onDrag, onPinch }}>
        <Image
          source={{ uri: picture.uri }}
          accessibilityLabel={label}
          cachePolicy="none"
          contentFit="fill"
          style={[styles.picture, { width, height, left: -left * width, top: -top * height }]}
        />
        <HeadOutline />
      </DragArea>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none', position: 'absolute' },
  window: { overflow: 'hidden', position: 'absolute' },
});
