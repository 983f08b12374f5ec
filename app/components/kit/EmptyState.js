import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

export function EmptyState({ icon = 'info', text, children, testID }) {
  return (
    <Stack testID={testID} gap={12} paddingVertical="$md">
      <Stack alignSelf="center">
        <Icon name={icon} tone="muted" size={40} />
      </Stack>
      <Text tone="muted" textAlign="center">
        {text}
      </Text>
      {children}
    </Stack>
  );
}
