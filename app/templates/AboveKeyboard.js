import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills the screen down to the keyboard. Drawn edge to edge, Android no longer shrinks the window for it. */
export function AboveKeyboard({ children, testID }) {
  const frame = useRef(null);
  // Keyboard avoidance must know how far headers and banners have pushed the content down.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      testID={testID}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
