import type { ApiSchemas } from '@okolo/common/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card, Columns } from '../../../components/common/Layout';
import { QueryView, Skeleton } from '../../../components/common/StateViews';
import { postForm } from '../../../lib/apiClient';
import { getApiError, getErrorMessage } from '../../../lib/apiErrors';
import { TrailMetrics } from '../TrailMetrics';
import { useTrailNetwork } from '../useTrailNetwork';
import { GpxImportForm } from './GpxImportForm';
import { GpxPreviewMap } from './GpxPreviewMap';
import { TrackChoice } from './TrackChoice';

export interface GpxUpload {
  /** Identifies the file in query keys, where a File would serialize to `{}`. */
  id: number;
  file: File;
}

export function GpxReview({ upload }: { upload: GpxUpload }) {
  const { t } = useTranslation(['trails', 'common']);
  const networkQuery = useTrailNetwork();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const previewQuery = useQuery({
    queryKey: ['gpxPreview', upload.id, chosenIndex],
    queryFn: () =>
      postForm<ApiSchemas['GpxPreview']>('/gpx/preview', {
        file: upload.file,
        ...(chosenIndex !== null && { trackIndex: String(chosenIndex) }),
      }),
    placeholderData: keepPreviousData,
    // A background refresh would upload the file again.
    staleTime: 'static',
    gcTime: 0,
  });

  if (previewQuery.isError) {
    const canRetry = !getApiError(previewQuery.error) || chosenIndex !== null;
    const retryPreview = () =>
      chosenIndex === null ? void previewQuery.refetch() : setChosenIndex(null);
    return (
      <Banner
        tone="danger"
        title={t('gpx.failed', { fileName: upload.file.name })}
        actions={
          canRetry && (
            <Button size="small" onClick={retryPreview}>
              {t('common:actions.retry')}
            </Button>
          )
        }
      >
        {getErrorMessage(previewQuery.error)}
      </Banner>
    );
  }
  if (!previewQuery.data) {
    return <Skeleton />;
  }

  const { tracks, trackIndex, preview } = previewQuery.data;
  return (
    <Columns>
      <Card>
        <QueryView query={networkQuery}>
          {network => <GpxPreviewMap network={network} preview={preview} />}
        </QueryView>
        <TrailMetrics metrics={preview.measurement} />
      </Card>
      <Card title={t('gpx.newTrail')}>
        {tracks.length > 1 && (
          <TrackChoice
            tracks={tracks}
            value={chosenIndex ?? trackIndex}
            onChange={setChosenIndex}
          />
        )}
        <GpxImportForm
          file={upload.file}
          gpxPreview={previewQuery.data}
          isOutdated={previewQuery.isPlaceholderData}
        />
      </Card>
    </Columns>
  );
}
