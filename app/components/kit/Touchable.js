import { Pressable } from 'react-native';
import { isSecondTap } from './doubleTap';

/** A double tap presses once, unless the control `isRepeatable`, like a key or a stepper. */
export function Touchable({ role = 'button', disabled, style, onPress, isRepeatable, ...rest }) {
  const feedback = ({ pressed }) => [style, { opacity: pressed || disabled ? 0.6 : 1 }];
  const pressOnce = (event) => (isSecondTap(event, isRepeatable) ? undefined : onPress?.(event));
  return <Pressable role={role} disabled={disabled} style={feedback} onPress={pressOnce} {...rest} />;
}
