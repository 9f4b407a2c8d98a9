import { useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useMemo, useRef, useState } from 'react';

import { useKeepAwake } from '../hooks/useKeepAwake';
import { LATEST_VERSION_QUERY_KEY } from '../hooks/useLatestVersion';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { fetchLatestVersion } from '../lib/latestVersion';
import type { DownloadOptions, DownloadProgress } from '../offline/assetDownloader';
import { InstallError, toInstallError } from '../offline/installError';
import { useContentStore } from './ContentContext';
import { useServices } from './ServicesContext';
import { useLanguage } from './SettingsContext';

export type InstallScope = 'guide' | 'audio';

export type InstallState =
  | { status: 'idle' }
  | { status: 'running'; scope: InstallScope; progress: DownloadProgress | null }
  | { status: 'failed'; scope: InstallScope; error: InstallError };

/** The two downloads resolve to whether they completed. One runs at a time. */
interface InstallActions {
  installLatestVersion(): Promise<boolean>;
  /** Downloads the current language's recordings that are missing or corrupt. */
  downloadAudio(): Promise<boolean>;
  /** Aborts the running download, or clears the last failure. */
  cancelInstall(): void;
}

const IDLE: InstallState = { status: 'idle' };

// Two contexts, so that progress does not re-render a component that only starts a download.
const InstallStateContext = createContext<InstallState | null>(null);
const InstallActionsContext = createContext<InstallActions | null>(null);

export function InstallProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const store = useContentStore();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const [state, setState] = useState<InstallState>(IDLE);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);
  // iOS suspends the app when the screen locks, which would fail the download.
  useKeepAwake(state.status === 'running');

  const actions = useMemo<InstallActions>(() => {
    async function runDownload(
      scope: InstallScope,
      download: (options: DownloadOptions) => Promise<void>,
    ): Promise<boolean> {
      if (controllerRef.current) {
        return false;
      }
      const controller = new AbortController();
      const { signal } = controller;
      controllerRef.current = controller;
      setState({ status: 'running', scope, progress: null });
      try {
        await download({
          signal,
          onProgress: progress => setState({ status: 'running', scope, progress }),
        });
        setState(IDLE);
        return true;
      } catch (error) {
        setState(signal.aborted ? IDLE : { status: 'failed', scope, error: toInstallError(error) });
        return false;
      } finally {
        controllerRef.current = null;
      }
    }

    async function installLatestVersion(options: DownloadOptions): Promise<void> {
      const version = await fetchLatestVersion(services, options.signal);
      queryClient.setQueryData(LATEST_VERSION_QUERY_KEY, version);
      if (!version) {
        throw new InstallError('network', 'GET /content/latest reports no published version');
      }
      await store.installVersion(version, language, options);
    }

    return {
      installLatestVersion: () => runDownload('guide', installLatestVersion),
      downloadAudio: () => runDownload('audio', options => store.downloadAudio(language, options)),
      cancelInstall: () => (controllerRef.current ? controllerRef.current.abort() : setState(IDLE)),
    };
  }, [language, queryClient, services, store]);

  return (
    <InstallActionsContext value={actions}>
      <InstallStateContext value={state}>{children}</InstallStateContext>
    </InstallActionsContext>
  );
}

export function useInstallState(): InstallState {
  return useRequiredContext(InstallStateContext, 'InstallStateContext');
}

export function useInstallActions(): InstallActions {
  return useRequiredContext(InstallActionsContext, 'InstallActionsContext');
}
