import { Clock, Ruler, TrendingUp } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import styles from './TrailFigures.module.css';
import { useTrailFormat } from './useTrailFormat';

interface TrailFiguresProps {
  /** Undefined shows dashes. */
  figures?: { lengthKm: number; durationMin: number; elevationGainM: number };
}

export function TrailFigures({ figures }: TrailFiguresProps) {
  const { t } = useTranslation('trails');
  const { formatLength, formatWalkingTime, formatHeight } = useTrailFormat();
  const items = [
    {
      icon: Ruler,
      label: t('figures.length'),
      value: figures && formatLength(figures.lengthKm * 1000),
    },
    {
      icon: Clock,
      label: t('figures.duration'),
      value: figures && formatWalkingTime(figures.durationMin),
    },
    {
      icon: TrendingUp,
      label: t('figures.elevationGain'),
      value: figures && formatHeight(figures.elevationGainM),
    },
  ];

  return (
    <dl className={styles.figures} aria-live="polite">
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
