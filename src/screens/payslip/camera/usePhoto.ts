import { type RefObject, useEffect, useRef, useState } from 'react';

import { showToast } from '../../../components/toast';
import { useServices } from '../../../hooks/useServices';
import { useTranslator } from '../../../hooks/useTranslator';
import type { CameraHandle } from '../../../services/camera/camera';
import type { Files } from '../../../services/files/files';

interface Photo {
  photoUri: string | null;
  isCapturing: boolean;
  takePhoto(): Promise<void>;
  discardPhoto(): void;
  /** Leaves the deletion of the photo to the caller. */
  releasePhoto(): void;
}

function deletePhoto(files: Files, photo: RefObject<Promise<string | null> | null>): void {
  void photo.current?.then((uri) => (uri === null ? undefined : files.deleteFile(uri)));
  photo.current = null;
}

/** Owns one photo file: it is deleted on a retake and on unmount, also when the capture ends after that. */
export function usePhoto(camera: RefObject<CameraHandle | null>): Photo {
  const { files } = useServices();
  const { t } = useTranslator();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const ownedPhoto = useRef<Promise<string | null> | null>(null);

  useEffect(() => () => deletePhoto(files, ownedPhoto), [files]);

  return {
    photoUri,
    isCapturing,
    async takePhoto() {
      if (ownedPhoto.current !== null || camera.current === null) {
        return;
      }
      setIsCapturing(true);
      ownedPhoto.current = camera.current.takePhoto().catch(() => null);
      const uri = await ownedPhoto.current;
      setIsCapturing(false);
      setPhotoUri(uri);
      if (uri === null) {
        ownedPhoto.current = null;
        showToast({ type: 'error', message: t('payslip.camera.captureFailed') });
      }
    },
    discardPhoto() {
      deletePhoto(files, ownedPhoto);
      setPhotoUri(null);
    },
    releasePhoto() {
      ownedPhoto.current = null;
    },
  };
}
