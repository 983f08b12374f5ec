import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

export function Notice({ tone = 'muted', title, text, children, testID }) {
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <Stack
      testID={testID}
      role={tone === 'danger' ? 'alert' : undefined}
      backgroundColor={`$${tone}Tint`}
      borderRadius="$true"
      padding={12}
      gap="$sm"
    >
      <Row alignItems="flex-start" gap="$sm">
        <Icon name={isProblem ? 'alert' : 'info'} tone={tone} size={22} />
        <Stack flex={1} gap={2}>
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {text ? <Text>{text}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}
