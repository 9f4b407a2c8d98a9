import { recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { createCrashReportService } from '../../src/native/crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const error = new Error('Render failed');

afterEach(() => jest.restoreAllMocks());

it('logs the error in a build without Firebase', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);
  const logError = jest.spyOn(console, 'error').mockImplementation();

  createCrashReportService().recordError(error);

  expect(logError).toHaveBeenCalledWith(error);
});

it('passes Crashlytics the error and nothing else', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});

  createCrashReportService().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});
