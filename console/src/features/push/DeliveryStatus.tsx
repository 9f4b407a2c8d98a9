import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { isJobActive, useJob } from '../../hooks/useJob';
import { postJson } from '../../lib/apiClient';
import { getErrorMessage, translateErrorCode } from '../../lib/apiErrors';
import type { PushNotice } from './notice';
import styles from './NoticeHistory.module.css';

const BADGE_TONES = {
  queued: 'neutral',
  running: 'neutral',
  succeeded: 'primary',
  failed: 'danger',
} as const;

export function DeliveryStatus({ notice }: { notice: PushNotice }) {
  const { t } = useTranslation(['push', 'common']);
  const { deliveryJob } = notice;
  const job = useJob(isJobActive(deliveryJob) ? deliveryJob?.id : null).data ?? deliveryJob;
  const retryMutation = useMutation({
    mutationFn: () => postJson(`/push/${notice.id}/delivery`),
    onError: error => toast.error(getErrorMessage(error)),
  });
  // The server deletes old jobs, so `job` is null for an old notice.
  const status = job?.status ?? 'succeeded';
  const deviceCount = job?.result?.deviceCount;

  return (
    <div role="status" className={styles.status}>
      <Badge tone={BADGE_TONES[status]}>{t(`delivery.${status}`)}</Badge>
      {typeof deviceCount === 'number' && (
        <span className="caption">{t('delivery.deviceCount', { count: deviceCount })}</span>
      )}
      {job?.errorCode && (
        <span className={`caption ${styles.failure}`}>
          {job.errorCode === 'queue_unavailable'
            ? t('common:job.queueUnavailable')
            : translateErrorCode(job.errorCode)}
        </span>
      )}
      {status === 'failed' && (
        <Button
          size="small"
          isLoading={retryMutation.isPending}
          onClick={() => retryMutation.mutate()}
        >
          {t('common:actions.retry')}
        </Button>
      )}
    </div>
  );
}
