import { v4 as uuid } from 'uuid';
import { isPdf, PAGE_SIDE } from '../../../domain/pages/index.js';
import { encodeBase64 } from '../../utils/base64.js';
import { codedError } from '../../utils/codedError.js';
import { openImageStore } from './imageStore.js';
import { createImageTransfers } from './imageTransfers.js';

const PAGE = { maxSide: PAGE_SIDE, quality: 0.85 };
const THUMBNAIL = { maxSide: 240, quality: 0.7 };
const NO_THUMBNAIL = { bytes: new Uint8Array(1) };

const asUnreadable = (cause) => Promise.reject(codedError('unreadableImage', { cause }));
export const asDataUri = async (bytes) => bytes && `data:image/jpeg;base64,${await encodeBase64(bytes)}`;

/** One account's images, and the PDFs that some came from: stored on this phone, and exchanged with the backend. */
export function openImages({ repository, index, replica, client, renderPicture, urgentIds, unconfirmedIds }) {
  const store = openImageStore(repository, index);
  const { hold, ...transfers } = createImageTransfers({
    store,
    replica,
    client,
    keep,
    urgentIds,
    unconfirmedIds,
  });

  async function keep(id, bytes, sentEpoch) {
    const thumbnail = isPdf(bytes) ? NO_THUMBNAIL : await renderPicture(bytes, THUMBNAIL).catch(asUnreadable);
    await store.save({ id, bytes, thumbnail: thumbnail.bytes, sentEpoch }).catch((cause) => {
      throw cause.code === 'unauthorized' ? cause : codedError('storageFull', { cause });
    });
  }

  /** Stores an image under a given id, byte for byte. A record must then name it. */
  function addAsIs(id, bytes) {
    hold(id);
    return keep(id, bytes, null);
  }

  /** The picture at `uri` as a page's JPEG, after an optional `{rotate}` or `{frame}`. */
  const render = (uri, edit) => renderPicture(uri, { ...PAGE, ...edit }).catch(asUnreadable);

  /** Stores a JPEG under a new id. A record must then name it. */
  async function addRendered({ bytes, width, height }) {
    const imageId = uuid();
    await addAsIs(imageId, bytes);
    return { imageId, width, height };
  }

  const add = async (uri, edit) => addRendered(await render(uri, edit));

  /** Stores a picture, and has `saveRecord({imageId, width, height})` name it. If that fails, the picture goes. */
  async function addNamed(uri, edit, saveRecord) {
    const image = await add(uri, edit);
    await saveRecord(image).finally(() => transfers.release([image.imageId]));
  }

  return {
    ...transfers,
    render,
    add,
    addRendered,
    addNamed,
    addAsIs,
    has: (id) => store.get().has(id),
    bytes: store.bytes,
    dataUri: async (id) => asDataUri(await store.bytes(id)),
    thumbnailUri: async (id) => asDataUri(await store.thumbnail(id)),
  };
}
