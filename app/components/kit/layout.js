import { View } from '@tamagui/core';
import { boxElement } from './elements';
import { useStyleProps } from './styleProps';

function useBox(props) {
  const [style, others] = useStyleProps(props);
  // A plain element only lays out. One that also listens is Tamagui's own.
  return props.onLayout || props.onPress ? <View {...props} /> : boxElement(style, others);
}

export const Stack = (props) => useBox(props);
export const Row = (props) => useBox({ flexDirection: 'row', alignItems: 'center', ...props });
