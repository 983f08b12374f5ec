import { COPY_WORDS } from '../../../domain/russian/copies.js';
import { Notice, Row, Stack, Text, Touchable } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useImageTransfers } from '../../hooks/pages/useImageTransfers';

// The rest of a long contract is thumbnails, which keeps memory flat.
const SHOWN_LARGE = 2;
const THUMBNAIL = { thumbnail: true, width: 72, height: 96 };

/** `pages` are `{imageId, width, height}`. A tap calls `onOpen({pages, index})`. */
export function ShownPages({ pages, isSmall, onOpen }) {
  const { isHere } = useImageTransfers();
  if (pages.length === 0) return null;
  const large = isSmall ? 0 : SHOWN_LARGE;
  const tiles = pages.map(({ imageId, width, height }, index) => (
    <Touchable
      key={index}
      testID="shown-page"
      aria-label={COPY_WORDS.page(index + 1)}
      onPress={() => onOpen({ pages, index })}
    >
      <StoredImage
        imageId={imageId}
        borderRadius="$input"
        {...(index < large ? { width: '100%', aspectRatio: width / height } : THUMBNAIL)}
      />
    </Touchable>
  ));
  return (
    <Stack gap="$sm">
      {pages.every(({ imageId }) => isHere(imageId)) ? null : (
        <Notice tone="warning" text={COPY_WORDS.notLoaded} />
      )}
      {tiles.slice(0, large)}
      {tiles.length > large ? (
        <Row flexWrap="wrap" gap="$sm">
          {tiles.slice(large)}
        </Row>
      ) : null}
      <Text variant="caption" tone="muted">
        {COPY_WORDS.enlarge}
      </Text>
    </Stack>
  );
}
