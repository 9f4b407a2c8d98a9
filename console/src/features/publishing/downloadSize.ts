import type { ApiSchemas } from '@okolo/common/api';

/** The largest first download of `version`. Its size depends on the phone's audio language. */
export function getDownloadBytes(version: ApiSchemas['ContentVersion']): number {
  return version.sizeBytes + version.mapBytes + version.photoBytes + getAudioBytes(version);
}

export function getAudioBytes(version: ApiSchemas['ContentVersion']): number {
  return Math.max(...Object.values(version.audioBytes));
}
