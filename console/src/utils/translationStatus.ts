import { LANGUAGES, type Language, type Localized } from '@okolo/common/localized';

export type TranslationStatus = 'complete' | 'partial' | 'missing';

export const EMPTY_LOCALIZED: Localized = { pl: '', de: '', en: '', cs: '' };

function hasText(field: Localized, language: Language): boolean {
  return field[language].trim() !== '';
}

/** A field that is blank in every language is unused and needs no translation. */
export function getTranslationStatus(fields: Localized[], language: Language): TranslationStatus {
  const usedFields = fields.filter(field => LANGUAGES.some(other => hasText(field, other)));
  const translatedCount = usedFields.filter(field => hasText(field, language)).length;
  if (translatedCount === 0) {
    return 'missing';
  }
  return translatedCount === usedFields.length ? 'complete' : 'partial';
}
