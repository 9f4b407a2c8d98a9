import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../utils/format';
import type { TripRoute } from '../../utils/tripPlanning';
import { Metrics } from './Metrics';

export function TripMetrics({ route }: { route: TripRoute }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <Metrics
      metrics={[
        { value: formatDistance(route.totalKm * 1000), label: t('trails.length') },
        { value: formatDuration(route.totalMin), label: t('trails.duration') },
      ]}
    />
  );
}
