export const LANGUAGES = ['pl', 'de', 'en', 'cs'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Localized = Record<Language, string>;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Localized = {
  pl: 'Polski',
  de: 'Deutsch',
  en: 'English',
  cs: 'Čeština',
};

/** Returns the first of `language`, English and Polish whose text is not blank. */
export function resolveLanguage(value: Localized, language: Language): Language | undefined {
  const fallbackChain: Language[] = [language, 'en', 'pl'];
  return fallbackChain.find(candidate => value[candidate].trim() !== '');
}

export function resolveLocalized(value: Localized, language: Language): string {
  const resolvedLanguage = resolveLanguage(value, language);
  return resolvedLanguage ? value[resolvedLanguage] : '';
}
