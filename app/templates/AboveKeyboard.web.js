import { StyleSheet, View } from 'react-native';

/** A browser makes room for its keyboard by itself, so nothing is measured here. */
export const AboveKeyboard = (props) => <View style={styles.fill} {...props} />;

const styles = StyleSheet.create({ fill: { flex: 1 } });
