import { isTextLarge } from '../../theme/typeScale';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';

/** `isAlert` has it read out as it appears. */
export function Notice({ tone = 'muted', title, text, isAlert = tone === 'danger', lang, children, testID }) {
  const isProblem = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert && [title, text].filter(Boolean).join('. '));
  return (
    <Stack
      testID={testID}
      role={isAlert ? 'alert' : undefined}
      backgroundColor={`$${tone}Tint`}
      borderRadius="$true"
      padding={12}
      gap="$sm"
    >
      <Row flexDirection={isTextLarge() ? 'column' : 'row'} alignItems="stretch" gap="$sm">
        <Icon name={isProblem ? 'alert' : 'info'} tone={tone} size={22} />
        <Stack flexShrink={1} gap={2}>
          {title ? (
            <Text variant="label" tone={tone} lang={lang}>
              {title}
            </Text>
          ) : null}
          {text ? <Text lang={lang}>{text}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}
