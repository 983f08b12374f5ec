import { isSecondTap } from './doubleTap';
import { buttonElement } from './elements';
import { useStyleProps } from './styleProps';

/** A double tap presses once, unless the control `isRepeatable`, like a key or a stepper. */
export function Touchable({ role = 'button', onPress, isRepeatable, ...rest }) {
  const pressOnce = (event) => (isSecondTap(event, isRepeatable) ? undefined : onPress?.(event));
  return buttonElement(...useStyleProps({ ...rest, role, onPress: pressOnce }));
}
