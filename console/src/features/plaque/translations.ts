import { defineTranslations } from '../../i18n/defineTranslations';

export const plaqueTranslations = defineTranslations({ en: {}, pl: {} });
