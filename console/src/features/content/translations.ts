import { defineTranslations } from '../../i18n/defineTranslations';

export const contentTranslations = defineTranslations({
  en: {
    untitled: 'Untitled',
    list: {
      search: 'Search',
      name: 'Name',
      languages: 'Languages',
      status: 'Status',
      updatedAt: 'Last change',
      filters: { all: 'All', published: 'Published', draft: 'Drafts' },
      noMatches: 'Nothing matches this search or filter.',
      showAll: 'Show all',
      addFirst: 'Add the first one',
    },
    selection: {
      selectPage: 'Select the drafts on this page',
      selectItem: 'Select {{title}}',
      selectAllPages: 'Select drafts on all pages',
      count_one: '{{count}} draft selected',
      count_other: '{{count}} drafts selected',
      clear: 'Clear selection',
      publish: 'Publish selected',
      published_one: '{{count}} draft published',
      published_other: '{{count}} drafts published',
      skipped_one:
        '{{count}} draft is incomplete and was not published. Open it to see what is missing.',
      skipped_other:
        '{{count}} drafts are incomplete and were not published. Open them to see what is missing.',
    },
    form: {
      saveDraft: 'Save draft',
      publish: 'Publish',
      saved: { draft: 'Draft saved', published: 'Saved and published' },
      invalid: 'Not saved. Correct the marked fields and try again.',
      deleted: 'Deleted',
      deleteTitle: 'Delete “{{title}}”?',
      deleteMessage: 'This cannot be undone.',
      withdrawTitle: 'Withdraw this from the guide?',
      withdrawMessage:
        'Saving a draft withdraws the item from the app and the website until you publish it again. To keep it visible with your changes, choose Publish.',
      withdraw: 'Withdraw and save',
    },
    conflict: {
      changedTitle: 'Another editor changed this while you were editing',
      deletedTitle: 'Another editor deleted this while you were editing',
      message: 'Your text is still in the form, but it is not saved.',
      reload: 'Discard mine and load theirs',
      overwrite: 'Save my version',
      recreate: 'Save as new',
    },
  },
  pl: {
    untitled: 'Bez tytułu',
    list: {
      search: 'Szukaj',
      name: 'Nazwa',
      languages: 'Języki',
      status: 'Status',
      updatedAt: 'Ostatnia zmiana',
      filters: { all: 'Wszystkie', published: 'Opublikowane', draft: 'Szkice' },
      noMatches: 'Nic nie pasuje do wyszukiwania ani filtra.',
      showAll: 'Pokaż wszystkie',
      addFirst: 'Dodaj pierwszą pozycję',
    },
    selection: {
      selectPage: 'Zaznacz szkice na tej stronie',
      selectItem: 'Zaznacz: {{title}}',
      selectAllPages: 'Zaznacz szkice na wszystkich stronach',
      count_one: 'Zaznaczono {{count}} szkic',
      count_few: 'Zaznaczono {{count}} szkice',
      count_many: 'Zaznaczono {{count}} szkiców',
      clear: 'Odznacz',
      publish: 'Opublikuj zaznaczone',
      published_one: 'Opublikowano {{count}} szkic',
      published_few: 'Opublikowano {{count}} szkice',
      published_many: 'Opublikowano {{count}} szkiców',
      skipped_one:
        'Pominięto {{count}} niekompletny szkic. Otwórz go, aby zobaczyć, czego brakuje.',
      skipped_few:
        'Pominięto {{count}} niekompletne szkice. Otwórz je, aby zobaczyć, czego brakuje.',
      skipped_many:
        'Pominięto {{count}} niekompletnych szkiców. Otwórz je, aby zobaczyć, czego brakuje.',
    },
    form: {
      saveDraft: 'Zapisz szkic',
      publish: 'Opublikuj',
      saved: { draft: 'Zapisano szkic', published: 'Zapisano i opublikowano' },
      invalid: 'Nie zapisano. Popraw zaznaczone pola i spróbuj ponownie.',
      deleted: 'Usunięto',
      deleteTitle: 'Usunąć „{{title}}”?',
      deleteMessage: 'Tego nie można cofnąć.',
      withdrawTitle: 'Wycofać tę pozycję z przewodnika?',
      withdrawMessage:
        'Zapisanie szkicu wycofa pozycję z aplikacji i strony internetowej do czasu ponownej publikacji. Aby pozostała widoczna z Twoimi zmianami, wybierz Opublikuj.',
      withdraw: 'Wycofaj i zapisz',
    },
    conflict: {
      changedTitle: 'Inny redaktor zmienił tę pozycję w trakcie Twojej edycji',
      deletedTitle: 'Inny redaktor usunął tę pozycję w trakcie Twojej edycji',
      message: 'Twój tekst jest nadal w formularzu, ale nie został zapisany.',
      reload: 'Odrzuć moją i wczytaj nową wersję',
      overwrite: 'Zapisz moją wersję',
      recreate: 'Zapisz jako nową',
    },
  },
});
