import type { DeviceService } from '@okolo/mobile/src/services/device';

export interface FakeDevice extends DeviceService {
  preferredLanguages: string[];
  clipboardText: string | null;
  openedUrls: string[];
  systemSettingsOpenCount: number;
  vibrationCount: number;
  readonly isKeptAwake: boolean;
}

export function createFakeDevice(): FakeDevice {
  let keepAwakeCount = 0;
  const device: FakeDevice = {
    preferredLanguages: ['en'],
    clipboardText: null,
    openedUrls: [],
    systemSettingsOpenCount: 0,
    vibrationCount: 0,
    get isKeptAwake() {
      return keepAwakeCount > 0;
    },
    getAppVersion: () => '1.0.0',
    getPreferredLanguages: () => device.preferredLanguages,
    copyText(text) {
      device.clipboardText = text;
    },
    async openUrl(url) {
      device.openedUrls.push(url);
    },
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
    vibrate() {
      device.vibrationCount += 1;
    },
    keepScreenAwake() {
      keepAwakeCount += 1;
      return () => void (keepAwakeCount -= 1);
    },
  };
  return device;
}
