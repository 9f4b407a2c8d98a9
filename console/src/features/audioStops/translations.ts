import { defineTranslations } from '../../i18n/defineTranslations';

export const audioStopTranslations = defineTranslations({ en: {}, pl: {} });
