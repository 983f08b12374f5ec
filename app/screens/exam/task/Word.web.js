// react-native-web's Text would not inherit the type of the Tamagui text around it.
export function Word({ children, highlight, onPress }) {
  return (
    <span style={{ backgroundColor: highlight, cursor: 'pointer' }} onClick={onPress}>
      {children}
    </span>
  );
}
