import type { TrailGeometry } from '@okolo/common/trailGeometry';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { AppText } from '../common/AppText';
import { DetailPage } from '../common/DetailPage';
import { CourseMap } from './CourseMap';
import { ElevationProfile } from './ElevationProfile';
import { LocationDeniedNote, StartWalkButton } from './StartWalkButton';
import { WaypointList } from './WaypointList';

/** A longer name would push the metrics off the first screen. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface CourseDetailProps extends PropsWithChildren {
  course: Course & TrailGeometry;
  /** Follows the title, on its line. */
  titleAccessory: ReactNode;
  waypointsTitle: string;
}

/** The body of a trail's or a trip's screen. Children follow the title. */
export function CourseDetail({
  course,
  titleAccessory,
  waypointsTitle,
  children,
}: CourseDetailProps) {
  const styles = useStyles();
  const { localize } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const { coordinates, elevationsM } = course;
  const title = localize(course.name);
  return (
    <>
      <DetailPage title={title} cover={<CourseMap course={course} title={title} />}>
        <View style={styles.titleRow}>
          <AppText
            variant={isNarrow || title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            style={styles.title}
          >
            {title}
          </AppText>
          <View>{titleAccessory}</View>
        </View>
        {children}
        {elevationsM && <ElevationProfile coordinates={coordinates} elevationsM={elevationsM} />}
        <WaypointList course={course} title={waypointsTitle} />
      </DetailPage>
      <View style={styles.footer}>
        <LocationDeniedNote />
        <StartWalkButton course={course} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
