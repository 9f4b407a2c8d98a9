import { Upload } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/common/Button';
import { ContentListPage } from '../content/ContentListPage';
import { TrailOutline } from './TrailOutline';
import { trailType, type Trail } from './trailType';
import { useTrailFormat } from './useTrailFormat';

export function TrailListPage() {
  const { t } = useTranslation('trails');
  const { formatLength, formatWalkingTime } = useTrailFormat();

  function getSubtitle(trail: Trail): string {
    if (trail.segmentIds.length === 0) {
      return t('noCourse');
    }
    return [
      formatLength(trail.lengthKm * 1000),
      formatWalkingTime(trail.durationMin),
      t(`difficulty.${trail.difficulty}`),
    ].join(' · ');
  }

  return (
    <ContentListPage
      type={trailType}
      getSubtitle={getSubtitle}
      renderThumbnail={trail => <TrailOutline trail={trail} />}
      actions={
        <LinkButton to="/trails/import" icon={Upload}>
          {t('gpx.title')}
        </LinkButton>
      }
    />
  );
}
