import { Stack } from './layout';
import { Text } from './Text';

export function Badge({ label, tone = 'muted', testID }) {
  return (
    <Stack
      testID={testID}
      alignSelf="flex-start"
      maxWidth="100%"
      backgroundColor={`$${tone}Tint`}
      borderRadius="$true"
      paddingHorizontal={10}
      paddingVertical={2}
    >
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Stack>
  );
}
