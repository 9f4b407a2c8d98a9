import { defineTranslations } from '../../i18n/defineTranslations';
import { errorTranslations } from './i18n/errorTranslations';
import { formTranslations } from './i18n/formTranslations';
import { gpxTranslations } from './i18n/gpxTranslations';
import { networkTranslations } from './i18n/networkTranslations';

export const trailTranslations = defineTranslations({
  en: {
    title: 'Trails',
    create: 'Add trail',
    newItem: 'New trail',
    empty: 'There are no trails yet. Import a GPX file, or put one together from the network.',
    deleteWarning: 'Its segments stay in the network.',
    noCourse: 'No course yet',
    noMatches: 'Nothing matches this search.',
    difficulty: { easy: 'Easy', medium: 'Medium', hard: 'Hard' },
    units: { hours: '{{hours}} h', minutes: '{{minutes}} min' },
    gpx: gpxTranslations.en,
    ...formTranslations.en,
    ...networkTranslations.en,
    ...errorTranslations.en,
  },
  pl: {
    title: 'Szlaki',
    create: 'Dodaj szlak',
    newItem: 'Nowy szlak',
    empty: 'Nie ma jeszcze szlaków. Zaimportuj plik GPX albo ułóż szlak z odcinków sieci.',
    deleteWarning: 'Jego odcinki pozostaną w sieci.',
    noCourse: 'Jeszcze bez przebiegu',
    noMatches: 'Nic nie pasuje do wyszukiwania.',
    difficulty: { easy: 'Łatwy', medium: 'Średni', hard: 'Trudny' },
    units: { hours: '{{hours}} godz.', minutes: '{{minutes}} min' },
    gpx: gpxTranslations.pl,
    ...formTranslations.pl,
    ...networkTranslations.pl,
    ...errorTranslations.pl,
  },
});
