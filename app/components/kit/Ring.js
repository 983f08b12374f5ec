import { useColors } from '../../theme/useColors';
import { Stack } from './layout';
import { Circle, Svg } from './svg';
import { Text } from './Text';

const SIZE = 88;
const STROKE = 8;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * CIRCLE.r;

export function Ring({ percent, tone = 'brand', label, testID }) {
  const colors = useColors();
  return (
    <Stack
      testID={testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      width={SIZE}
      height={SIZE}
      alignItems="center"
      justifyContent="center"
    >
      <Stack position="absolute" transform="rotate(-90deg)">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.line} />
          <Circle
            {...CIRCLE}
            stroke={colors[tone === 'brand' ? 'accent' : tone]}
            strokeDasharray={[(LENGTH * percent) / 100, LENGTH]}
          />
        </Svg>
      </Stack>
      <Text variant="ring">{`${percent}%`}</Text>
    </Stack>
  );
}
