import 'react-native-get-random-values';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { nextOrder, pagesOf } from '../../domain/pages/index.js';
import { pickPhotos } from '../services/images/pickPhotos';
import { codedError } from '../utils/codedError';
import { useAccount } from './useAccount';

const MAX_PHOTO_BYTES = 50 * 1024 * 1024;

/** Adds pages from a source. Each is saved by itself, so one bad file costs only that file. */
export function usePageImport(documentId) {
  const account = useAccount();
  const [progress, setProgress] = useState(null);
  const [failures, setFailures] = useState([]);
  const [denied, setDenied] = useState({});

  async function addPage({ uri, byteCount }) {
    if (byteCount > MAX_PHOTO_BYTES) throw codedError('imageTooLarge');
    const image = await account.images.add(uri);
    const order = nextOrder(pagesOf(account.records.list('page'), documentId));
    await account.records.save('page', uuid(), { documentId, order, ...image });
  }

  async function addFrom(source) {
    // A phone with no camera, or with a locked gallery, throws. The way on is the same as after a refusal.
    const photos = await pickPhotos(source).catch(() => null);
    setDenied((before) => ({ ...before, [source]: !photos }));
    setFailures([]);
    for (const [index, photo] of (photos ?? []).entries()) {
      setProgress({ number: index + 1, total: photos.length });
      await addPage(photo).catch(({ code }) =>
        setFailures((before) => [...before, { name: photo.name, code }]),
      );
      photo.release();
    }
    setProgress(null);
  }

  return { addFrom, progress, failures, denied };
}
