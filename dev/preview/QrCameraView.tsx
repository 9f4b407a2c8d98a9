import type { QrCameraViewProps } from '@okolo/mobile/src/services/qrCameraView';
import { useEffect } from 'react';

/** Shows a blank camera image and scans the texts that the simulator emits. */
export function SimulatedQrCameraView({ isActive, isTorchOn, onScan }: QrCameraViewProps) {
  useEffect(
    () => (isActive ? window.simulator.qrCodes.subscribe(onScan) : undefined),
    [isActive, onScan],
  );
  const background = `radial-gradient(${isTorchOn ? '#a8aca4' : '#55605f'}, #1c2222)`;
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}
