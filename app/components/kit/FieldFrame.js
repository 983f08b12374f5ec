import { CONTROL_HEIGHT } from '../../theme/metrics';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function FieldFrame({ label, hint, error, warning, children }) {
  return (
    <Stack gap="$xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {warning && !error ? (
        <Text variant="caption" tone="warning">
          {warning}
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
