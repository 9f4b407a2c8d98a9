import { useMutation, useQuery } from '@tanstack/react-query';
import { ArrowRight } from 'lucide-react';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Banner } from '../../components/common/Banner';
import { Button, LinkButton } from '../../components/common/Button';
import { Card, Columns } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/StateViews';
import { LanguageTabs } from '../../components/form/LanguageTabs';
import { LocalizedField } from '../../components/form/LocalizedField';
import { PhotoField } from '../../components/form/PhotoFields';
import { SaveErrorBanner } from '../../components/form/SaveErrorBanner';
import { SelectField } from '../../components/form/SelectField';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { useIsUploading } from '../../hooks/useMediaUpload';
import { useBaseMap } from '../../hooks/useTown';
import { getJson, putJson } from '../../lib/apiClient';
import { applyFieldErrors } from '../../lib/apiErrors';
import { applySavedValues } from '../../lib/applySavedValues';
import { LOAD_ONCE_OPTIONS } from '../../lib/queryClient';
import { TownAreaCard } from './TownAreaCard';
import { toFormValues, toInput, type Town, type TownValues } from './townValues';

export function TownPage() {
  const [reloadCount, setReloadCount] = useState(0);
  const townQuery = useQuery({
    queryKey: ['town', 'form', reloadCount],
    queryFn: () => getJson<Town>('/town'),
    ...LOAD_ONCE_OPTIONS,
  });
  return (
    <QueryView query={townQuery}>
      {town => (
        <TownForm
          key={reloadCount}
          initialTown={town}
          onReload={() => setReloadCount(reloadCount + 1)}
        />
      )}
    </QueryView>
  );
}

function TownForm({ initialTown, onReload }: { initialTown: Town; onReload: () => void }) {
  const { t } = useTranslation(['town', 'common']);
  const [savedTown, setSavedTown] = useState(initialTown);
  const form = useForm({ defaultValues: toFormValues(initialTown) });
  const isUploading = useIsUploading();
  const isBaseMapMissing = useBaseMap().data === null;
  const timeZones = [...new Set([...Intl.supportedValuesOf('timeZone'), savedTown.timeZone])];

  const saveMutation = useMutation({
    mutationFn: async ({
      values,
      shouldOverwrite,
    }: {
      values: TownValues;
      shouldOverwrite: boolean;
    }) => {
      const { revision } = shouldOverwrite ? await getJson<Town>('/town') : savedTown;
      return putJson<Town>('/town', toInput(values, revision));
    },
    onSuccess: (town, { values }) => {
      toast.success(t('saved'));
      setSavedTown(town);
      applySavedValues(form, values, toFormValues(town));
    },
    onError: error => applyFieldErrors(form, error),
  });

  function saveTown({ shouldOverwrite = false } = {}) {
    form.clearErrors();
    void form.handleSubmit(values => saveMutation.mutate({ values, shouldOverwrite }))();
  }

  return (
    <FormProvider {...form}>
      <Page
        title={t('title')}
        description={t('description')}
        actions={
          <Button
            variant="primary"
            disabled={isUploading}
            isLoading={saveMutation.isPending}
            onClick={() => saveTown()}
          >
            {t('common:actions.save')}
          </Button>
        }
      >
        <SaveErrorBanner
          error={saveMutation.error}
          onReload={onReload}
          onOverwrite={() => saveTown({ shouldOverwrite: true })}
        />
        {savedTown.name.pl !== '' && isBaseMapMissing && (
          <Banner
            actions={
              <LinkButton to="/base-map" size="small" icon={ArrowRight}>
                {t('addBaseMap')}
              </LinkButton>
            }
          >
            {t('nextStep')}
          </Banner>
        )}
        <Columns>
          <Card>
            <LanguageTabs fieldNames={['name']}>
              <LocalizedField name="name" label={t('fields.name')} requirePolish="always" />
            </LanguageTabs>
            <SelectField
              name="timeZone"
              label={t('fields.timeZone')}
              hint={t('fields.timeZoneHint')}
              options={timeZones.map(value => ({ value, label: value }))}
            />
            <PhotoField
              name="coverPhotoUrl"
              label={t('fields.coverPhoto')}
              hint={t('fields.coverPhotoHint')}
            />
          </Card>
          <TownAreaCard savedBounds={savedTown.bounds} />
        </Columns>
      </Page>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty || isUploading} />
    </FormProvider>
  );
}
