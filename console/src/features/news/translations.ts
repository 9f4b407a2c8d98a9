import { defineTranslations } from '../../i18n/defineTranslations';

export const newsTranslations = defineTranslations({ en: {}, pl: {} });
