import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from '../../src/native/network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

it.each([
  [
    { type: 'none', isConnected: false },
    { isOnline: false, isCellular: false },
  ],
  [
    { type: 'unknown', isConnected: null },
    { isOnline: true, isCellular: false },
  ],
  [
    { type: 'cellular', isConnected: true },
    { isOnline: true, isCellular: true },
  ],
])('maps %j to %j', async (systemState, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue(systemState);

  expect(await createNetworkService().getState()).toEqual(expected);
});
