import { useEffect, useRef, useState } from 'react';
import { pickPhotos } from '../services/images/pickPhotos';
import { useImages } from './useImages';

/** `pick(source)` stores one photo and gives its id. A photo that no record has named goes with the form. */
export function useReceiptPhoto() {
  const images = useImages();
  const [deniedSource, setDeniedSource] = useState(null);
  const stored = useRef([]);
  useEffect(() => () => images?.release(stored.current), [images]);

  async function pick(source) {
    const photos = await pickPhotos(source, { single: true }).catch(() => null);
    setDeniedSource(photos ? null : source);
    const [photo] = photos ?? [];
    if (!photo) return null;
    const { imageId } = await images.add(photo.uri).finally(photo.release);
    stored.current.push(imageId);
    return imageId;
  }

  return { pick, deniedSource };
}
