import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Checkbox } from '../../components/common/Filters';
import { Row } from '../../components/common/Layout';
import { JobStatus } from '../../components/common/Progress';
import { isJobActive, useLatestJob, type Job } from '../../hooks/useJob';
import { useStartImport } from './osmImportQueries';
import styles from './ProposalReview.module.css';
import type { Proposal } from './proposals';
import type { Selection } from './useSelection';

interface ImportBarProps {
  /** The proposals that pass the filter, on every page of the list. */
  matches: Proposal[];
  selection: Selection;
}

export function ImportBar({ matches, selection }: ImportBarProps) {
  const { t } = useTranslation('osmImport');
  const { selectedIds, recordsByOsmId, setSelected } = selection;
  const job = useLatestJob('osm_import').data;
  const startImport = useStartImport();
  const availableIds = matches.map(({ osmId }) => osmId).filter(id => !recordsByOsmId.has(id));

  return (
    <>
      <Row className={styles.importBar}>
        <Checkbox
          label={t('import.selectAll', { total: availableIds.length })}
          disabled={availableIds.length === 0}
          checked={availableIds.length > 0 && availableIds.every(id => selectedIds.has(id))}
          onChange={event => setSelected(availableIds, event.target.checked)}
        />
        <Button
          variant="primary"
          icon={Download}
          disabled={selectedIds.size === 0}
          isLoading={startImport.isPending || isJobActive(job)}
          onClick={() => startImport.mutate([...selectedIds])}
        >
          {selectedIds.size === 0
            ? t('import.actionWithoutSelection')
            : t('import.action', { count: selectedIds.size })}
        </Button>
      </Row>
      <ErrorBanner error={startImport.error} />
      <JobStatus job={job} runningLabel={t('import.running')} failureTitle={t('import.failed')} />
      {job?.status === 'succeeded' && job.id === startImport.data?.id && <ImportResult job={job} />}
    </>
  );
}

function ImportResult({ job }: { job: Job }) {
  const { t } = useTranslation('osmImport');
  const skippedCount = Number(job.result?.skippedCount);
  return (
    <Banner tone="success">
      {t('import.result', {
        places: t('import.placeCount', { count: Number(job.result?.placeCount) }),
        trails: t('import.trailCount', { count: Number(job.result?.trailCount) }),
      })}
      {skippedCount > 0 && ` ${t('import.skippedCount', { count: skippedCount })}`}
    </Banner>
  );
}
