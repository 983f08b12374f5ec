import { Row, Text } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { usePages } from '../../hooks/usePages';

const SHOWN = 3;

/** A document's first thumbnails, for its row in the list. */
export function PageStrip({ documentId }) {
  const pages = usePages(documentId);
  if (pages.length === 0) return null;
  return (
    <Row testID={`thumbnails-${documentId}`} gap="$xs" paddingTop="$xs">
      {pages.slice(0, SHOWN).map(({ id, imageId }) => (
        <StoredImage key={id} thumbnail imageId={imageId} width={40} height={52} borderRadius={4} />
      ))}
      {pages.length > SHOWN ? <Text variant="caption" tone="muted">{`+${pages.length - SHOWN}`}</Text> : null}
    </Row>
  );
}
