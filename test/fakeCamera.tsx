import { useEffect, useImperativeHandle } from 'react';
import { Text } from 'react-native';

/** Writes each photo to `files`. Tests set `permission`, and find the preview by the text `torch on` or `torch off`. */
export function createFakeCamera(files) {
  const camera = {
    permission: 'granted',
    getPermission: async () => camera.permission,
    requestPermission: async () => camera.permission,
    openSettings: jest.fn(async () => undefined),
    Preview({ ref, isTorchOn, onReady }) {
      useImperativeHandle(ref, () => ({ takePhoto: () => files.writeTemporaryFile('photo.jpg', 'photo') }));
      useEffect(onReady, [onReady]);
      return <Text>{isTorchOn ? 'torch on' : 'torch off'}</Text>;
    },
  };
  return camera;
}
