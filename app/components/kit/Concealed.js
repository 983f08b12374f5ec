import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { outOfReach } from './outOfReach';

/** `{isLocked, isAway}`, for dialogs: they are drawn above the app, where no cover reaches. */
export const PrivacyContext = createContext({});

/** Takes content from eyes, fingers and screen readers, yet keeps it mounted with all its state. */
export function Concealed({ when, children }) {
  return (
    <View collapsable={false} aria-hidden={when} style={styles.fill} {...(when && outOfReach)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
