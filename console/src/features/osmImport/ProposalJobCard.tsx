import { ScanSearch } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Layout';
import { JobStatus } from '../../components/common/Progress';
import { MessageView } from '../../components/common/StateViews';
import { isJobActive, useLatestJob } from '../../hooks/useJob';
import { useStartProposals } from './osmImportQueries';

export function ProposalJobCard() {
  const { t } = useTranslation('osmImport');
  const job = useLatestJob('osm_proposals').data;
  const startProposals = useStartProposals();
  return (
    <Card>
      <MessageView
        icon={ScanSearch}
        title={t('search.title')}
        message={t('search.message')}
        action={
          <Button
            variant="primary"
            isLoading={startProposals.isPending || isJobActive(job)}
            onClick={() => startProposals.mutate()}
          >
            {t('search.action')}
          </Button>
        }
      />
      <ErrorBanner error={startProposals.error} />
      <JobStatus job={job} runningLabel={t('search.running')} />
    </Card>
  );
}
