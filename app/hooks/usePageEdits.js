import { v4 as uuid } from 'uuid';
import { movePage } from '../../domain/pages/index.js';
import { useAccount } from './useAccount';

/** What can be done to `page`, one of a document's `pages`. */
export function usePageEdits(page, pages) {
  const { images, records } = useAccount() ?? {};

  async function redraw(change, alongside = []) {
    const saveAs = (image) =>
      records.saveAll([{ kind: 'page', id: page.id, base: page, body: { ...page, ...image } }, ...alongside]);
    await images.addNamed(await images.dataUri(page.imageId), change, saveAs);
  }

  // A crop can cut off a number or a stamp, so the whole photo rests in the trash, to come back after it.
  function crop(frame) {
    const whole = { ...page, order: page.order + 0.5, trashedAt: records.now() };
    return redraw({ frame }, [{ kind: 'page', id: uuid(), body: whole }]);
  }

  const orderEdit = ({ id, order }) => ({ kind: 'page', id, changes: { order } });
  return {
    rotate: () => redraw({ rotate: 90 }),
    crop,
    move: (step) => records.saveAll(movePage(pages, page.id, step).map(orderEdit)),
  };
}
