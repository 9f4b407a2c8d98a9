import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../hooks/useJob';
import { translateErrorCode } from '../../lib/apiErrors';
import { Banner } from './Banner';
import styles from './Progress.module.css';

// An idle worker starts a job within a second.
const QUEUE_WARNING_DELAY_MS = 10_000;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  return (
    <div className={styles.progress}>
      <div className={styles.caption}>
        <span>{label}</span>
        <span className="muted">{Math.round(fraction * 100)}%</span>
      </div>
      <progress aria-label={label} value={fraction} />
    </div>
  );
}

/** Explains a job that waits for Redis or for a worker. */
function QueuedJobStatus({ errorCode }: Pick<Job, 'errorCode'>) {
  const { t } = useTranslation();
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), QUEUE_WARNING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const isQueueUnavailable = errorCode === 'queue_unavailable';
  if (!isQueueUnavailable && !isDelayed) {
    return <ProgressBar label={t('job.queued')} fraction={0} />;
  }
  return (
    <Banner tone="warning" title={t('job.queued')}>
      {t(isQueueUnavailable ? 'job.queueUnavailable' : 'job.delayed')}
    </Banner>
  );
}

interface JobStatusProps {
  job: Job | null | undefined;
  runningLabel?: string;
  failureTitle?: string;
}

/** Shows the progress of an active job or the cause of a failed one. The page shows success. */
export function JobStatus({ job, runningLabel, failureTitle }: JobStatusProps) {
  const { t } = useTranslation();
  switch (job?.status) {
    case 'queued':
      return <QueuedJobStatus key={job.id} errorCode={job.errorCode} />;
    case 'running':
      return <ProgressBar label={runningLabel ?? t('job.running')} fraction={job.progress} />;
    case 'failed':
      return (
        <Banner tone="danger" title={failureTitle ?? t('job.failed')}>
          {translateErrorCode(job.errorCode ?? 'unknown')}
        </Banner>
      );
    default:
      return null;
  }
}
