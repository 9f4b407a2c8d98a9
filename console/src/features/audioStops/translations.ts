import { defineTranslations } from '../../i18n/defineTranslations';

export const audioStopTranslations = defineTranslations({
  en: {
    title: 'Audio stops',
    create: 'Add audio stop',
    newItem: 'New audio stop',
    empty: 'Record a story that visitors can listen to on the spot.',
    deleteWarning: 'Its recordings in all languages will be removed from the guide.',
    noRecording: 'No recording',
    radius: 'radius {{radiusM}} m',
    fields: {
      title: 'Title',
      recording: 'Recording',
      dropRecording: 'Drop a recording',
      recordingFormats: 'MP3, WAV, M4A or OGG, up to 200 MB',
      removeRecording: 'Remove the recording',
      transcript: 'Transcript',
      transcriptHint: 'Optional. For visitors who cannot listen.',
      triggerRadius: 'Trigger radius',
      triggerRadiusHint: 'With auto-play on, the recording starts within {{radiusM}} m.',
      place: 'Place',
      placeHint: 'The place’s page in the app gets a player.',
    },
  },
  pl: {
    title: 'Przystanki audio',
    create: 'Dodaj przystanek',
    newItem: 'Nowy przystanek audio',
    empty: 'Nagraj opowieść, której zwiedzający posłuchają na miejscu.',
    deleteWarning: 'Nagrania we wszystkich językach znikną z przewodnika.',
    noRecording: 'Brak nagrania',
    radius: 'promień {{radiusM}} m',
    fields: {
      title: 'Tytuł',
      recording: 'Nagranie',
      dropRecording: 'Upuść nagranie',
      recordingFormats: 'MP3, WAV, M4A lub OGG, do 200 MB',
      removeRecording: 'Usuń nagranie',
      transcript: 'Transkrypcja',
      transcriptHint: 'Opcjonalna. Dla osób, które nie mogą słuchać.',
      triggerRadius: 'Promień uruchamiania',
      triggerRadiusHint:
        'Przy włączonym autoodtwarzaniu nagranie zacznie się w promieniu {{radiusM}} m.',
      place: 'Miejsce',
      placeHint: 'Na stronie tego miejsca w aplikacji pojawi się odtwarzacz.',
    },
  },
});
