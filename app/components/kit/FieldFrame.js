import { CONTROL_HEIGHT } from '../../theme/metrics';
import { isTextLarge } from '../../theme/typeScale';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The input names what is said about it by the ids `<id>-hint` and `<id>-problem`. */
export function FieldFrame({ id, label, hint, picture, error, warning, children }) {
  const words = (
    <>
      {label ? <Text variant="label">{label}</Text> : null}
      {hint ? (
        <Text id={id && `${id}-hint`} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </>
  );
  return (
    <Stack gap="$xs">
      {picture ? (
        <Row alignItems="flex-end" flexWrap="wrap" columnGap="$sm">
          <Stack flexGrow={1} flexBasis={isTextLarge() ? '100%' : 0}>
            {words}
          </Stack>
          {picture}
        </Row>
      ) : (
        words
      )}
      {children}
      {error || warning ? (
        <Text
          id={id && `${id}-problem`}
          variant="caption"
          tone={error ? 'danger' : 'warning'}
          role={error ? 'alert' : 'status'}
        >
          {error || warning}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldBox({ invalid, isFocused, ...rest }) {
  const colors = useColors();
  const edge = (invalid && 'danger') || (isFocused ? 'brand' : 'outline');
  return (
    <Row
      minHeight={CONTROL_HEIGHT}
      backgroundColor="$card"
      borderRadius="$input"
      borderWidth={1}
      borderColor={`$${edge}`}
      boxShadow={isFocused ? `0 0 0 1.5px ${colors[edge]}` : undefined}
      {...rest}
    />
  );
}

export function IconButton({ icon, label, ...rest }) {
  return (
    <Touchable aria-label={label} {...rest}>
      <Stack padding={12}>
        <Icon name={icon} tone="muted" />
      </Stack>
    </Touchable>
  );
}
