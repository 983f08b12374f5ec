import { CONTROL_HEIGHT } from '../../theme/metrics';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckRow({ label, hint, value, onChange, role = 'checkbox', ...rest }) {
  return (
    <Touchable role={role} aria-checked={Boolean(value)} onPress={() => onChange(!value)} {...rest}>
      <Row minHeight={CONTROL_HEIGHT} gap={12} paddingVertical="$xs">
        <Stack
          width={26}
          height={26}
          alignItems="center"
          justifyContent="center"
          borderRadius={role === 'radio' ? 13 : 6}
          borderWidth={2}
          borderColor={value ? '$brand' : '$outline'}
          backgroundColor={value ? '$brand' : '$card'}
        >
          {value ? <Icon name="check" tone="onBrand" size={18} /> : null}
        </Stack>
        <Stack flex={1}>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Touchable>
  );
}
