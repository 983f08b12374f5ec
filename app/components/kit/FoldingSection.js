import { useState } from 'react';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { isTextLarge } from '../../theme/typeScale';
import { Badge } from './Badge';
import { Card } from './CardSurface';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `forceOpen` keeps a section's errors in sight. Content is mounted at the first unfolding, and then stays. */
export function FoldingSection({ title, badge, startOpen = false, forceOpen, children, testID }) {
  const [unfolded, setUnfolded] = useState(startOpen);
  const [hasUnfolded, setHasUnfolded] = useState(startOpen);
  if (forceOpen && !unfolded) setUnfolded(true);
  if (unfolded && !hasUnfolded) setHasUnfolded(true);
  return (
    <Card paddingVertical="$xs" gap={0}>
      <Touchable testID={testID} aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)}>
        <Row minHeight={CONTROL_HEIGHT} gap="$sm">
          <Row
            flex={1}
            flexWrap={isTextLarge() ? 'wrap' : 'nowrap'}
            justifyContent="space-between"
            columnGap="$sm"
            paddingVertical="$xs"
          >
            <Text variant="label">{title}</Text>
            {badge ? (
              <Stack>
                <Badge {...(typeof badge === 'string' ? { label: badge } : badge)} />
              </Stack>
            ) : null}
          </Row>
          <Icon name={unfolded ? 'chevronDown' : 'chevronRight'} tone="muted" size={20} />
        </Row>
      </Touchable>
      <Stack display={unfolded ? 'flex' : 'none'} gap="$md" paddingBottom={12}>
        {hasUnfolded ? children : null}
      </Stack>
    </Card>
  );
}
