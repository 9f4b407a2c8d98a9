import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpClient } from '../lib/httpClient';
import { createPollingPushGateway } from '../lib/pollingPushGateway';
import type { Services } from '../services';
import { createAudioService } from './audio';
import { createCrashReportService } from './crashReports';
import { createDatabaseService } from './database';
import { deviceService } from './device';
import { fileService } from './files';
import { createLocationService } from './location';
import { NativeMapView } from './NativeMapView';
import { NativeQrCameraView } from './NativeQrCameraView';
import { NativeWebView } from './NativeWebView';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { cameraPermission } from './permissions';

export function createNativeServices(apiUrl: string): Services {
  const httpClient = createHttpClient(apiUrl);
  return {
    crashReports: createCrashReportService(),
    httpClient,
    files: fileService,
    database: createDatabaseService(),
    storage: AsyncStorage,
    location: createLocationService(),
    audio: createAudioService(),
    notifications: createNotificationService(),
    pushGateway: createPollingPushGateway({ httpClient, storage: AsyncStorage }),
    network: createNetworkService(),
    camera: cameraPermission,
    device: deviceService,
    MapView: NativeMapView,
    QrCameraView: NativeQrCameraView,
    WebView: NativeWebView,
  };
}
