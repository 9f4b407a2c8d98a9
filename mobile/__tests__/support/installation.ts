import type { Language } from '@okolo/common/localized';

import { createContentStore } from '../../src/offline/contentStore';
import { readInstallation, readRecords } from '../../src/offline/queries';
import type { ContentTable, ContentVersion } from '../../src/offline/types';
import type { Phone } from './phone';

interface InstallOptions {
  language?: Language;
  signal?: AbortSignal;
}

/** Runs the installer with a new store, as after a launch. */
export function installVersion(
  { services }: Phone,
  version: ContentVersion,
  { language = 'en', signal = new AbortController().signal }: InstallOptions = {},
): Promise<void> {
  return createContentStore(services).installVersion(version, language, { signal });
}

export async function readInstalledVersion({ services }: Phone): Promise<number | null> {
  return (await readInstallation(createContentStore(services).database))?.version ?? null;
}

export function readTable<Table extends ContentTable>({ services }: Phone, table: Table) {
  return readRecords(createContentStore(services).database, table);
}

export function listStoredPaths({ services }: Phone): string[] {
  return [...services.files.contents.keys()].sort();
}
