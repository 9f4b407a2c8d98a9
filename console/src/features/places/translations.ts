import { defineTranslations } from '../../i18n/defineTranslations';

export const placeTranslations = defineTranslations({
  en: {
    title: 'Places',
    create: 'Add place',
    newItem: 'New place',
    empty: 'Monuments, restaurants and places to stay will be listed here.',
    deleteWarning: 'Trails, events and audio stops that point to this place will lose the link.',
    fields: {
      name: 'Name',
      description: 'Description',
      openingNotes: 'Opening notes',
      photos: 'Photos',
      photosHint: 'The first photo is shown in lists and on the map.',
      category: 'Category',
      address: 'Address',
      phone: 'Phone',
      website: 'Website',
      audioStop: 'Audio stop',
    },
  },
  pl: {
    title: 'Miejsca',
    create: 'Dodaj miejsce',
    newItem: 'Nowe miejsce',
    empty: 'Tutaj pojawią się zabytki, restauracje i noclegi.',
    deleteWarning: 'Szlaki, wydarzenia i przystanki audio stracą powiązanie z tym miejscem.',
    fields: {
      name: 'Nazwa',
      description: 'Opis',
      openingNotes: 'Godziny otwarcia',
      photos: 'Zdjęcia',
      photosHint: 'Pierwsze zdjęcie jest widoczne na listach i na mapie.',
      category: 'Kategoria',
      address: 'Adres',
      phone: 'Telefon',
      website: 'Strona internetowa',
      audioStop: 'Przystanek audio',
    },
  },
});
