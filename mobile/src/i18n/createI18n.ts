import type { Language } from '@okolo/common/localized';
import { createInstance, type i18n } from 'i18next';

import * as features from './translations';

type Features = typeof features;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Features]: Features[Feature]['en'] } };
  }
}

/** Returns every message of `language`, keyed by feature. */
export function getMessages(language: Language) {
  return Object.fromEntries(
    Object.entries(features).map(([name, translations]) => [name, translations[language]]),
  );
}

/** Creates an instance that is ready at once. It needs no fallback: every language is complete. */
export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: getMessages(language) } },
    initAsync: false,
    // React Native renders no HTML, so escaping would show entities.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
