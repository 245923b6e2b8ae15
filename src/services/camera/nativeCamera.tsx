import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from './camera';

function NativeCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const cameraView = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await cameraView.current!.takePictureAsync({ quality: 0.9 })).uri,
  }));
  return (
    <CameraView
      ref={cameraView}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  Preview: NativeCameraPreview,
};
