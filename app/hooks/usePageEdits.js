import { v4 as uuid } from 'uuid';
import { trashPage } from '../../domain/documents/trash.js';
import { movePage } from '../../domain/pages/index.js';
import { useAccount } from './useAccount';

const pageEdit = (body) => ({ kind: 'page', id: body.id, body });

/** What can be done to `page`, one of a document's `pages`. */
export function usePageEdits(page, pages) {
  const { images, records } = useAccount() ?? {};

  async function redraw(change, alongside = []) {
    const saveAs = (image) => records.saveAll([pageEdit({ ...page, ...image }), ...alongside]);
    await images.addNamed(await images.dataUri(page.imageId), change, saveAs);
  }

  return {
    rotate: () => redraw({ rotate: 90 }),
    // A crop can cut off a number or a stamp, so the whole photo rests in the trash, to come back after it.
    crop: (frame) =>
      redraw({ frame }, trashPage({ ...page, id: uuid(), order: page.order + 0.5 }, records.now())),
    move: (step) => records.saveAll(movePage(pages, page.id, step).map(pageEdit)),
  };
}
