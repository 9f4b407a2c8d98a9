import { createFakeServices, type FakeServices } from '@okolo/dev/fakes';

import { loadSettings, saveSettings, type Settings } from '../../src/lib/settings';
import { createContentStore } from '../../src/offline/contentStore';
import type { ContentPackage } from '../../src/offline/types';
import { API_URL, createFakeServer, type FakeServer } from './fakeServer';

export interface Phone {
  services: FakeServices;
  server: FakeServer;
}

export interface PhoneOptions {
  /** The guide that is published and installed. */
  content?: Partial<ContentPackage>;
  /** The language defaults to English. */
  settings?: Partial<Settings>;
}

/** Creates a phone on which the app has never run, and a server with nothing published. */
export function createFreshPhone(): Phone {
  const server = createFakeServer();
  return { server, services: createFakeServices(API_URL, server.fetch) };
}

/** Creates a phone on which the real installer has installed `content`. */
export async function createInstalledPhone({
  content,
  settings,
}: PhoneOptions = {}): Promise<Phone> {
  const { services, server } = createFreshPhone();
  const storedSettings = { ...(await loadSettings(services)), isLanguageChosen: true, ...settings };
  await saveSettings(services.storage, storedSettings);
  await createContentStore(services).installVersion(
    server.publishVersion(content),
    storedSettings.language,
    { signal: new AbortController().signal },
  );
  server.requests.length = 0;
  return { services, server };
}
