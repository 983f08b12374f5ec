import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

/** The page's way to scroll to a view inside it. */
export const RevealContext = createContext(null);

/** Scrolls its page to itself, once, as soon as it is laid out. */
export function Revealed({ children }) {
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  const isDone = useRef(false);
  function onLayout() {
    if (!isDone.current) reveal?.(view.current);
    isDone.current = true;
  }
  return (
    <View ref={view} onLayout={onLayout}>
      {children}
    </View>
  );
}
