import { CONTROL_HEIGHT } from '../../theme/metrics';
import { isTextLarge } from '../../theme/typeScale';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RULED_OFF = { borderTopWidth: 1, borderColor: '$line', paddingTop: 12 };

/** `isRuledOff` draws a line above the row, for lists whose rows run to several lines. */
export function ListRow({
  title,
  subtitle,
  subtitleLang,
  icon,
  leading,
  badge,
  isRuledOff,
  onPress,
  children,
  testID,
}) {
  const isRoomy = !isTextLarge();
  const content = (
    <Row
      testID={onPress ? undefined : testID}
      minHeight={CONTROL_HEIGHT}
      gap={12}
      paddingVertical="$xs"
      {...(isRuledOff && RULED_OFF)}
    >
      {isRoomy && leading}
      {isRoomy && icon ? (
        <Stack backgroundColor="$brandTint" borderRadius="$true" padding="$sm">
          <Icon name={icon} tone="brand" />
        </Stack>
      ) : null}
      <Stack flex={1} gap={2}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" lang={subtitleLang}>
            {subtitle}
          </Text>
        ) : null}
        {badge ? <Badge {...badge} /> : null}
        {children}
      </Stack>
      {onPress ? <Icon name="chevronRight" tone="muted" size={20} /> : null}
    </Row>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
