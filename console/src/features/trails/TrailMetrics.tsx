import { Clock, Ruler, TrendingUp } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import styles from './TrailMetrics.module.css';
import { useTrailFormat } from './useTrailFormat';

interface TrailMetricsProps {
  /** Undefined shows dashes. */
  metrics?: { lengthKm: number; durationMin: number; elevationGainM: number };
}

export function TrailMetrics({ metrics }: TrailMetricsProps) {
  const { t } = useTranslation('trails');
  const { formatLength, formatWalkingTime, formatElevation } = useTrailFormat();
  const items = [
    {
      icon: Ruler,
      label: t('metrics.length'),
      value: metrics && formatLength(metrics.lengthKm * 1000),
    },
    {
      icon: Clock,
      label: t('metrics.duration'),
      value: metrics && formatWalkingTime(metrics.durationMin),
    },
    {
      icon: TrendingUp,
      label: t('metrics.elevationGain'),
      value: metrics && formatElevation(metrics.elevationGainM),
    },
  ];

  return (
    <dl className={styles.metrics} aria-live="polite">
      {items.map(({ icon: Icon, label, value }) => (
        <div key={label}>
          <dt>
            <Icon size={15} />
            {label}
          </dt>
          <dd>{value ?? '–'}</dd>
        </div>
      ))}
    </dl>
  );
}
