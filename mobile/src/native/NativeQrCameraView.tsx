import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { QrCameraViewProps } from '../services/qrCameraView';
import { useQrOutput } from './useQrOutput';

const DEVICE_DISCOVERY_TIMEOUT_MS = 3000;

export function NativeQrCameraView({ isActive, isTorchOn, onScan, onError }: QrCameraViewProps) {
  const device = useCameraDevice('back');
  const [isStarted, setIsStarted] = useState(false);
  const qrOutput = useQrOutput(onScan);
  const outputs = useMemo(() => [qrOutput], [qrOutput]);

  // `device` is undefined both during discovery and on a phone without a rear camera.
  useEffect(() => {
    const timer = device ? undefined : setTimeout(onError, DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onError]);

  if (!device) {
    return null;
  }

  // Setting a torch mode fails without a torch, and on Android while the camera is stopped.
  const canSetTorch = device.hasTorch && isActive && isStarted;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}
