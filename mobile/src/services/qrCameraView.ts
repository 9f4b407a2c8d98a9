/** Fills its parent with the rear camera's preview. Mount it only with the camera permission. */
export interface QrCameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so the same text repeats. */
  onScan(text: string): void;
  /** The device has no usable camera. */
  onError(): void;
}
