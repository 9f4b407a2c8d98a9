import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Vibration } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceService } from '../services/device';

export const deviceService: DeviceService = {
  getAppVersion: getVersion,
  getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  vibrate: () => Vibration.vibrate(),
  setKeepAwake(isEnabled) {
    // Both reject on Android once the activity is gone, and with it the screen to keep awake.
    (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => {});
  },
};
