import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would create a new output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Scans with the bundled ML Kit model, because vision-camera's own scanner is iOS-only. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes[0]?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    // An error concerns one frame, and the next frame is scanned anyway.
    onError: () => {},
  });
}
