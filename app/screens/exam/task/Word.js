import { Text } from 'react-native';

/** A word inside a text, which can be tapped. */
export function Word({ children, highlight, onPress }) {
  return (
    <Text style={{ backgroundColor: highlight }} onPress={onPress}>
      {children}
    </Text>
  );
}
