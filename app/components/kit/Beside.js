import { isTextLarge } from '../../theme/typeScale';
import { Row, Stack } from './layout';

/** Text beside a `picture`, or under it when the text is large. */
export function Beside({ picture, end, children, ...row }) {
  const isStacked = isTextLarge();
  return (
    <Row gap="$md" {...row}>
      {isStacked ? null : picture}
      <Stack flex={1} gap={2}>
        {isStacked ? picture : null}
        {children}
      </Stack>
      {end}
    </Row>
  );
}
