import { useRef, useState } from 'react';
import { PanResponder } from 'react-native';

/** Props that give a view's touches to the latest `onStart`, `onMove` and `onEnd`. */
export function useDrag(handlers) {
  const latest = useRef(handlers);
  latest.current = handlers;
  const [responder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => latest.current.onStart(),
      onPanResponderMove: (event, gesture) => latest.current.onMove(gesture, event.nativeEvent.touches),
      onPanResponderRelease: (_, gesture) => latest.current.onEnd?.(gesture),
    }),
  );
  return responder.panHandlers;
}
