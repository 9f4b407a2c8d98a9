import type { ApiSchemas } from '@okolo/common/api';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';

import { Banner, ErrorBanner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Facts } from '../../../components/common/Facts';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { postForm } from '../../../lib/apiClient';
import { applyFieldErrors } from '../../../lib/apiErrors';
import { trailType, type Trail } from '../trailType';
import { useTrailFormat } from '../useTrailFormat';

interface GpxImportFormProps {
  file: File;
  gpxPreview: ApiSchemas['GpxPreview'];
  /** True while the preview of another track is loading. */
  isOutdated: boolean;
}

export function GpxImportForm({ file, gpxPreview, isOutdated }: GpxImportFormProps) {
  const { t } = useTranslation('trails');
  const { formatLength } = useTrailFormat();
  const navigate = useNavigate();
  const { tracks, trackIndex, preview } = gpxPreview;
  const form = useForm({
    values: { name: tracks[trackIndex].name || file.name.replace(/\.gpx$/i, '') },
    resetOptions: { keepDirtyValues: true },
  });

  const importMutation = useMutation({
    mutationFn: ({ name }: { name: string }) =>
      postForm<Trail>('/gpx/import', { file, name, trackIndex: String(trackIndex) }),
    onSuccess: trail => {
      toast.success(t('gpx.imported'));
      void navigate(`${trailType.path}/${trail.id}`);
    },
    onError: error => applyFieldErrors(form, error),
  });

  const changes = [
    { label: t('gpx.newSegments'), value: String(preview.newGeometries.length) },
    { label: t('gpx.newJunctions'), value: String(preview.newJunctions.length) },
    { label: t('gpx.sharedLength'), value: formatLength(preview.sharedLengthM) },
  ];

  return (
    <Form form={form} onSubmit={values => importMutation.mutate(values)}>
      <TextField name="name" label={t('gpx.name')} lang="pl" rules={{ required: 'required' }} />
      <Facts facts={changes} />
      {preview.isPartlyOutsideTown && <Banner tone="warning">{t('gpx.partlyOutside')}</Banner>}
      {!preview.measurement.hasElevations && preview.measurement.elevationGainM === 0 && (
        <Banner>{t('gpx.noElevations')}</Banner>
      )}
      <ErrorBanner error={importMutation.error} />
      <Button type="submit" variant="primary" isLoading={isOutdated || importMutation.isPending}>
        {t('gpx.import')}
      </Button>
    </Form>
  );
}
