import type { ApiSchemas } from '@okolo/common/api';
import { useMutation } from '@tanstack/react-query';
import { Package } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button, LinkButton } from '../../components/common/Button';
import { Columns, Stack } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { JobStatus } from '../../components/common/Progress';
import { QueryView } from '../../components/common/StateViews';
import { useDashboard } from '../../hooks/useDashboard';
import { isJobActive, useLatestJob, type Job } from '../../hooks/useJob';
import { postJson } from '../../lib/apiClient';
import { CONTENT_KINDS } from '../content/contentKinds';
import { ChangesCard } from './ChangesCard';
import { HistoryCard } from './HistoryCard';
import { LiveVersionCard } from './LiveVersionCard';

export function PublishPage() {
  const { t } = useTranslation('publishing');
  const dashboardQuery = useDashboard();
  const job = useLatestJob('publish').data;
  const publishMutation = useMutation({ mutationFn: () => postJson<Job>('/publish') });

  const setup = dashboardQuery.data?.setup;
  const isSetupIncomplete = setup !== undefined && !(setup.hasTown && setup.hasBaseMap);
  const hasJustPublished = job?.status === 'succeeded' && job.id === publishMutation.data?.id;

  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={
        <Button
          variant="primary"
          icon={Package}
          disabled={isSetupIncomplete}
          isLoading={publishMutation.isPending || isJobActive(job)}
          onClick={() => publishMutation.mutate()}
        >
          {t('publish')}
        </Button>
      }
    >
      {isSetupIncomplete && (
        <Banner
          tone="warning"
          actions={
            <LinkButton to="/" size="small">
              {t('showSetup')}
            </LinkButton>
          }
        >
          {t(setup.hasTown ? 'errorCodes.no_base_map' : 'errorCodes.no_town')}
        </Banner>
      )}
      <ErrorBanner error={publishMutation.error} />
      <JobStatus job={job} runningLabel={t('building')} failureTitle={t('failed')} />
      {hasJustPublished && (
        <Banner tone="success" title={t('succeededTitle', { version: job.result?.version })}>
          {t('succeeded')}
        </Banner>
      )}
      <QueryView query={dashboardQuery}>
        {({ counts, latestVersion }) => (
          <Columns>
            <Stack>
              <DraftsBanner counts={counts} />
              <ChangesCard />
            </Stack>
            <Stack>
              <LiveVersionCard version={latestVersion} />
              {latestVersion && <HistoryCard />}
            </Stack>
          </Columns>
        )}
      </QueryView>
    </Page>
  );
}

function DraftsBanner({ counts }: { counts: ApiSchemas['ContentCounts'] }) {
  const { t } = useTranslation(['publishing', 'common']);
  const kinds = Object.values(CONTENT_KINDS).filter(({ kind }) => counts[kind].draft > 0);
  if (kinds.length === 0) {
    return null;
  }
  const links = kinds.map(({ kind, path, namespace }) => (
    <LinkButton key={kind} to={`${path}?status=draft`} size="small">
      {t(`common:navigation.${namespace}`)}: {counts[kind].draft}
    </LinkButton>
  ));
  return <Banner actions={links}>{t('draftsExcluded')}</Banner>;
}
