import { type Language, LANGUAGES } from '@okolo/common/localized';
import { z } from 'zod';

import type { Services } from '../services';
import { readStoredValue, writeStoredValue } from './storedValue';

const STORAGE_KEY = 'settings';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  isLanguageChosen: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  notificationsOn: z.boolean(),
  autoPlayAudio: z.boolean(),
});

/** The installed version is not here: it is committed with the content, in SQLite. */
export type Settings = z.infer<typeof settingsSchema>;

function selectSupportedLanguage(preferredLanguages: string[]): Language {
  const isSupported = (code: string): code is Language =>
    LANGUAGES.some(language => language === code);
  return preferredLanguages.find(isSupported) ?? 'en';
}

/** Returns the defaults for every setting that is not stored or cannot be read. */
export async function loadSettings({
  storage,
  device,
}: Pick<Services, 'storage' | 'device'>): Promise<Settings> {
  const storedSettings = await readStoredValue(
    storage,
    STORAGE_KEY,
    settingsSchema.partial(),
  ).catch(() => null);
  return {
    language: selectSupportedLanguage(device.getPreferredLanguages()),
    isLanguageChosen: false,
    theme: 'system',
    notificationsOn: true,
    autoPlayAudio: false,
    ...storedSettings,
  };
}

export function saveSettings(storage: Services['storage'], settings: Settings): Promise<void> {
  return writeStoredValue(storage, STORAGE_KEY, settings);
}
