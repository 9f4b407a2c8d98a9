import { defineTranslations } from '../../i18n/defineTranslations';

export const baseMapTranslations = defineTranslations({ en: {}, pl: {} });
