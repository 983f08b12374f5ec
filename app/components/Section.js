import { Stack, Text } from './kit';

export function Section({ title, tone, children, testID }) {
  return (
    <Stack gap="$sm" testID={testID}>
      <Text variant="subheading" tone={tone}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
