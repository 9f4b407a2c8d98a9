import type { ApiSchemas } from '@okolo/common/api';
import { CATEGORY_COLORS } from '@okolo/common/colors';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Columns } from '../../components/common/Layout';
import { LanguageTabs } from '../../components/form/LanguageTabs';
import { LocalizedField } from '../../components/form/LocalizedField';
import { LocationField } from '../../components/form/LocationField';
import { PhotoListField } from '../../components/form/PhotoFields';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useFormat } from '../../hooks/useFormat';
import { useCategories } from '../../hooks/useTown';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import { EMPTY_LOCALIZED } from '../../utils/translationStatus';
import { audioStopType } from '../audioStops/audioStopType';
import { ContentFormPage } from '../content/ContentFormPage';
import { ItemSelectField } from '../content/ItemSelectField';
import { PlaqueLink } from '../plaque/PlaqueLink';
import { CATEGORY_ICONS } from './categoryAppearance';
import { placeType, type Place } from './placeType';

function toFormValues(place: Place | undefined) {
  return {
    name: place?.name ?? EMPTY_LOCALIZED,
    description: place?.description ?? EMPTY_LOCALIZED,
    openingNotes: place?.openingNotes ?? EMPTY_LOCALIZED,
    photoUrls: place?.photoUrls ?? [],
    coordinates: place ? formatCoordinates(place) : '',
    categoryId: place?.categoryId ?? 'monument',
    addressText: place?.addressText ?? '',
    phone: place?.phone ?? '',
    website: place?.website ?? '',
    audioStopId: place?.audioStopId ?? null,
  };
}

type PlaceValues = ReturnType<typeof toFormValues>;

function toInput({
  coordinates,
  phone,
  website,
  ...values
}: PlaceValues): ApiSchemas['PlaceInput'] {
  return {
    ...values,
    ...parseCoordinates(coordinates)!,
    phone: phone.trim() || null,
    website: website.trim() || null,
  };
}

export function PlaceFormPage() {
  return (
    <ContentFormPage
      type={placeType}
      toFormValues={toFormValues}
      toInput={toInput}
      renderActions={place => <PlaqueLink place={place} />}
    >
      <PlaceFields />
    </ContentFormPage>
  );
}

function PlaceFields() {
  const { t } = useTranslation('places');
  const { localize } = useFormat();
  const categories = useCategories().data ?? [];
  const categoryId = useWatch<PlaceValues, 'categoryId'>({ name: 'categoryId' });

  return (
    <Columns>
      <Card>
        <LanguageTabs fieldNames={['name', 'description', 'openingNotes']}>
          <LocalizedField name="name" label={t('fields.name')} requirePolish="toPublish" />
          <LocalizedField name="description" label={t('fields.description')} rowCount={5} />
          <LocalizedField name="openingNotes" label={t('fields.openingNotes')} rowCount={1} />
        </LanguageTabs>
        <PhotoListField name="photoUrls" label={t('fields.photos')} hint={t('fields.photosHint')} />
      </Card>
      <Card>
        <LocationField
          pinIcon={CATEGORY_ICONS[categoryId]}
          pinColor={CATEGORY_COLORS[categoryId].light}
        />
        <SelectField
          name="categoryId"
          label={t('fields.category')}
          options={categories.map(({ id, name }) => ({ value: id, label: localize(name) }))}
        />
        <TextField name="addressText" label={t('fields.address')} />

        <TextField name="phone" label={t('fields.phone')} type="tel" />
        <TextField name="website" label={t('fields.website')} inputMode="url" />

        <ItemSelectField type={audioStopType} name="audioStopId" label={t('fields.audioStop')} />
      </Card>
    </Columns>
  );
}
