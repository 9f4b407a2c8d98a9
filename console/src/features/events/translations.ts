import { defineTranslations } from '../../i18n/defineTranslations';

export const eventTranslations = defineTranslations({ en: {}, pl: {} });
