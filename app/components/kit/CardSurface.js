import { useColors } from '../../theme/useColors';
import { Stack } from './layout';
import { Touchable } from './Touchable';

export function Card({ tone, onPress, testID, ...rest }) {
  const colors = useColors();
  const surface = (
    <Stack
      testID={onPress ? undefined : testID}
      backgroundColor={tone ? `$${tone}Tint` : '$card'}
      borderRadius="$panel"
      padding="$md"
      gap="$sm"
      flexGrow={onPress ? 1 : 0}
      boxShadow={`0 2px 12px ${colors.shadow}`}
      {...rest}
    />
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress}>
      {surface}
    </Touchable>
  ) : (
    surface
  );
}
