import { defineTranslations } from '../../i18n/defineTranslations';

export const baseMapTranslations = defineTranslations({
  en: {
    title: 'Base map',
    description: 'The offline map that the app draws under places and trails.',
    preview: 'Preview of the base map',
    emptyTitle: 'No base map yet',
    empty: 'Upload an OpenStreetMap extract of the town, and the map will appear here.',
    current: 'Current map',
    builtAt: 'Built',
    size: 'Download size',
    uploadTitle: 'Build from OpenStreetMap',
    instructions:
      'Export the town and its surroundings from openstreetmap.org, or from extract.bbbike.org for a larger area, and upload the file here.',
    drop: 'Drop an extract',
    formats: '.osm.pbf, .osm or .osm.gz, up to 200 MB',
    building: 'Drawing the map…',
    failed: 'The map was not built',
    builtTitle: 'The base map is ready',
    built: 'Phones get it with the next package.',
    continue: 'Import places and trails',
    errorCodes: {
      extract_empty: 'This file is empty.',
      extract_invalid: 'This is not an OpenStreetMap extract, or the file is damaged.',
      extract_too_large: 'This extract is over 200 MB. Export a smaller area.',
      extract_no_features: 'This extract has no streets, buildings or other features to draw.',
      extract_outside_town:
        'This extract does not cover the town. Check the file, or the area on the Town page.',
      extract_area_too_large:
        'The area is larger than about 80 × 80 km. Set a smaller one on the Town page.',
    },
  },
  pl: {
    title: 'Mapa bazowa',
    description: 'Mapa offline, na której aplikacja pokazuje miejsca i szlaki.',
    preview: 'Podgląd mapy bazowej',
    emptyTitle: 'Nie ma jeszcze mapy bazowej',
    empty: 'Prześlij wycinek OpenStreetMap z miastem, a mapa pojawi się tutaj.',
    current: 'Obecna mapa',
    builtAt: 'Utworzono',
    size: 'Rozmiar do pobrania',
    uploadTitle: 'Utwórz z OpenStreetMap',
    instructions:
      'Wyeksportuj miasto z okolicą z openstreetmap.org (większy obszar z extract.bbbike.org) i prześlij plik tutaj.',
    drop: 'Upuść wycinek',
    formats: '.osm.pbf, .osm lub .osm.gz, do 200 MB',
    building: 'Rysowanie mapy…',
    failed: 'Nie udało się utworzyć mapy',
    builtTitle: 'Mapa bazowa jest gotowa',
    built: 'Telefony otrzymają ją z następnym pakietem.',
    continue: 'Importuj miejsca i szlaki',
    errorCodes: {
      extract_empty: 'Ten plik jest pusty.',
      extract_invalid: 'To nie jest wycinek OpenStreetMap albo plik jest uszkodzony.',
      extract_too_large: 'Wycinek ma ponad 200 MB. Wyeksportuj mniejszy obszar.',
      extract_no_features: 'Wycinek nie zawiera ulic, budynków ani innych obiektów do narysowania.',
      extract_outside_town:
        'Wycinek nie obejmuje miasta. Sprawdź plik lub obszar na stronie Miasto.',
      extract_area_too_large:
        'Obszar jest większy niż około 80 × 80 km. Ustaw mniejszy na stronie Miasto.',
    },
  },
});
