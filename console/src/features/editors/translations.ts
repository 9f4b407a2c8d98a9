import { defineTranslations } from '../../i18n/defineTranslations';

export const editorTranslations = defineTranslations({ en: {}, pl: {} });
