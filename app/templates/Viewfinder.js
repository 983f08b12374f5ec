import { Row, Stack, Text } from '../components/kit';
import { viewfinder } from '../theme/palette';

const MARK = { position: 'absolute', width: 28, height: 28, borderColor: '$accent' };
const CORNERS = [
  { top: -2, left: -2, borderTopWidth: 4, borderLeftWidth: 4 },
  { top: -2, right: -2, borderTopWidth: 4, borderRightWidth: 4 },
  { bottom: -2, left: -2, borderBottomWidth: 4, borderLeftWidth: 4 },
  { bottom: -2, right: -2, borderBottomWidth: 4, borderRightWidth: 4 },
];

const Mask = (props) => (
  <Stack position="relative" flexGrow={1} backgroundColor={viewfinder.mask} {...props} />
);

/** A camera's `preview` under a dark mask, with a corner-marked window in its middle and `children` or a `hint` above. */
export function Viewfinder({ preview, guide, hint, children }) {
  return (
    <Stack flexGrow={1} backgroundColor={viewfinder.ground}>
      <Stack padding={12} minHeight={96} justifyContent="center">
        {children ?? (
          <Text variant="hint" role="status" color={viewfinder.ink} textAlign="center">
            {hint}
          </Text>
        )}
      </Stack>
      <Stack flexGrow={1} position="relative" overflow="hidden">
        {preview}
        <Mask minHeight={8} />
        <Row position="relative" zIndex={1} alignItems="stretch">
          <Mask />
          <Stack
            testID="capture-guide"
            position="relative"
            width={guide.width}
            aspectRatio={guide.aspectRatio}
          >
            {guide.drawing}
            {CORNERS.map((corner, index) => (
              <Stack key={index} {...MARK} {...corner} />
            ))}
          </Stack>
          <Mask />
        </Row>
        <Mask minHeight={8} />
      </Stack>
    </Stack>
  );
}
