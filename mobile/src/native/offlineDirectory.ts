import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

// Files and database are both left out of backups, so a restored phone never has one without the
// other. Android's exclusion is in res/xml/.
const OFFLINE_DIRECTORY = `${DocumentDirectoryPath}/offline`;

export const FILES_DIRECTORY = `${OFFLINE_DIRECTORY}/files`;
export const DATABASE_DIRECTORY = `${OFFLINE_DIRECTORY}/database`;

/** Creates `absolutePath` and its parents, and excludes it from iCloud backups. */
export function createDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}
