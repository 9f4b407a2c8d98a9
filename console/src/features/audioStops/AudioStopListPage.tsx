import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../utils/format';
import { ContentListPage } from '../content/ContentListPage';
import { audioStopType, type AudioStop } from './audioStopType';

export function AudioStopListPage() {
  const { t } = useTranslation('audioStops');

  function getSubtitle({ durationSec, triggerRadiusM }: AudioStop): string {
    const duration = durationSec > 0 ? formatDuration(durationSec) : t('noRecording');
    return `${duration} · ${t('radius', { radiusM: triggerRadiusM })}`;
  }

  return <ContentListPage type={audioStopType} getSubtitle={getSubtitle} />;
}
