import { Pressable } from 'react-native';

export function Touchable({ role = 'button', disabled, style, ...rest }) {
  const feedback = ({ pressed }) => [style, { opacity: pressed || disabled ? 0.6 : 1 }];
  return <Pressable role={role} disabled={disabled} style={feedback} {...rest} />;
}
