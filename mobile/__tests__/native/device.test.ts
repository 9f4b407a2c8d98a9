import { Linking } from 'react-native';

import { deviceService } from '../../src/native/device';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'sk' }, { languageCode: 'cs' }],
}));

it('lists the languages in order of preference', () => {
  expect(deviceService.getPreferredLanguages()).toEqual(['sk', 'cs']);
});

it('rejects a URL that no app handles', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));

  await expect(deviceService.openUrl('tel:112')).rejects.toThrow('No activity found');
});
