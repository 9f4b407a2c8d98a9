import Geolocation from '@react-native-community/geolocation';

import { createLocationService } from '../../src/native/location';

jest.mock('../../src/native/permissions', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

it('disables background location', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ enableBackgroundLocationUpdates: false }),
  );
});

it('reports a provider error as unavailable', () => {
  jest.mocked(Geolocation.watchPosition).mockImplementation((_, onError) => onError({ code: 2 }));
  const onUnavailable = jest.fn();

  createLocationService().watchPosition(jest.fn(), onUnavailable);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('clears the native watch on unsubscribe', () => {
  jest.mocked(Geolocation.watchPosition).mockReturnValue(1000);
  const unsubscribe = createLocationService().watchPosition(jest.fn(), jest.fn());

  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
