import { useMutation } from '@tanstack/react-query';
import { ArrowRight, Map } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/common/Banner';
import { LinkButton } from '../../components/common/Button';
import { Facts } from '../../components/common/Facts';
import { Card, Columns, Stack } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { JobStatus, ProgressBar } from '../../components/common/Progress';
import { MessageView, QueryView } from '../../components/common/StateViews';
import { UploadZone } from '../../components/common/UploadZone';
import { MapView } from '../../components/map/MapView';
import { useFormat } from '../../hooks/useFormat';
import { isJobActive, useLatestJob, type Job } from '../../hooks/useJob';
import { useBaseMap } from '../../hooks/useTown';
import { postForm } from '../../lib/apiClient';

export function BaseMapPage() {
  const { t } = useTranslation('baseMap');
  const { formatBytes, formatDateTime } = useFormat();
  const baseMapQuery = useBaseMap();
  const baseMap = baseMapQuery.data;

  return (
    <Page title={t('title')} description={t('description')}>
      <Columns>
        <Card>
          <QueryView query={baseMapQuery}>
            {() =>
              baseMap ? (
                <MapView
                  label={t('preview')}
                  initialBounds={baseMap.bounds}
                  height="max(360px, 100dvh - 180px)"
                />
              ) : (
                <MessageView icon={Map} title={t('emptyTitle')} message={t('empty')} />
              )
            }
          </QueryView>
        </Card>
        <Stack>
          <ExtractUploadCard />
          {baseMap && (
            <Card title={t('current')}>
              <Facts
                facts={[
                  { label: t('builtAt'), value: formatDateTime(baseMap.builtAt) },
                  { label: t('size'), value: formatBytes(baseMap.tilePackBytes) },
                ]}
              />
            </Card>
          )}
        </Stack>
      </Columns>
    </Page>
  );
}

function ExtractUploadCard() {
  const { t } = useTranslation(['baseMap', 'common']);
  const job = useLatestJob('base_map').data;
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const uploadMutation = useMutation({
    mutationFn: (file: File) => postForm<Job>('/basemap', { file }, setUploadedFraction),
    onMutate: () => setUploadedFraction(0),
  });
  const hasJustBuilt = job?.status === 'succeeded' && job.id === uploadMutation.data?.id;

  return (
    <Card title={t('uploadTitle')}>
      <p className="muted">{t('instructions')}</p>
      <UploadZone
        label={t('drop')}
        hint={t('formats')}
        accept=".pbf,.osm,.xml,.gz"
        disabled={uploadMutation.isPending || isJobActive(job)}
        onFiles={([file]) => uploadMutation.mutate(file)}
      />
      {uploadMutation.isPending && (
        <ProgressBar
          label={t('common:upload.progress', { fileName: uploadMutation.variables.name })}
          fraction={uploadedFraction}
        />
      )}
      <ErrorBanner error={uploadMutation.error} />
      {!uploadMutation.isPending && !uploadMutation.isError && (
        <JobStatus job={job} runningLabel={t('building')} failureTitle={t('failed')} />
      )}
      {hasJustBuilt && (
        <>
          <Banner tone="success" title={t('builtTitle')}>
            {t('built')}
          </Banner>
          <LinkButton to="/osm-import" variant="primary" icon={ArrowRight}>
            {t('continue')}
          </LinkButton>
        </>
      )}
    </Card>
  );
}
