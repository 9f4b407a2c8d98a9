import { useTranslation } from 'react-i18next';

import type { Job } from '../../hooks/useJob';
import { translateErrorCode } from '../../lib/apiErrors';
import { Banner } from './Banner';
import styles from './Progress.module.css';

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
      return <ProgressBar label={t('job.queued')} fraction={0} />;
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
