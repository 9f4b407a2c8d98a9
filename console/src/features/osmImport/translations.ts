import { defineTranslations } from '../../i18n/defineTranslations';

export const osmImportTranslations = defineTranslations({ en: {}, pl: {} });
