import type { ApiSchemas } from '@okolo/common/api';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Columns } from '../../components/common/Layout';
import { QueryView } from '../../components/common/StateViews';
import { LanguageTabs } from '../../components/form/LanguageTabs';
import { LocalizedField } from '../../components/form/LocalizedField';
import { PhotoField } from '../../components/form/PhotoFields';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { TownTimeField } from '../../components/form/TownTimeField';
import { useTown } from '../../hooks/useTown';
import { fromTownTimeInput, toTownTimeInput } from '../../utils/townTimeInput';
import { EMPTY_LOCALIZED } from '../../utils/translationStatus';
import { ContentFormPage } from '../content/ContentFormPage';
import { ItemSelectField } from '../content/ItemSelectField';
import { placeType, type Place } from '../places/placeType';
import { eventType, type TownEvent } from './eventType';

const EVENT_CATEGORIES: TownEvent['category'][] = [
  'festival',
  'music',
  'theatre',
  'exhibition',
  'market',
  'sport',
  'outdoors',
  'family',
  'other',
];

function toFormValues(event: TownEvent | undefined, timeZone: string) {
  return {
    title: event?.title ?? EMPTY_LOCALIZED,
    body: event?.body ?? EMPTY_LOCALIZED,
    imageUrl: event?.imageUrl ?? null,
    startAt: event ? toTownTimeInput(event.startAt, timeZone) : '',
    endAt: event ? toTownTimeInput(event.endAt, timeZone) : '',
    category: event?.category ?? 'other',
    placeId: event?.placeId ?? null,
    venueText: event?.venueText ?? '',
  };
}

type EventValues = ReturnType<typeof toFormValues>;

function toInput(values: EventValues, timeZone: string): ApiSchemas['EventInput'] {
  return {
    ...values,
    startAt: fromTownTimeInput(values.startAt, timeZone),
    endAt: fromTownTimeInput(values.endAt, timeZone),
  };
}

export function EventFormPage() {
  return (
    <QueryView query={useTown()}>
      {({ timeZone }) => (
        <ContentFormPage
          type={eventType}
          toFormValues={event => toFormValues(event, timeZone)}
          toInput={values => toInput(values, timeZone)}
        >
          <EventFields timeZone={timeZone} />
        </ContentFormPage>
      )}
    </QueryView>
  );
}

function EventFields({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation('events');
  const { getValues, setValue } = useFormContext<EventValues>();

  function prefillVenue(place: Place) {
    if (getValues('venueText') === '') {
      setValue('venueText', place.name.pl, { shouldDirty: true });
    }
  }

  return (
    <Columns>
      <Card>
        <LanguageTabs fieldNames={['title', 'body']}>
          <LocalizedField name="title" label={t('fields.title')} requirePolish="toPublish" />
          <LocalizedField name="body" label={t('fields.body')} rowCount={6} />
        </LanguageTabs>
        <PhotoField name="imageUrl" label={t('fields.photo')} />
      </Card>
      <Card>
        <TownTimeField name="startAt" label={t('fields.startAt')} timeZone={timeZone} />
        <TownTimeField name="endAt" label={t('fields.endAt')} timeZone={timeZone} />
        <SelectField
          name="category"
          label={t('fields.category')}
          options={EVENT_CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) }))}
        />
        <ItemSelectField
          type={placeType}
          name="placeId"
          label={t('fields.place')}
          hint={t('fields.placeHint')}
          onSelect={prefillVenue}
        />
        <TextField name="venueText" label={t('fields.venue')} />
      </Card>
    </Columns>
  );
}
