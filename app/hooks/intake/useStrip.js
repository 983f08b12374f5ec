import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { clamp } from '../../../domain/pages/geometry.js';
import { asDataUri } from '../../services/images/images';
import { useImages } from '../pages/useImages';

const MAX_SIDE = 900;
const inTurn = pLimit(1);
const edge = (fraction) => clamp(fraction, 0, 1);

/** The URI of a `box` cut out of a stored image. Whole pages behind thirty papers' strips would fill the memory. */
export function useStrip(imageId, { x, y, width, height }) {
  const images = useImages();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const frame = { left: edge(x), top: edge(y), right: edge(x + width), bottom: edge(y + height) };
    async function cut() {
      const { bytes } = await images.render(await images.dataUri(imageId), { frame, maxSide: MAX_SIDE });
      const strip = await asDataUri(bytes);
      if (isCurrent) setUri(strip);
    }
    // Without its strip, a value can still be compared with the whole picture.
    inTurn(() => isCurrent && cut()).catch(() => {});
    return () => {
      isCurrent = false;
    };
  }, [images, imageId, x, y, width, height]);

  return uri;
}
