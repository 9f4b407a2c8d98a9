import { defineTranslations } from '../../i18n/defineTranslations';

export const plaqueTranslations = defineTranslations({
  en: {
    title: 'QR plaque',
    backToPlace: 'Back to the place',
    print: 'Print',
    qrCode: 'QR code of the place’s page',
    draftWarning: 'This place is a draft. The code starts working when you publish it.',
    usage: {
      title: 'What the code opens',
      scanning:
        'Any phone’s camera opens the place’s web page in the visitor’s language. Okolo’s scanner opens the place in the app, also offline. The code stays valid when you edit the place.',
      openPage: 'Open the web page',
    },
    printing: {
      title: 'Printing',
      size: 'The plaque prints at A5 size on an A4 sheet. For a sign maker, save it as a PDF from the print dialog.',
      download: 'Download the code alone (SVG)',
    },
  },
  pl: {
    title: 'Tabliczka QR',
    backToPlace: 'Wróć do miejsca',
    print: 'Drukuj',
    qrCode: 'Kod QR strony miejsca',
    draftWarning: 'To miejsce jest szkicem. Kod zacznie działać po jego opublikowaniu.',
    usage: {
      title: 'Co otwiera kod',
      scanning:
        'Aparat dowolnego telefonu otwiera stronę miejsca w języku zwiedzającego. Skaner Okolo otwiera miejsce w aplikacji, także bez internetu. Kod pozostaje ważny po edycji miejsca.',
      openPage: 'Otwórz stronę',
    },
    printing: {
      title: 'Drukowanie',
      size: 'Tabliczka drukuje się w formacie A5 na arkuszu A4. Dla wykonawcy tablic zapisz ją jako PDF w oknie drukowania.',
      download: 'Pobierz sam kod (SVG)',
    },
  },
});
