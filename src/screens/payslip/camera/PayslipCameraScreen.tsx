import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import type { CameraHandle } from '../../../services/camera/camera';
import { PayslipHeader } from '../PayslipHeader';
import { PhotoFrame } from './PhotoFrame';
import { usePhoto } from './usePhoto';
import { Viewfinder } from './Viewfinder';

export function PayslipCameraScreen({ navigation, route }: ScreenProps<'PayslipCamera'>): ReactNode {
  const { month } = route.params;
  const { t } = useTranslator();
  const cameraRef = useRef<CameraHandle>(null);
  const { photoUri, isCapturing, takePhoto, discardPhoto, releasePhoto } = usePhoto(cameraRef);
  const [hasFailed, setHasFailed] = useState(false);
  const markFailed = useCallback(() => setHasFailed(true), []);

  function readPhoto(uri: string): void {
    releasePhoto();
    navigation.replace('PayslipRead', { month, file: { kind: 'image', uri } });
  }

  function renderContent(): ReactNode {
    if (hasFailed) {
      return (
        <EmptyState
          icon="camera"
          hue="red"
          title={t('payslip.camera.unavailableTitle')}
          message={t('payslip.camera.unavailable')}
        >
          <Button label={t('payslip.read.chooseAnother')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    if (photoUri === null) {
      return (
        <Viewfinder
          cameraRef={cameraRef}
          isCapturing={isCapturing}
          onCapture={takePhoto}
          onError={markFailed}
        />
      );
    }
    return (
      <>
        <PhotoFrame caption={t('payslip.camera.check')}>
          <Image
            accessible
            aria-label={t('payslip.camera.photo')}
            source={{ uri: photoUri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </PhotoFrame>
        <ButtonRow>
          <Button variant="tinted" icon="refresh" label={t('payslip.camera.retake')} onPress={discardPhoto} />
          <Button label={t('payslip.camera.use')} onPress={() => readPhoto(photoUri)} />
        </ButtonRow>
      </>
    );
  }

  return <Screen header={<PayslipHeader month={month} />}>{renderContent()}</Screen>;
}
