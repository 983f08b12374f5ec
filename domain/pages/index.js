export const IMAGE_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The longest side of a stored page, in pixels. */
export const PAGE_SIDE = 2000;

const isImageKey = (key) => key === 'imageId' || key === 'imageIds' || key.endsWith('ImageId');

/** A record refers to images by top-level `imageId`, `...ImageId` or `imageIds` keys. */
export function imageIdsOf(body) {
  return Object.keys(body ?? {})
    .filter(isImageKey)
    .flatMap((key) => body[key])
    .filter((id) => typeof id === 'string' && IMAGE_ID.test(id));
}

/** Readers look for the header in the first kilobyte, and some banks put bytes before it. */
export const isPdf = (bytes) => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

/** A document's pages, without those in the trash. Two offline phones can hand out the same `order`, so the id settles ties. */
export function pagesOf(pages, documentId) {
  return pages
    .filter((page) => page.documentId === documentId && !page.trashedAt)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export const nextOrder = (pages) => Math.max(0, ...pages.map(({ order }) => order)) + 1;

/** The pages to save so that `pageId` moves `step` places among one document's sorted pages. */
export function movePage(pages, pageId, step) {
  const from = pages.findIndex(({ id }) => id === pageId);
  if (from < 0 || !pages[from + step]) return [];
  const moved = pages.filter(({ id }) => id !== pageId);
  moved.splice(from + step, 0, pages[from]);
  return moved.flatMap((page, index) => (page.order === index + 1 ? [] : { ...page, order: index + 1 }));
}
