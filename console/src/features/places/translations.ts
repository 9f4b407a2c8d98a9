import { defineTranslations } from '../../i18n/defineTranslations';

export const placeTranslations = defineTranslations({ en: {}, pl: {} });
