import { defineTranslations } from '../../i18n/defineTranslations';

export const newsTranslations = defineTranslations({
  en: {
    title: 'News',
    create: 'Add news item',
    newItem: 'New news item',
    empty: 'Tell residents what is happening in town.',
    deleteWarning: 'It will disappear from the app and the website.',
    scheduled: 'Scheduled for {{time}}',
    fields: {
      title: 'Title',
      lead: 'Lead',
      leadHint: 'One or two sentences, shown in the list of news.',
      body: 'Text',
      photo: 'Photo',
      publishedAt: 'Publication date',
      publishedAtHint: 'With a future date, the item stays hidden until then.',
    },
  },
  pl: {
    title: 'Aktualności',
    create: 'Dodaj aktualność',
    newItem: 'Nowa aktualność',
    empty: 'Napisz mieszkańcom, co dzieje się w mieście.',
    deleteWarning: 'Aktualność zniknie z aplikacji i strony internetowej.',
    scheduled: 'Zaplanowano na {{time}}',
    fields: {
      title: 'Tytuł',
      lead: 'Zajawka',
      leadHint: 'Jedno lub dwa zdania widoczne na liście aktualności.',
      body: 'Treść',
      photo: 'Zdjęcie',
      publishedAt: 'Data publikacji',
      publishedAtHint: 'Aktualność z przyszłą datą pozostanie do tego czasu ukryta.',
    },
  },
});
