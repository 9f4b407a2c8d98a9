import { createHttpClient } from '@okolo/mobile/src/lib/httpClient';
import type { Services } from '@okolo/mobile/src/services';
import type { QrCameraViewProps } from '@okolo/mobile/src/services/qrCameraView';
import type { WebViewProps } from '@okolo/mobile/src/services/webView';
import initSqlJs from 'sql.js';

import { createFakeAudio } from './audio';
import { createFakeDatabase } from './database';
import { createFakeDevice } from './device';
import { createFakeFiles } from './files';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePermission } from './permission';
import { createProbeView } from './probeView';
import { createScriptedPushGateway } from './pushGateway';
import { createFakeStorage } from './storage';

const sqlJs = initSqlJs();

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates an in-memory phone for Jest. Its API calls and downloads go to `serverFetch`. */
export function createFakeServices(apiUrl: string, serverFetch: typeof fetch) {
  const network = createFakeNetwork(serverFetch);
  const map = createFakeMap();
  const qrCamera = createProbeView<QrCameraViewProps>('QrCameraView');
  const webView = createProbeView<WebViewProps>('WebView');
  const errors: Error[] = [];

  const services = {
    httpClient: createHttpClient(apiUrl, { adapter: 'fetch', env: { fetch: network.fetch } }),
    files: createFakeFiles(network.fetch),
    database: createFakeDatabase(sqlJs),
    storage: createFakeStorage(),
    location: createFakeLocation(),
    audio: createFakeAudio(),
    notifications: createFakeNotifications(),
    pushGateway: createScriptedPushGateway(),
    network,
    camera: createFakePermission(),
    device: createFakeDevice(),
    crashReports: { recordError: (error: Error) => void errors.push(error) },
    MapView: map.Component,
    QrCameraView: qrCamera.Component,
    WebView: webView.Component,
  } satisfies Services;

  return { ...services, map, qrCamera, webView, recordedErrors: errors };
}
