import { defineTranslations } from '../../i18n/defineTranslations';

export const dashboardTranslations = defineTranslations({ en: {}, pl: {} });
