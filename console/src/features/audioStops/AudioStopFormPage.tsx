import type { ApiSchemas } from '@okolo/common/api';
import { PALETTES } from '@okolo/common/colors';
import { Headphones } from 'lucide-react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Columns } from '../../components/common/Layout';
import { LanguageTabs } from '../../components/form/LanguageTabs';
import { LocalizedField } from '../../components/form/LocalizedField';
import { LocationField } from '../../components/form/LocationField';
import { TextField } from '../../components/form/TextField';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { EMPTY_LOCALIZED } from '../../utils/translationStatus';
import { ContentFormPage } from '../content/ContentFormPage';
import { ItemSelectField } from '../content/ItemSelectField';
import { placeType, type Place } from '../places/placeType';
import { audioStopType, type AudioStop } from './audioStopType';
import { RecordingField } from './RecordingField';
import { TriggerRadius } from './TriggerRadius';

const RADIUS_RANGE_M = { min: 20, max: 200 };
const DEFAULT_RADIUS_M = 50;

function toFormValues(stop: AudioStop | undefined) {
  return {
    title: stop?.title ?? EMPTY_LOCALIZED,
    audioUrl: stop?.audioUrl ?? EMPTY_LOCALIZED,
    transcript: stop?.transcript ?? EMPTY_LOCALIZED,
    coordinates: stop ? formatCoordinates(stop) : '',
    triggerRadiusM: String(stop?.triggerRadiusM ?? DEFAULT_RADIUS_M),
    placeId: stop?.placeId ?? null,
  };
}

type AudioStopValues = ReturnType<typeof toFormValues>;

function toInput({
  coordinates,
  triggerRadiusM,
  ...values
}: AudioStopValues): ApiSchemas['AudioStopInput'] {
  return { ...values, ...parseCoordinates(coordinates)!, triggerRadiusM: Number(triggerRadiusM) };
}

export function AudioStopFormPage() {
  return (
    <ContentFormPage type={audioStopType} toFormValues={toFormValues} toInput={toInput}>
      <AudioStopFields />
    </ContentFormPage>
  );
}

function AudioStopFields() {
  const { t } = useTranslation('audioStops');
  const { getValues, setValue } = useFormContext<AudioStopValues>();
  const radiusM = Number(useWatch<AudioStopValues>({ name: 'triggerRadiusM' }));

  function prefillCoordinates(place: Place) {
    if (getValues('coordinates') === '') {
      setValue('coordinates', formatCoordinates(place), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <Columns>
      <Card>
        <LanguageTabs fieldNames={['title', 'audioUrl', 'transcript']}>
          <LocalizedField name="title" label={t('fields.title')} requirePolish="toPublish" />
          <RecordingField />
          <LocalizedField
            name="transcript"
            label={t('fields.transcript')}
            hint={t('fields.transcriptHint')}
            rowCount={8}
          />
        </LanguageTabs>
      </Card>
      <Card>
        <LocationField
          pinIcon={Headphones}
          pinColor={PALETTES.light.primary}
          renderOverlay={position => <TriggerRadius {...position} radiusM={radiusM} />}
        />
        <TextField
          name="triggerRadiusM"
          label={t('fields.triggerRadius')}
          hint={t('fields.triggerRadiusHint', { radiusM })}
          type="range"
          {...RADIUS_RANGE_M}
        />
        <ItemSelectField
          type={placeType}
          name="placeId"
          label={t('fields.place')}
          hint={t('fields.placeHint')}
          onSelect={prefillCoordinates}
        />
      </Card>
    </Columns>
  );
}
