import AsyncStorage from '@react-native-async-storage/async-storage';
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

import type { PermissionGate } from '../services/permissions';

type ReadStatuses = () => Promise<SystemStatus[]>;

/** The gate is open if any one of its system permissions is granted. */
function createGate(name: string, check: ReadStatuses, request: ReadStatuses): PermissionGate {
  // The library's `denied` means "can be requested". On Android a check also reports it after a
  // refusal, so the refusal is stored.
  const refusalKey = `permissionRefused.${name}`;
  const isRefusalStored = async () =>
    Platform.OS === 'android' && (await AsyncStorage.getItem(refusalKey)) !== null;

  return {
    async getPermission() {
      const statuses = await check();
      if (statuses.includes('granted')) {
        await AsyncStorage.removeItem(refusalKey);
        return 'granted';
      }
      return statuses.includes('denied') && !(await isRefusalStored()) ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      if ((await request()).includes('granted')) {
        return 'granted';
      }
      await AsyncStorage.setItem(refusalKey, 'true');
      return 'denied';
    },
  };
}

function createSystemGate(name: string, ios: Permission[], android: Permission[]): PermissionGate {
  const permissions = Platform.OS === 'ios' ? ios : android;
  return createGate(
    name,
    async () => Object.values(await checkMultiple(permissions)),
    async () => Object.values(await requestMultiple(permissions)),
  );
}

export const locationPermission = createSystemGate(
  'location',
  [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  // Android 12 lets the user grant only the approximate location, and requires both in a request.
  [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
);

export const cameraPermission = createSystemGate(
  'camera',
  [PERMISSIONS.IOS.CAMERA],
  [PERMISSIONS.ANDROID.CAMERA],
);

export const notificationPermission = createGate(
  'notifications',
  async () => [(await checkNotifications()).status],
  async () => [(await requestNotifications(['alert', 'sound'])).status],
);
