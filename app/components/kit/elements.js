// What the kit's layout, text and controls are drawn with.
import { Pressable, Text, View } from 'react-native';
import { DIMMED } from '../../theme/metrics';

export const boxElement = (style, props) => <View style={style} {...props} />;

export const textElement = (style, props) => <Text style={style} {...props} />;

export const buttonElement = (style, props) => (
  <Pressable
    style={({ pressed }) => [style, { opacity: pressed || props.disabled ? DIMMED : 1 }]}
    {...props}
  />
);
