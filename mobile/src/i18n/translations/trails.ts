import { defineTranslations } from '../defineTranslations';

export const trails = defineTranslations({ en: {}, pl: {}, de: {}, cs: {} });
