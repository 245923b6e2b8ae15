import { type ReactNode, useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '../../src/services/camera/camera';
import { SAMPLE_PAYSLIP_ROWS } from '../demo/samplePayslip';
import { browserFiles } from './browserFiles';

export const CAMERA_STATES = ['granted', 'denied', 'unavailable'] as const;
export type CameraState = (typeof CAMERA_STATES)[number];

/** Returns the data URL of a JPEG that shows the sample payslip on a desk. */
function drawSamplePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 });
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#B9AE9F';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#FAFAF7';
  context.fillRect(230, 220, 1040, 1560);
  context.fillStyle = '#111111';
  context.font = '44px sans-serif';
  context.fillText('ÜCRET BORDROSU', 310, 360);
  SAMPLE_PAYSLIP_ROWS.forEach(([label, value], index) => {
    const y = 500 + index * 95;
    context.fillText(label, 310, y);
    context.fillText(value, 1190 - context.measureText(value).width, y);
  });
  return canvas.toDataURL('image/jpeg');
}

function SamplePreview({ ref, onReady }: CameraPreviewProps): ReactNode {
  const [uri] = useState(drawSamplePhoto);
  useImperativeHandle(ref, () => ({
    takePhoto: () => browserFiles.writeTemporaryFile('photo.jpg', uri.split(',')[1]!, 'base64'),
  }));
  return <Image aria-hidden source={{ uri }} onLoad={onReady} style={StyleSheet.absoluteFill} />;
}

function FailingPreview({ onError }: CameraPreviewProps): ReactNode {
  useEffect(onError, [onError]);
  return null;
}

/** A camera that is pointed at the sample payslip. */
export function createBrowserCamera(state: CameraState = 'granted'): Camera {
  const getPermission: Camera['getPermission'] = async () => (state === 'denied' ? 'denied' : 'granted');
  return {
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => undefined,
    Preview: state === 'unavailable' ? FailingPreview : SamplePreview,
  };
}
