import { defineTranslations } from '../../i18n/defineTranslations';

export const townTranslations = defineTranslations({ en: {}, pl: {} });
