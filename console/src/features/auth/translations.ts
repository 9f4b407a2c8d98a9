import { defineTranslations } from '../../i18n/defineTranslations';

export const authTranslations = defineTranslations({
  en: {
    tagline: 'Your town’s guide, in every visitor’s pocket.',
    backToSignIn: 'Back to sign-in',
    fields: {
      email: 'E-mail',
      password: 'Password',
      currentPassword: 'Current password',
      newPassword: 'New password',
      newPasswordHint: 'At least 10 characters.',
      repeatedPassword: 'Repeat the new password',
    },
    signIn: {
      title: 'Sign in',
      description: 'The editor console for town staff.',
      expired: 'Your session has ended. Sign in again to continue where you left off.',
      submit: 'Sign in',
      forgotPassword: 'Forgot your password?',
    },
    reset: {
      title: 'Reset your password',
      description: 'We will e-mail you a link for choosing a new one.',
      submit: 'Send the link',
      sentTitle: 'Check your inbox',
      sent: 'If {{email}} belongs to an editor, the link is on its way.',
    },
    setPassword: {
      title: 'Choose a password',
      description: 'You will use it with your e-mail address to sign in.',
      submit: 'Save and sign in',
    },
    account: {
      title: 'Your account',
      changePassword: 'Change password',
      description: 'Changing your password signs you out on all other devices.',
      changed: 'Password changed',
    },
    errorCodes: {
      invalid_credentials: 'The e-mail or password is incorrect.',
      invalid_link:
        'This link has expired or was already used. Ask for a new one on the sign-in page.',
    },
    fieldCodes: {
      passwords_differ: 'The two passwords are not the same.',
      too_short: 'Use at least 10 characters.',
      incorrect: 'This is not your current password.',
      invalid_email: 'Enter an e-mail address, such as name@example.org.',
    },
  },
  pl: {
    tagline: 'Przewodnik po Twoim mieście w kieszeni każdego gościa.',
    backToSignIn: 'Wróć do logowania',
    fields: {
      email: 'E-mail',
      password: 'Hasło',
      currentPassword: 'Obecne hasło',
      newPassword: 'Nowe hasło',
      newPasswordHint: 'Co najmniej 10 znaków.',
      repeatedPassword: 'Powtórz nowe hasło',
    },
    signIn: {
      title: 'Logowanie',
      description: 'Panel redakcyjny dla pracowników miasta.',
      expired: 'Sesja wygasła. Zaloguj się ponownie, aby wrócić do przerwanej pracy.',
      submit: 'Zaloguj się',
      forgotPassword: 'Nie pamiętasz hasła?',
    },
    reset: {
      title: 'Zresetuj hasło',
      description: 'Wyślemy Ci e-mail z linkiem do ustawienia nowego hasła.',
      submit: 'Wyślij link',
      sentTitle: 'Sprawdź skrzynkę',
      sent: 'Jeśli adres {{email}} należy do redaktora, link jest już w drodze.',
    },
    setPassword: {
      title: 'Ustaw hasło',
      description: 'Użyjesz go do logowania razem ze swoim adresem e-mail.',
      submit: 'Zapisz i zaloguj się',
    },
    account: {
      title: 'Twoje konto',
      changePassword: 'Zmień hasło',
      description: 'Zmiana hasła wyloguje Cię na wszystkich innych urządzeniach.',
      changed: 'Hasło zostało zmienione',
    },
    errorCodes: {
      invalid_credentials: 'Nieprawidłowy e-mail lub hasło.',
      invalid_link: 'Ten link wygasł lub został już użyty. Poproś o nowy na stronie logowania.',
    },
    fieldCodes: {
      passwords_differ: 'Hasła nie są takie same.',
      too_short: 'Użyj co najmniej 10 znaków.',
      incorrect: 'To nie jest Twoje obecne hasło.',
      invalid_email: 'Podaj adres e-mail, np. imie@example.org.',
    },
  },
});
