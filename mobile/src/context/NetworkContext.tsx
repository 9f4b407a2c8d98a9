import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { NetworkState } from '../services/network';
import { useServices } from './ServicesContext';

const NetworkContext = createContext<NetworkState | null>(null);

/** Renders its children once the system has reported the connection, which takes no request. */
export function NetworkProvider({ children }: PropsWithChildren) {
  const { network } = useServices();
  const [state, setState] = useState<NetworkState | null>(null);

  useEffect(() => {
    void network.getState().then(initialState => setState(current => current ?? initialState));
    return network.onChange(setState);
  }, [network]);

  return state && <NetworkContext value={state}>{children}</NetworkContext>;
}

export function useNetworkState(): NetworkState {
  return useRequiredContext(NetworkContext, 'NetworkContext');
}
