import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionService } from '../services/permissions';

type StatusReader = () => Promise<SystemStatus[]>;

/** Reports `granted` if any one of the statuses is `granted`. */
function createPermissionService(
  name: string,
  checkStatuses: StatusReader,
  requestStatuses: StatusReader,
): PermissionService {
  // The library's `denied` means "can be requested". On Android a check also reports it after a
  // refusal, so the refusal is stored.
  const refusalKey = `permissionRefused.${name}`;
  const isRefusalStored = async () =>
    Platform.OS === 'android' && (await AsyncStorage.getItem(refusalKey)) !== null;

  // Closing Android's prompt resumes the app, whose check must see the stored refusal.
  const mutex = new Mutex();

  return {
    getPermission: () =>
      mutex.runExclusive(async () => {
        const statuses = await checkStatuses();
        if (statuses.includes('granted')) {
          await AsyncStorage.removeItem(refusalKey);
          return 'granted';
        }
        const canRequest = statuses.includes('denied') && !(await isRefusalStored());
        return canRequest ? 'undetermined' : 'denied';
      }),
    requestPermission: () =>
      mutex.runExclusive(async () => {
        if ((await requestStatuses()).includes('granted')) {
          return 'granted';
        }
        await AsyncStorage.setItem(refusalKey, 'true');
        return 'denied';
      }),
  };
}

function createPlatformPermission(
  name: string,
  ios: Permission[],
  android: Permission[],
): PermissionService {
  const permissions = Platform.OS === 'ios' ? ios : android;
  return createPermissionService(
    name,
    async () => Object.values(await checkMultiple(permissions)),
    async () => Object.values(await requestMultiple(permissions)),
  );
}

export const locationPermission = createPlatformPermission(
  'location',
  [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  // Android 12 lets the user grant only the approximate location, and requires both in a request.
  [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
);

export const cameraPermission = createPlatformPermission(
  'camera',
  [PERMISSIONS.IOS.CAMERA],
  [PERMISSIONS.ANDROID.CAMERA],
);

export const notificationPermission = createPermissionService(
  'notifications',
  async () => [(await checkNotifications()).status],
  async () => [(await requestNotifications(['alert', 'sound'])).status],
);
