import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** Tells of each step of a drag, as `onDrag({changeX, changeY})`, and of a pinch, as `onPinch({scaleChange})`. */
export function DragArea({ size, onDrag, onPinch, children }) {
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).averageTouches(true).onChange(onDrag);
  const pinch = Gesture.Pinch().runOnJS(true).onChange(onPinch);
  return (
    <GestureHandlerRootView style={size}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View testID="drag-area" collapsable={false} style={size}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
