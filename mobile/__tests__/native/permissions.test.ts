import AsyncStorage from '@react-native-async-storage/async-storage';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { locationPermission } from '../../src/native/permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

async function refusePermission() {
  jest.mocked(requestMultiple).mockResolvedValue({ fine: 'blocked' });
  await locationPermission.requestPermission();
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['granted', 'granted'],
])('maps the system status %s to %s', async (systemStatus, expected) => {
  jest.mocked(checkMultiple).mockResolvedValue({ location: systemStatus });

  expect(await locationPermission.getPermission()).toBe(expected);
});

it('accepts the approximate location alone', async () => {
  jest.mocked(requestMultiple).mockResolvedValue({ fine: 'denied', coarse: 'granted' });

  expect(await locationPermission.requestPermission()).toBe('granted');
});

it('reports an earlier refusal on Android, whose check cannot', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await refusePermission();
  jest.mocked(checkMultiple).mockResolvedValue({ fine: 'denied' });

  expect(await locationPermission.getPermission()).toBe('denied');
});

it('reports the refusal to a check that starts while the prompt is open', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(checkMultiple).mockResolvedValue({ fine: 'denied' });
  jest.mocked(requestMultiple).mockImplementationOnce(() => setImmediate({ fine: 'denied' }));

  void locationPermission.requestPermission();

  expect(await locationPermission.getPermission()).toBe('denied');
});

it('reports a permission granted in the system settings after a refusal', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await refusePermission();
  jest.mocked(checkMultiple).mockResolvedValue({ fine: 'granted' });

  expect(await locationPermission.getPermission()).toBe('granted');
});
