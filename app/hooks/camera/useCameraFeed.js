import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { discardFile } from '../../services/images/discardFile';
import { withSystemScreen } from '../../utils/systemScreens';
import { onForeground } from '../../services/platform/onForeground';

/**
 * The `back` or `front` camera, on for as long as `preview` is rendered. `status` is `starting`, `ready`
 * or `unavailable`. `takePhoto` gives `{uri, release}`.
 */
export function useCameraFeed({ facing, torch }) {
  const camera = useRef(null);
  const [isAllowed, setAllowed] = useState(null);
  const [status, setStatus] = useState('starting');

  useEffect(() => {
    const follow = (answer) =>
      answer.then(
        ({ granted }) => setAllowed(granted),
        () => setAllowed(false),
      );
    follow(withSystemScreen(Camera.requestCameraPermissionsAsync));
    // The worker may come back from the phone's settings having allowed it.
    return onForeground(() => follow(Camera.getCameraPermissionsAsync()));
  }, []);

  async function takePhoto() {
    const { uri } = await camera.current.takePictureAsync({ quality: 0.92, shutterSound: false });
    return { uri, release: () => discardFile(uri) };
  }

  const preview = isAllowed ? (
    <CameraView
      ref={camera}
      facing={facing}
      enableTorch={torch}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => setStatus('ready')}
      onMountError={() => setStatus('unavailable')}
    />
  ) : null;
  const hasTorch = facing === 'back';
  return { preview, status: isAllowed === false ? 'unavailable' : status, hasTorch, takePhoto };
}
