import type { NetworkService, NetworkState } from '@okolo/mobile/src/services/network';

import { createEmitter } from './emitter';

export type Connection = 'wifi' | 'cellular' | 'offline';

export interface FakeNetwork extends NetworkService {
  setConnection(connection: Connection): void;
  /** Forwards to the server while online, and rejects while offline. */
  fetch: typeof fetch;
}

export function createFakeNetwork(serverFetch: typeof fetch): FakeNetwork {
  const changes = createEmitter<NetworkState>();
  let state: NetworkState = { isOnline: true, isCellular: false };
  return {
    getState: async () => state,
    onChange: changes.subscribe,
    setConnection(connection) {
      state = { isOnline: connection !== 'offline', isCellular: connection === 'cellular' };
      changes.emit(state);
    },
    fetch: (input, init) =>
      state.isOnline ? serverFetch(input, init) : Promise.reject(new TypeError('Failed to fetch')),
  };
}
