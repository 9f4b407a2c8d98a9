import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';

import { useWalkState } from '../../context/WalkContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { summarizeWalk } from '../../utils/walkSummary';
import { Banner } from '../common/Banner';

/** Leads back to the walk in progress. */
export function WalkBanner() {
  const { t } = useTranslation();
  const { localize, formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const walk = useWalkState(currentWalk => currentWalk);
  if (!walk) {
    return null;
  }
  const { course, lengthM, progress } = walk;
  const name = localize(course.name);
  const { isFinished } = progress;
  const { remainingM } = summarizeWalk(progress, lengthM, course.durationMin);
  return (
    <Banner
      icon={isFinished ? Flag : Footprints}
      tone="warning"
      title={t(isFinished ? 'walk.event.finished' : 'walk.continue')}
      message={
        isFinished ? name : t('walk.summary', { name, distance: formatDistance(remainingM) })
      }
      onPress={() => navigation.navigate('Walk')}
    />
  );
}
