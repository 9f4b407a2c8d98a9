import { defineTranslations } from '../../i18n/defineTranslations';

export const townTranslations = defineTranslations({
  en: {
    title: 'Town',
    description: 'The name, picture and area of the guide.',
    saved: 'Town saved',
    nextStep: 'The town is saved. Next, the guide needs a base map.',
    addBaseMap: 'Add the base map',
    area: 'Area',
    areaUnknown: 'You can leave these fields empty. The first base map fills them in.',
    areaHint:
      'Drag the pins or paste coordinates. After changing the area, build the base map again.',
    fields: {
      name: 'Name of the town',
      timeZone: 'Time zone',
      timeZoneHint: 'Event times are entered and shown in this zone.',
      coverPhoto: 'Cover photo',
      coverPhotoHint: 'Shown at the top of the app’s home screen.',
      southWest: 'South-west corner',
      northEast: 'North-east corner',
      center: 'Centre',
      centerHint: 'Where the map opens, and where the weather is for.',
    },
    fieldCodes: {
      unknown_time_zone: 'The server does not know this time zone. Choose another.',
      empty_bounds: 'The north-east corner must lie north and east of the other one.',
    },
  },
  pl: {
    title: 'Miasto',
    description: 'Nazwa, zdjęcie i obszar przewodnika.',
    saved: 'Zapisano miasto',
    nextStep: 'Miasto jest zapisane. Teraz przewodnik potrzebuje mapy bazowej.',
    addBaseMap: 'Dodaj mapę bazową',
    area: 'Obszar',
    areaUnknown: 'Te pola możesz zostawić puste. Uzupełni je pierwsza mapa bazowa.',
    areaHint:
      'Przeciągnij pinezki lub wklej współrzędne. Po zmianie obszaru utwórz mapę bazową ponownie.',
    fields: {
      name: 'Nazwa miasta',
      timeZone: 'Strefa czasowa',
      timeZoneHint: 'W tej strefie wpisuje się i wyświetla godziny wydarzeń.',
      coverPhoto: 'Zdjęcie na okładkę',
      coverPhotoHint: 'Widoczne u góry ekranu głównego aplikacji.',
      southWest: 'Róg południowo-zachodni',
      northEast: 'Róg północno-wschodni',
      center: 'Centrum',
      centerHint: 'Tu otwiera się mapa i dla tego punktu podajemy pogodę.',
    },
    fieldCodes: {
      unknown_time_zone: 'Serwer nie zna tej strefy czasowej. Wybierz inną.',
      empty_bounds: 'Róg północno-wschodni musi leżeć na północ i wschód od drugiego.',
    },
  },
});
