import { defineTranslations } from '../defineTranslations';

export const home = defineTranslations({
  en: {
    tiles: {
      AudioGuide: 'Audio guide',
      NewsAndEvents: 'News & events',
      QrScanner: 'QR scanner',
      Weather: 'Weather',
    },
    nearYou: 'Near you',
    inTheCentre: 'In the centre',
    seeAll: 'See all',
  },
  pl: {
    tiles: {
      AudioGuide: 'Audio\u00adprzewodnik',
      NewsAndEvents: 'Aktualności',
      QrScanner: 'Skaner QR',
      Weather: 'Pogoda',
    },
    nearYou: 'W pobliżu',
    inTheCentre: 'W centrum',
    seeAll: 'Wszystkie',
  },
  de: {
    tiles: {
      AudioGuide: 'Audioguide',
      NewsAndEvents: 'Aktuelles',
      QrScanner: 'QR-Scanner',
      Weather: 'Wetter',
    },
    nearYou: 'In der Nähe',
    inTheCentre: 'Im Zentrum',
    seeAll: 'Alle zeigen',
  },
  cs: {
    tiles: {
      AudioGuide: 'Audio\u00adprůvodce',
      NewsAndEvents: 'Zprávy a akce',
      QrScanner: 'Čtečka QR',
      Weather: 'Počasí',
    },
    nearYou: 'V okolí',
    inTheCentre: 'V centru',
    seeAll: 'Zobrazit vše',
  },
});
