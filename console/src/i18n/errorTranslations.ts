import { defineTranslations } from './defineTranslations';

export const errorTranslations = defineTranslations({
  en: {
    unknownError: 'Something went wrong. Try again.',
    unknownFieldError: 'Check this value.',
    errorCodes: {
      unreachable: 'The server cannot be reached. Check your connection and try again.',
    },
    fieldCodes: {
      required: 'Fill in this field.',
      required_to_publish: 'Fill this in, in Polish, before publishing.',
      invalid_coordinates: 'Enter latitude and longitude, for example 52.2297, 21.0122.',
      outside_town: 'These coordinates lie outside the town.',
      swapped_coordinates:
        'These coordinates lie outside the town. Latitude and longitude seem to be swapped.',
    },
  },
  pl: {
    unknownError: 'Coś poszło nie tak. Spróbuj ponownie.',
    unknownFieldError: 'Sprawdź tę wartość.',
    errorCodes: {
      unreachable: 'Nie można połączyć się z serwerem. Sprawdź połączenie i spróbuj ponownie.',
    },
    fieldCodes: {
      required: 'Wypełnij to pole.',
      required_to_publish: 'Przed publikacją wypełnij to pole po polsku.',
      invalid_coordinates: 'Podaj szerokość i długość geograficzną, np. 52.2297, 21.0122.',
      outside_town: 'Te współrzędne leżą poza miastem.',
      swapped_coordinates:
        'Te współrzędne leżą poza miastem. Szerokość i długość są chyba zamienione.',
    },
  },
});
