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

const Marks = () => CORNERS.map((corner, index) => <Stack key={index} {...MARK} {...corner} />);

function Window({ guide }) {
  return (
    <>
      <Mask minHeight={8} />
      <Row position="relative" zIndex={1} alignItems="stretch">
        <Mask />
        <Stack testID="capture-guide" position="relative" width={guide.width} aspectRatio={guide.aspectRatio}>
          {guide.drawing}
          <Marks />
        </Stack>
        <Mask />
      </Row>
      <Mask minHeight={8} />
    </>
  );
}

/** A camera's `preview` with `children` or a `hint` above it. A `guide` masks all but a window in its middle. */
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
        {guide ? (
          <Window guide={guide} />
        ) : (
          <Stack position="relative" flexGrow={1} minHeight={160} margin={14}>
            <Marks />
          </Stack>
        )}
      </Stack>
    </Stack>
  );
}
