import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { NAMESPACES } from './namespaces';

export type ConsoleLanguage = 'pl' | 'en';

const STORAGE_KEY = 'okolo.console.language';

function detectLanguage(): ConsoleLanguage {
  const preferredLanguage = localStorage.getItem(STORAGE_KEY) ?? navigator.language;
  return preferredLanguage.startsWith('pl') ? 'pl' : 'en';
}

function getResources(language: ConsoleLanguage) {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, translations]) => [name, translations[language]]),
  );
}

export function changeLanguage(language: ConsoleLanguage): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
});

void i18next.use(initReactI18next).init({
  lng: detectLanguage(),
  defaultNS: 'common',
  resources: { pl: getResources('pl'), en: getResources('en') },
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});
