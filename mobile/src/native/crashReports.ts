import { TurboModuleRegistry } from 'react-native';

import type { CrashReportService } from '../services/crashReports';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Sets no user id, attribute or log line. Crashlytics queues reports while offline. */
export function createCrashReportService(): CrashReportService {
  // react-native.config.js links Firebase only if its configuration file exists.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return { recordError: error => console.error(error) };
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing needs the native module
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  // This call also installs the handlers for uncaught JavaScript errors.
  const crashlytics = firebase.getCrashlytics();
  return { recordError: error => firebase.recordError(crashlytics, error) };
}
