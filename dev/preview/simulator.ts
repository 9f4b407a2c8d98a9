import type { PermissionStatus } from '@okolo/mobile/src/services/permissions';

import { createFakeDevice } from '../fakes/device';
import { createEmitter } from '../fakes/emitter';
import { createFakeLocation } from '../fakes/location';
import { type Connection, createFakeNetwork } from '../fakes/network';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePermission, type FakePermission } from '../fakes/permission';

const STORAGE_KEY = 'preview.deviceState';

export interface DeviceState {
  connection: Connection;
  position: { lat: number; lon: number } | null;
  location: PermissionStatus;
  camera: PermissionStatus;
  notifications: PermissionStatus;
}

const DEFAULT_STATE: DeviceState = {
  connection: 'wifi',
  position: { lat: 50.9036, lon: 15.3479 },
  location: 'undetermined',
  camera: 'undetermined',
  notifications: 'undetermined',
};

export type Simulator = ReturnType<typeof createSimulator>;

declare global {
  interface Window {
    simulator: Simulator;
  }
}

/** Sends the app to the background and back, which is when it reads permissions and notices. */
function resumeApp(): void {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
  Reflect.deleteProperty(document, 'visibilityState');
}

/** The simulated phone that the control panel and Playwright drive. Its state survives a reload. */
export function createSimulator() {
  const network = createFakeNetwork((input, init) => fetch(input, init));
  const location = createFakeLocation();
  const camera = createFakePermission();
  const notifications = createFakeNotifications();
  const device = createFakeDevice();
  device.preferredLanguages = navigator.languages.map(tag => new Intl.Locale(tag).language);

  let state: DeviceState = {
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };

  function setState(change: Partial<DeviceState>): void {
    state = { ...state, ...change };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    location.setPermission(state.location);
    camera.setPermission(state.camera);
    notifications.setPermission(state.notifications);
    if (change.connection) {
      network.setConnection(change.connection);
    }
    if (change.position) {
      location.emitFix(change.position);
    }
  }

  function persistPromptAnswer(name: keyof DeviceState, permission: FakePermission): void {
    const { requestPermission } = permission;
    permission.requestPermission = async () => {
      const status = await requestPermission();
      setState({ [name]: status });
      return status;
    };
  }

  persistPromptAnswer('location', location);
  persistPromptAnswer('camera', camera);
  persistPromptAnswer('notifications', notifications);
  setState(state);
  setInterval(() => notifications.fireDueNotifications(Date.now()), 1000);

  return {
    network,
    location,
    camera,
    notifications,
    device,
    audioElement: new Audio(),
    qrCodes: createEmitter<string>(),
    getState: () => state,
    setState,
    resumeApp,
  };
}
