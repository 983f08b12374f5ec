import { useState } from 'react';
import { pickFiles } from '../../services/images/pickFiles';

/** `pick` gives one `{uri, byteCount, release}`, or nothing if the worker cancels or the gallery is locked. */
export function useGalleryPhoto() {
  const [isDenied, setDenied] = useState(false);
  async function pick() {
    const photos = await pickFiles('gallery', { single: true }).catch(() => null);
    setDenied(!photos);
    return photos?.[0];
  }
  return { pick, isDenied };
}
