import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from './kit';
import { isTextLarge } from '../theme/typeScale';

/** Actions side by side, each `{icon, label, onPress}`. `fill` is the colour behind them. */
export function ActionTiles({ actions, fill = '$brandTint', disabled }) {
  if (actions.length === 0) return null;
  const isStacked = isTextLarge() || actions.length === 1;
  return (
    <Row flexDirection={isStacked ? 'column' : 'row'} alignItems="stretch" gap="$sm">
      {actions.map(({ icon, label, ...action }) => (
        <Touchable key={icon} style={isStacked ? null : styles.share} disabled={disabled} {...action}>
          <Stack
            flexGrow={1}
            flexDirection={isStacked && !isTextLarge() ? 'row' : 'column'}
            alignItems="center"
            justifyContent={isStacked ? 'center' : 'flex-start'}
            rowGap={2}
            columnGap="$sm"
            paddingVertical={12}
            paddingHorizontal={6}
            borderRadius="$true"
            backgroundColor={fill}
          >
            <Icon name={icon} tone="brand" />
            <Text variant="caption" fontFamily="$heading" tone="brand" textAlign="center">
              {label}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flex: 1 } });
