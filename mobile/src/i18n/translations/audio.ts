import { defineTranslations } from '../defineTranslations';

export const audio = defineTranslations({ en: {}, pl: {}, de: {}, cs: {} });
