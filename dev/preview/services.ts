import { createHttpClient } from '@okolo/mobile/src/lib/httpClient';
import { createPollingPushGateway } from '@okolo/mobile/src/lib/pollingPushGateway';
import type { Services } from '@okolo/mobile/src/services';
import type { KeyValueStorage } from '@okolo/mobile/src/services/keyValueStorage';

import { createBrowserAudio } from './audio';
import { openBrowserDatabase } from './database';
import { openBrowserFiles } from './files';
import { BrowserMapView } from './MapView';
import { SimulatedQrCameraView } from './QrCameraView';
import type { Simulator } from './simulator';
import { FrameWebView } from './WebView';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export async function createPreviewServices(
  apiUrl: string,
  simulator: Simulator,
): Promise<Services> {
  const { network, location, notifications, camera, device } = simulator;
  const httpClient = createHttpClient(apiUrl, { adapter: 'fetch', env: { fetch: network.fetch } });
  return {
    httpClient,
    files: await openBrowserFiles(network.fetch),
    database: await openBrowserDatabase(),
    storage,
    location,
    audio: createBrowserAudio(simulator.audioElement),
    notifications,
    pushGateway: createPollingPushGateway({ httpClient, storage }),
    network,
    camera,
    device,
    crashReports: { recordError: console.error },
    MapView: BrowserMapView,
    QrCameraView: SimulatedQrCameraView,
    WebView: FrameWebView,
  };
}
