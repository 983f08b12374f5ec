import { Image } from 'expo-image';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useImages } from '../hooks/pages/useImages';
import { useImageState } from '../hooks/pages/useImageState';
import { Icon, Stack } from './kit';

// Thumbnails go to the store one at a time, so that a whole page or a save never waits behind dozens.
const inTurn = pLimit(1);

/** An image from this phone's store, sized by its style props. It appears once it has been downloaded. */
export function StoredImage({ imageId, thumbnail, isZoomable, label, ...frame }) {
  const images = useImages();
  const isMissing = useImageState(imageId) === 'missing';
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!images || isMissing) return;
    let isCurrent = true;
    const show = (uri) => isCurrent && setLoaded({ imageId, uri });
    const loading = thumbnail
      ? inTurn(() => isCurrent && images.thumbnailUri(imageId))
      : images.dataUri(imageId);
    loading.then(show, () => show(null));
    return () => {
      isCurrent = false;
    };
  }, [images, imageId, thumbnail, isMissing]);

  const uri = loaded?.imageId === imageId && loaded.uri;
  return (
    <Stack
      position="relative"
      backgroundColor="$mutedTint"
      overflow="hidden"
      alignItems="center"
      justifyContent="center"
      pointerEvents="none"
      {...frame}
    >
      {uri ? (
        // No cache, so that no copy of a document is left outside the store.
        <Image
          source={{ uri }}
          accessibilityLabel={label ?? ''}
          cachePolicy="none"
          // Otherwise a phone decodes it at the size of its view, and zooming shows only blur.
          allowDownscaling={!isZoomable}
          contentFit={thumbnail ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isMissing ? 'cloud' : 'image'} tone="muted" />
      )}
    </Stack>
  );
}
