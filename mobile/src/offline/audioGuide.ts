import type { Coordinates } from '@okolo/common/geo';
import { type Language, resolveLanguage, resolveLocalized } from '@okolo/common/localized';

import type { DatabaseService } from '../services/database';
import type { FileService } from '../services/files';
import { findMissingAssets, getAssetPath, sumBytes } from './assets';
import { readRecord, readRecordings, readRecords } from './queries';
import type { ContentRecord, Place } from './types';

/** An AudioStop resolved for one language. */
export interface GuideStop extends Coordinates {
  id: string;
  title: string;
  transcript: string;
  triggerRadiusM: number;
  place: Place | null;
  /** Differs from the requested language where the recording is a fallback. */
  recordingLanguage: Language;
  recordingUrl: string;
  durationSec: number;
  isDownloaded: boolean;
}

/** Reads every stop that has a recording in `language` or in one of its fallbacks. */
export async function readGuideStops(
  database: DatabaseService,
  files: FileService,
  language: Language,
): Promise<GuideStop[]> {
  const storedPaths = new Set((await files.listFiles()).map(file => file.path));

  async function resolveStop(stop: ContentRecord<'audioStops'>): Promise<GuideStop | null> {
    const recordingLanguage = resolveLanguage(stop.audioUrl, language);
    if (!recordingLanguage) {
      return null;
    }
    const recordingUrl = stop.audioUrl[recordingLanguage];
    return {
      id: stop.id,
      title: resolveLocalized(stop.title, language),
      transcript: resolveLocalized(stop.transcript, language),
      lat: stop.lat,
      lon: stop.lon,
      triggerRadiusM: stop.triggerRadiusM,
      place: stop.placeId ? await readRecord(database, 'places', stop.placeId) : null,
      recordingLanguage,
      recordingUrl,
      durationSec: stop.durationsSec[recordingLanguage],
      isDownloaded: storedPaths.has(getAssetPath(recordingUrl)),
    };
  }

  const stops = await Promise.all((await readRecords(database, 'audioStops')).map(resolveStop));
  return stops.filter(stop => stop !== null);
}

/** Returns the size of the recordings for `language` that the device lacks. */
export async function readMissingAudioBytes(
  database: DatabaseService,
  files: FileService,
  language: Language,
): Promise<number> {
  const recordings = await readRecordings(database, language);
  return sumBytes(await findMissingAssets(files, recordings));
}
