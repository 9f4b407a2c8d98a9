export function QrScannerScreen() {
  return null;
}
