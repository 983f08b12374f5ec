import { CONTROL_HEIGHT } from '../../theme/metrics';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The input names what is said about it by the ids `<id>-hint` and `<id>-problem`. */
export function FieldFrame({ id, label, hint, error, warning, children }) {
  return (
    <Stack gap="$xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {hint ? (
        <Text id={id && `${id}-hint`} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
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

export function FieldBox({ invalid, ...rest }) {
  return (
    <Row
      minHeight={CONTROL_HEIGHT}
      backgroundColor="$card"
      borderRadius="$input"
      borderWidth={1}
      borderColor={invalid ? '$danger' : '$outline'}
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
