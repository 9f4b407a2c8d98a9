import { defineTranslations } from '../../i18n/defineTranslations';

export const trailTranslations = defineTranslations({
  en: {
    title: 'Trails',
    create: 'Add trail',
    newItem: 'New trail',
    empty: 'There are no trails yet.',
    deleteWarning: 'Its segments stay in the network.',
  },
  pl: {
    title: 'Szlaki',
    create: 'Dodaj szlak',
    newItem: 'Nowy szlak',
    empty: 'Nie ma jeszcze szlaków.',
    deleteWarning: 'Jego odcinki pozostaną w sieci.',
  },
});
