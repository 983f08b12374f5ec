import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { isTextLarge } from '../../theme/typeScale';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: '$brand', border: '$brand', tone: 'onBrand' },
  outline: { fill: 'transparent', border: '$brand', tone: 'brand' },
  ghost: { fill: 'transparent', border: 'transparent', tone: 'link' },
  danger: { fill: 'transparent', border: '$danger', tone: 'danger' },
};

export function PillButton({ label, variant = 'primary', icon, busy, disabled, ...rest }) {
  const { fill, border, tone } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable disabled={busy || disabled} aria-busy={busy} {...rest}>
      <Row
        minHeight={CONTROL_HEIGHT}
        justifyContent="center"
        gap="$sm"
        paddingHorizontal="$md"
        paddingVertical="$sm"
        borderRadius="$pill"
        borderWidth={1.5}
        borderColor={border}
        backgroundColor={fill}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          icon && !isTextLarge() && <Icon name={icon} tone={tone} size={20} />
        )}
        <Text variant="label" tone={tone} textAlign="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
