import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would create a new output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
}
