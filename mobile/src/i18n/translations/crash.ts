import { defineTranslations } from '../defineTranslations';

export const crash = defineTranslations({
  en: {
    title: 'Something went wrong',
    message: 'Okolo had to stop. Your planner and the downloaded guide are safe.',
    restart: 'Restart',
  },
  pl: {
    title: 'Coś poszło nie tak',
    message: 'W aplikacji Okolo wystąpił błąd. Planer i pobrany przewodnik są bezpieczne.',
    restart: 'Uruchom ponownie',
  },
  de: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'In Okolo ist ein Fehler aufgetreten. Ihr Planer und der Reiseführer bleiben erhalten.',
    restart: 'Neu starten',
  },
  cs: {
    title: 'Něco se pokazilo',
    message: 'V aplikaci Okolo došlo k chybě. Plánovač i stažený průvodce zůstaly zachovány.',
    restart: 'Spustit znovu',
  },
});
