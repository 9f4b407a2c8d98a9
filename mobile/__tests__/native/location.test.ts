import Geolocation from '@react-native-community/geolocation';

import { createLocationService } from '../../src/native/location';

jest.mock('../../src/native/permissions', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const getWatchArguments = () => jest.mocked(Geolocation.watchPosition).mock.lastCall;
const emitPosition = () => getWatchArguments()[0]({ coords: { latitude: 50, longitude: 15 } });
const emitError = () => getWatchArguments()[1]({ code: 2 });

jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

it('disables background location', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ enableBackgroundLocationUpdates: false }),
  );
});

it('reports a provider error as unavailable', () => {
  const onUnavailable = jest.fn();
  createLocationService().watchPosition(jest.fn(), onUnavailable);

  emitError();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('restarts a failed watch, so that fixes arrive once GPS is switched on', () => {
  createLocationService().watchPosition(jest.fn(), jest.fn());

  emitError();
  jest.runAllTimers();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

it('does not restart a watch that recovers', () => {
  createLocationService().watchPosition(jest.fn(), jest.fn());

  emitError();
  emitPosition();
  jest.runAllTimers();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('does not restart a failed watch after unsubscribing', () => {
  const unsubscribe = createLocationService().watchPosition(jest.fn(), jest.fn());

  emitError();
  unsubscribe();
  jest.runAllTimers();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('limits the age of a cached fix', () => {
  createLocationService().watchPosition(jest.fn(), jest.fn());

  expect(getWatchArguments()[2]).toMatchObject({ maximumAge: 10_000 });
});

it('clears the native watch on unsubscribe', () => {
  jest.mocked(Geolocation.watchPosition).mockReturnValue(1000);
  const unsubscribe = createLocationService().watchPosition(jest.fn(), jest.fn());

  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
