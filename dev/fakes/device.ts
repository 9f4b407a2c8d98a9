import type { DeviceService } from '@okolo/mobile/src/services/device';

export interface FakeDevice extends DeviceService {
  preferredLanguages: string[];
  clipboardText: string | null;
  openedUrls: string[];
  systemSettingsOpenCount: number;
  vibrationCount: number;
  isKeptAwake: boolean;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    preferredLanguages: ['en'],
    clipboardText: null,
    openedUrls: [],
    systemSettingsOpenCount: 0,
    vibrationCount: 0,
    isKeptAwake: false,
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
    setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
  };
  return device;
}
