import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../hooks/useServices';
import type { CameraPermission } from '../../services/camera/camera';

interface CameraPermissionState {
  isDenied: boolean;
  /** Resolves to true when the camera may be used. */
  requestPermission(): Promise<boolean>;
}

/** Reads the permission again whenever the app returns, since the user may have changed it in the settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  useEffect(() => {
    const refreshPermission = (): void => void camera.getPermission().then(setPermission);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [camera]);

  return {
    isDenied: permission === 'denied',
    async requestPermission() {
      const answer = await camera.requestPermission();
      setPermission(answer);
      return answer === 'granted';
    },
  };
}
