import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Resolves with the URI of a temporary file, which the caller passes to `Files.deleteFile`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` may be called only after this. */
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Never prompts. */
  getPermission(): Promise<CameraPermission>;
  /** Prompts unless the system has a final answer. */
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The rear camera's live image, which fills its parent. It requires the permission. */
  Preview: ComponentType<CameraPreviewProps>;
}
