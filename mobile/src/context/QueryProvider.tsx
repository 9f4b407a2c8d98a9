import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

function createQueryClient(): QueryClient {
  // Most queries read the device and must run offline. A request shows Retry instead of retrying.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
