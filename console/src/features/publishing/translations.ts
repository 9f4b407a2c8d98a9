import { defineTranslations } from '../../i18n/defineTranslations';

export const publishingTranslations = defineTranslations({ en: {}, pl: {} });
