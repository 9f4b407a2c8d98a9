import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Vibration } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceService } from '../services/device';
import { createUuid } from '../utils/uuid';

export const deviceService: DeviceService = {
  getAppVersion: getVersion,
  getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  vibrate: () => Vibration.vibrate(),
  keepScreenAwake() {
    const tag = createUuid();
    // Both calls reject on Android after the activity is destroyed.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
};
