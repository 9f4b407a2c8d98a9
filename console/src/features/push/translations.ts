import { defineTranslations } from '../../i18n/defineTranslations';

export const pushTranslations = defineTranslations({
  en: {
    title: 'Push notices',
    description:
      'An open app shows a notice within a minute, and a closed one at its next background check.',
    fields: { title: 'Title', body: 'Message', targetType: 'A tap opens' },
    targetTypes: { none: 'The app', news: 'A news item', event: 'An event', place: 'A place' },
    targetLabels: { news: 'News item', event: 'Event', place: 'Place' },
    noTargets: 'There is nothing to choose yet. Publish an item first.',
    placeTargetHint: 'A phone that has not downloaded this place yet opens News.',
    send: 'Send',
    sentMessage: 'Notice sent',
    preview: {
      caption: 'Preview on a phone set to {{language}}',
      now: 'now',
      empty: 'Your title appears here',
    },
    confirmation: {
      title: 'Send this notice?',
      confirm: 'Send now',
      audience_one: '{{count}} phone has notices turned on.',
      audience_other: '{{count}} phones have notices turned on.',
      irreversible: 'A sent notice cannot be changed or withdrawn.',
      untranslated: 'Text is missing in: {{languages}}. Those phones show English, or else Polish.',
    },
    history: {
      title: 'History',
      empty: 'No notice has been sent yet. Write the first one above.',
      notice: 'Notice',
      target: 'Opens',
      languages: 'Languages',
      sent: 'Date',
      status: 'Status',
    },
    delivery: {
      queued: 'Waiting…',
      running: 'Sending…',
      succeeded: 'Sent',
      failed: 'Not forwarded',
      deviceCount_one: '{{count}} phone',
      deviceCount_other: '{{count}} phones',
    },
    errorCodes: {
      notice_already_sent:
        'An earlier version of this notice did go out; see the history. Send again only if people need the correction.',
      webhook_unreachable: 'Phones get the notice, but the town’s webhook did not answer.',
      webhook_rejected: 'Phones get the notice, but the town’s webhook refused it.',
    },
    fieldCodes: {
      target_required: 'Choose what the notice opens.',
      target_not_published: 'This item is no longer published. Choose another one.',
    },
  },
  pl: {
    title: 'Powiadomienia',
    description:
      'Otwarta aplikacja pokaże powiadomienie w ciągu minuty, a zamknięta przy następnym sprawdzeniu w tle.',
    fields: { title: 'Tytuł', body: 'Treść', targetType: 'Dotknięcie otwiera' },
    targetTypes: { none: 'Aplikację', news: 'Aktualność', event: 'Wydarzenie', place: 'Miejsce' },
    targetLabels: { news: 'Aktualność', event: 'Wydarzenie', place: 'Miejsce' },
    noTargets: 'Nie ma jeszcze czego wybrać. Najpierw opublikuj pozycję.',
    placeTargetHint: 'Telefon, który nie pobrał jeszcze tego miejsca, otworzy Aktualności.',
    send: 'Wyślij',
    sentMessage: 'Powiadomienie wysłane',
    preview: {
      caption: 'Podgląd na telefonie, język {{language}}',
      now: 'teraz',
      empty: 'Tu pojawi się tytuł',
    },
    confirmation: {
      title: 'Wysłać powiadomienie?',
      confirm: 'Wyślij teraz',
      audience_one: '{{count}} telefon ma włączone powiadomienia.',
      audience_few: '{{count}} telefony mają włączone powiadomienia.',
      audience_many: '{{count}} telefonów ma włączone powiadomienia.',
      irreversible: 'Wysłanego powiadomienia nie można zmienić ani wycofać.',
      untranslated:
        'Brakuje tekstu w językach: {{languages}}. Te telefony pokażą wersję angielską, a bez niej polską.',
    },
    history: {
      title: 'Historia',
      empty: 'Nie wysłano jeszcze żadnego powiadomienia. Napisz pierwsze powyżej.',
      notice: 'Powiadomienie',
      target: 'Otwiera',
      languages: 'Języki',
      sent: 'Data',
      status: 'Stan',
    },
    delivery: {
      queued: 'Oczekuje…',
      running: 'Wysyłanie…',
      succeeded: 'Wysłano',
      failed: 'Nie przekazano',
      deviceCount_one: '{{count}} telefon',
      deviceCount_few: '{{count}} telefony',
      deviceCount_many: '{{count}} telefonów',
    },
    errorCodes: {
      notice_already_sent:
        'Wcześniejsza wersja tego powiadomienia została jednak wysłana; sprawdź historię. Wyślij ponownie tylko wtedy, gdy poprawka jest potrzebna.',
      webhook_unreachable: 'Telefony otrzymają powiadomienie, ale webhook miasta nie odpowiedział.',
      webhook_rejected: 'Telefony otrzymają powiadomienie, ale webhook miasta je odrzucił.',
    },
    fieldCodes: {
      target_required: 'Wybierz, co ma otworzyć powiadomienie.',
      target_not_published: 'Ta pozycja nie jest już opublikowana. Wybierz inną.',
    },
  },
});
