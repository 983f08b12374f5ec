import { codedError } from '../../utils/codedError.js';
import { createObservable } from '../../utils/observable.js';
import { unlessStorageFull } from '../../utils/unlessStorageFull.js';

/** The repository with a live index: a Map of each image on this phone to its `sentEpoch`. */
export function openImageStore(repository, loadedIndex) {
  const index = createObservable(loadedIndex);
  let isClosed = false;

  async function write(statement, change) {
    // A download that ends after a wipe must not put an image back.
    if (isClosed) throw codedError('unauthorized');
    await statement();
    const next = new Map(index.get());
    change(next);
    index.set(next);
  }

  return {
    get: index.get,
    subscribe: index.subscribe,
    bytes: repository.bytes,
    thumbnail: repository.thumbnail,
    save: (image) =>
      write(
        () => repository.save(image),
        (next) => next.set(image.id, image.sentEpoch),
      ),
    markSent: (id, epoch) =>
      write(
        // A full phone still knows it until the next launch, and so doesn't upload it over and over.
        () => repository.markSent(id, epoch).catch(unlessStorageFull),
        (next) => next.set(id, epoch),
      ),
    remove: (id) =>
      write(
        () => repository.remove(id),
        (next) => next.delete(id),
      ),
    close() {
      isClosed = true;
    },
  };
}
