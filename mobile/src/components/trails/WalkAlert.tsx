import type { LucideIcon } from 'lucide-react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocationState } from '../../context/LocationContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { getCompassDirection } from '../../utils/compass';
import { isFixAccurate } from '../../utils/gpsAccuracy';
import type { TrailProgress } from '../../utils/trailTracker';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { useAnnouncement } from '../common/useAnnouncement';

/** The distance to the trail is rounded to the accuracy of GPS. */
const DISTANCE_STEP_M = 10;

/** Says why the walk is not advancing: no permission, no usable fix, or off the trail. */
export function WalkAlert({ progress: { isOffTrail, nearestPoint } }: { progress: TrailProgress }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { permission, isUnavailable, requestAccess } = useLocationAccess();
  const fix = useLocationState(state => state.fix);

  if (permission !== 'granted') {
    return (
      <AlertCard
        icon={MapPinOff}
        title={t('walk.paused.title')}
        message={t('walk.paused.message')}
        onPress={requestAccess}
      />
    );
  }
  if (isUnavailable || !fix) {
    return (
      <AlertCard
        icon={SatelliteDish}
        title={t('walk.noFix.title')}
        message={t('walk.noFix.message')}
      />
    );
  }
  if (isOffTrail && nearestPoint) {
    const message = t('walk.offTrail', {
      distance: formatDistance(
        Math.round(nearestPoint.distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
      ),
      direction: t(`walk.direction.${getCompassDirection(fix, nearestPoint)}`),
    });
    return (
      <AlertCard
        icon={TriangleAlert}
        title={t('walk.event.leftTrail')}
        message={message}
        isWarning
      />
    );
  }
  return isFixAccurate(fix) ? null : (
    <AlertCard
      icon={SatelliteDish}
      title={t('walk.weakFix.title')}
      message={t('walk.weakFix.message')}
    />
  );
}

interface AlertCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isWarning?: boolean;
  onPress?(): void;
}

function AlertCard({ icon, title, message, isWarning, onPress }: AlertCardProps) {
  const styles = useStyles();
  const color = isWarning ? 'onWarning' : 'text';

  useAnnouncement(title);

  return (
    <Card
      variant="floating"
      onPress={onPress}
      style={[styles.card, isWarning && styles.warningCard]}
    >
      <Icon icon={icon} color={color} size={24} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  warningCard: { backgroundColor: colors.warning, borderColor: colors.warning },
  text: { flex: 1 },
}));
