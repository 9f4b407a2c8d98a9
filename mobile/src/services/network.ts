import type { Unsubscribe } from './subscription';

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}

export interface NetworkService {
  getState(): Promise<NetworkState>;
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
}
