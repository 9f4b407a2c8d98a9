import { defineTranslations } from '../../i18n/defineTranslations';

export const pushTranslations = defineTranslations({ en: {}, pl: {} });
