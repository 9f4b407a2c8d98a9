import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { AudioService } from './audio';
import type { CrashReportService } from './crashReports';
import type { DatabaseService } from './database';
import type { DeviceService } from './device';
import type { FileService } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PermissionService } from './permissions';
import type { PushGateway } from './pushGateway';
import type { QrCameraViewProps } from './qrCameraView';
import type { WebViewProps } from './webView';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  httpClient: AxiosInstance;
  files: FileService;
  database: DatabaseService;
  storage: KeyValueStorage;
  location: LocationService;
  audio: AudioService;
  notifications: NotificationService;
  pushGateway: PushGateway;
  network: NetworkService;
  camera: PermissionService;
  device: DeviceService;
  crashReports: CrashReportService;
  MapView: ComponentType<MapViewProps>;
  QrCameraView: ComponentType<QrCameraViewProps>;
  WebView: ComponentType<WebViewProps>;
}
