// A stand-in for expo-camera, which is ready at once.
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export function CameraView({ ref, onCameraReady, ...rest }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/shot.jpg' }) }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return <View testID="camera" {...rest} />;
}

export const Camera = { requestCameraPermissionsAsync: jest.fn() };
