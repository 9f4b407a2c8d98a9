import type { Language } from '@okolo/common/localized';
import { Mutex } from 'async-mutex';

import type { Services } from '../services';
import type { DownloadOptions } from './assetDownloader';
import { createContentDatabase } from './contentDatabase';
import {
  deleteFiles,
  deleteUnreferencedFiles,
  downloadAudio,
  downloadMissingAssets,
  type InstallerServices,
  installVersion,
} from './installer';
import { readAssets, readInstallation } from './queries';
import { createFeedStatements } from './statements';
import type { ContentVersion, Feed } from './types';

export type ContentStore = ReturnType<typeof createContentStore>;

/**
 * Owns every write to the offline content. An operation that changed what screens show awaits
 * `onChange` before it resolves.
 */
export function createContentStore(
  services: InstallerServices & Pick<Services, 'crashReports'>,
  onChange: () => Promise<void> = () => Promise.resolve(),
) {
  const reportError = (error: unknown) =>
    services.crashReports.recordError(error instanceof Error ? error : new Error(String(error)));
  const database = createContentDatabase(services.database, error => {
    reportError(error);
    void onChange();
  });
  const installerServices = { ...services, database };
  // File operations run sequentially, so that a cleanup never deletes what a download is writing.
  const fileMutex = new Mutex();

  /** A failed cleanup only wastes space until the next one, so it fails no operation. */
  function cleanUpFiles(): Promise<void> {
    return deleteUnreferencedFiles(installerServices).catch(reportError);
  }

  return {
    /** The migrated database, for the functions in `queries.ts`. */
    database,

    cleanUpFiles: () => fileMutex.runExclusive(cleanUpFiles),

    installVersion: (version: ContentVersion, language: Language, options: DownloadOptions) =>
      fileMutex.runExclusive(async () => {
        await installVersion(installerServices, version, language, options);
        await cleanUpFiles();
        await onChange();
      }),

    downloadAudio: (language: Language, options: DownloadOptions) =>
      fileMutex.runExclusive(() =>
        downloadAudio(installerServices, language, options).finally(onChange),
      ),

    /** Stores the feed's news and events, unless no guide is installed or the stored ones are newer. */
    async storeFeed(feed: Feed, etag: string | null): Promise<void> {
      if (await readInstallation(database)) {
        await database.runTransaction(createFeedStatements(feed, etag));
        await onChange();
      }
    },

    /** Downloads the stored feed's missing photos. */
    downloadFeedPhotos: () =>
      fileMutex.runExclusive(async () => {
        const photos = await readAssets(database, 'feed');
        await downloadMissingAssets(installerServices, photos, {
          signal: new AbortController().signal,
        });
      }),

    /** Deletes the database first, so that an interruption never leaves content without its files. */
    deleteContent: () =>
      fileMutex.runExclusive(async () => {
        await database.deleteDatabase();
        await deleteFiles(services.files, () => true).finally(onChange);
      }),
  };
}
