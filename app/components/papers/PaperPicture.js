import { specOf } from '../../../domain/documents/index.js';
import { Icon, Stack } from '../kit';
import { StoredImage } from '../StoredImage';

const FRAME = { width: 48, height: 60, borderRadius: '$input', flexShrink: 0 };

export const paperIcon = (paper) => specOf(paper).look.icon;

/** The thumbnail of `page`, or the paper's icon where it has none. */
export function PaperPicture({ paper, page }) {
  if (page)
    return (
      <StoredImage testID={`thumbnails-${page.documentId}`} thumbnail imageId={page.imageId} {...FRAME} />
    );
  return (
    <Stack backgroundColor="$brandTint" alignItems="center" justifyContent="center" {...FRAME}>
      <Icon name={paperIcon(paper)} tone="brand" />
    </Stack>
  );
}
