import { type ReactNode, type RefObject, useCallback, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import { useTranslator } from '../../../hooks/useTranslator';
import type { CameraHandle } from '../../../services/camera/camera';
import { createStyles } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';
import { FramingGuide } from './FramingGuide';
import { PhotoFrame } from './PhotoFrame';

const TORCH_SIZE = 52;

interface ViewfinderProps {
  cameraRef: RefObject<CameraHandle | null>;
  isCapturing: boolean;
  onCapture: () => void;
  onError: () => void;
}

export function Viewfinder({ cameraRef, isCapturing, onCapture, onError }: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const { Preview } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const isDisabled = !isReady || isCapturing;
  return (
    <>
      <PhotoFrame caption={t('payslip.camera.guide')}>
        <Preview ref={cameraRef} isTorchOn={isTorchOn} onReady={markReady} onError={onError} />
        <FramingGuide />
      </PhotoFrame>
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <Touchable
          aria-label={t('payslip.camera.shutter')}
          disabled={isDisabled}
          onPress={() => onCapture()}
          style={[styles.shutter, isDisabled && styles.disabled]}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          hue={isTorchOn ? 'orange' : 'gray'}
          size={TORCH_SIZE}
          label={t(isTorchOn ? 'payslip.camera.torchOff' : 'payslip.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  spacer: { width: TORCH_SIZE },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: colors.primary,
  },
  shutterDisc: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
