import { defineTranslations } from '../defineTranslations';

export const browser = defineTranslations({
  en: {
    reload: 'Reload',
    openExternally: 'Open in your browser',
    openFailed: 'No browser could open this page.',
    loading: 'Loading the page',
    insecure: 'Not secure',
    refused: 'Only http and https links open here.',
    offline: { title: 'You are offline', message: 'This page needs an internet connection.' },
    error: {
      title: 'The page didn’t load',
      message: 'The website isn’t responding. Try again in a moment.',
    },
  },
  pl: {
    reload: 'Odśwież',
    openExternally: 'Otwórz w przeglądarce',
    openFailed: 'Nie udało się otworzyć strony w przeglądarce.',
    loading: 'Wczytywanie strony',
    insecure: 'Niezabezpieczona',
    refused: 'Tutaj można otwierać tylko linki http i https.',
    offline: { title: 'Jesteś offline', message: 'Ta strona wymaga połączenia z internetem.' },
    error: {
      title: 'Strona się nie wczytała',
      message: 'Witryna nie odpowiada. Spróbuj za chwilę.',
    },
  },
  de: {
    reload: 'Neu laden',
    openExternally: 'Im Browser öffnen',
    openFailed: 'Kein Browser konnte die Seite öffnen.',
    loading: 'Seite wird geladen',
    insecure: 'Nicht sicher',
    refused: 'Hier lassen sich nur http- und https-Links öffnen.',
    offline: { title: 'Sie sind offline', message: 'Diese Seite braucht eine Internetverbindung.' },
    error: {
      title: 'Die Seite wurde nicht geladen',
      message: 'Die Website antwortet nicht. Versuchen Sie es gleich noch einmal.',
    },
  },
  cs: {
    reload: 'Načíst znovu',
    openExternally: 'Otevřít v prohlížeči',
    openFailed: 'Stránku se nepodařilo otevřít v žádném prohlížeči.',
    loading: 'Stránka se načítá',
    insecure: 'Nezabezpečeno',
    refused: 'Zde se otevírají jen odkazy http a https.',
    offline: { title: 'Jste offline', message: 'Tato stránka vyžaduje připojení k internetu.' },
    error: { title: 'Stránka se nenačetla', message: 'Web neodpovídá. Zkuste to za chvíli.' },
  },
});
