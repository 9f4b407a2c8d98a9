import { defineTranslations } from '../defineTranslations';

export const notices = defineTranslations({
  en: {
    title: 'Town notices',
    justNow: 'just now',
    bannerCaption: 'Town notice · {{age}}',
    empty: {
      title: 'No notices',
      message: 'Closures, warnings and other messages from the town appear here.',
    },
    error: { title: 'Notices couldn’t be loaded', message: 'Check your connection and try again.' },
    open: { place: 'See the place', event: 'See the event', news: 'Read more' },
    prompt: {
      title: 'Hear from the town first',
      message: 'Get closures and warnings as notifications.',
      allow: 'Allow',
      decline: 'No, thanks',
    },
    settings: {
      title: 'Notifications',
      description: 'Notices from the town',
      allow: 'Allow notifications',
      denied: 'Notifications for Okolo are turned off in the phone’s settings.',
    },
  },
  pl: {
    title: 'Komunikaty miasta',
    justNow: 'przed chwilą',
    bannerCaption: 'Komunikat · {{age}}',
    empty: {
      title: 'Brak komunikatów',
      message: 'Tu pojawią się utrudnienia, ostrzeżenia i inne wiadomości od miasta.',
    },
    error: {
      title: 'Nie udało się wczytać komunikatów',
      message: 'Sprawdź połączenie i spróbuj ponownie.',
    },
    open: { place: 'Zobacz miejsce', event: 'Zobacz wydarzenie', news: 'Czytaj dalej' },
    prompt: {
      title: 'Bądź na bieżąco',
      message: 'Otrzymuj powiadomienia o utrudnieniach i ostrzeżeniach.',
      allow: 'Zezwól',
      decline: 'Nie, dziękuję',
    },
    settings: {
      title: 'Powiadomienia',
      description: 'Komunikaty od miasta',
      allow: 'Zezwól na powiadomienia',
      denied: 'Powiadomienia Okolo są wyłączone w ustawieniach telefonu.',
    },
  },
  de: {
    title: 'Mitteilungen der Stadt',
    justNow: 'gerade eben',
    bannerCaption: 'Mitteilung · {{age}}',
    empty: {
      title: 'Keine Mitteilungen',
      message: 'Sperrungen, Warnungen und andere Hinweise der Stadt erscheinen hier.',
    },
    error: {
      title: 'Mitteilungen wurden nicht geladen',
      message: 'Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    },
    open: { place: 'Zum Ort', event: 'Zum Termin', news: 'Weiterlesen' },
    prompt: {
      title: 'Nichts mehr verpassen',
      message: 'Lassen Sie sich bei Sperrungen und Warnungen benachrichtigen.',
      allow: 'Erlauben',
      decline: 'Nein, danke',
    },
    settings: {
      title: 'Benachrichtigungen',
      description: 'Mitteilungen der Stadt',
      allow: 'Benachrichtigungen erlauben',
      denied: 'Benachrichtigungen für Okolo sind in den Einstellungen des Telefons ausgeschaltet.',
    },
  },
  cs: {
    title: 'Oznámení města',
    justNow: 'právě teď',
    bannerCaption: 'Oznámení · {{age}}',
    empty: {
      title: 'Žádná oznámení',
      message: 'Tady se objeví uzavírky, varování a další zprávy od města.',
    },
    error: {
      title: 'Oznámení se nepodařilo načíst',
      message: 'Zkontrolujte připojení a zkuste to znovu.',
    },
    open: { place: 'Zobrazit místo', event: 'Zobrazit akci', news: 'Číst dál' },
    prompt: {
      title: 'Mějte přehled',
      message: 'Dostávejte oznámení o uzavírkách a varováních.',
      allow: 'Povolit',
      decline: 'Ne, děkuji',
    },
    settings: {
      title: 'Oznámení',
      description: 'Zprávy od města',
      allow: 'Povolit oznámení',
      denied: 'Oznámení aplikace Okolo jsou vypnutá v nastavení telefonu.',
    },
  },
});
