import { useState } from 'react';
import { pickPhotos } from '../services/images/pickPhotos';

/** `pick` gives one `{uri, byteCount, release}`, or nothing if the worker cancels or the gallery is locked. */
export function useGalleryPhoto() {
  const [isDenied, setDenied] = useState(false);
  async function pick() {
    const photos = await pickPhotos('gallery', { single: true }).catch(() => null);
    setDenied(!photos);
    return photos?.[0];
  }
  return { pick, isDenied };
}
