import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useWaypoints, type Waypoint } from '../../hooks/useWaypoints';
import { useAppNavigation } from '../../navigation/routes';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PlacePicture } from '../places/PlacePicture';

/** A waypoint within this distance of the start is described as being at the start. */
const START_RANGE_M = 50;

/** The stops or junctions of `course` in walking order. */
export function WaypointList({ course, title }: { course: Course; title: string }) {
  const styles = useStyles();
  const waypoints = useWaypoints(course);
  if (waypoints.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText variant="subheading">{title}</AppText>
      <View role="list">
        {waypoints.map((waypoint, index) => (
          <View key={waypoint.id} role="listitem" style={styles.item}>
            <View aria-hidden style={styles.rail}>
              <View style={[styles.connector, index > 0 && { backgroundColor: course.colour }]} />
              <View style={[styles.dot, { borderColor: course.colour }]} />
              <View
                style={[
                  styles.connector,
                  index < waypoints.length - 1 && { backgroundColor: course.colour },
                ]}
              />
            </View>
            <WaypointRow waypoint={waypoint} />
          </View>
        ))}
      </View>
    </View>
  );
}

function WaypointRow({ waypoint: { name, offsetM, place } }: { waypoint: Waypoint }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localize, formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const text = (
    <View style={styles.text}>
      <AppText variant="bodyStrong">{localize(name)}</AppText>
      <AppText variant="caption" color="mutedText">
        {offsetM < START_RANGE_M
          ? t('trails.atStart')
          : t('trails.afterDistance', { distance: formatDistance(offsetM) })}
      </AppText>
    </View>
  );

  if (!place) {
    return <View style={styles.row}>{text}</View>;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      style={styles.row}
    >
      <PlacePicture place={place} style={styles.picture} />
      {text}
      <Icon icon={ChevronRight} color="mutedText" size={18} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: SPACING.xs },
  item: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 3 },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onInverseSurface,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  picture: { width: 52, height: 52, borderRadius: RADIUS.picture },
  text: { flex: 1 },
}));
