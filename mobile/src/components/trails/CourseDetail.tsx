import type { TrailGeometry } from '@okolo/common/trailGeometry';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { CourseMap } from './CourseMap';
import { ElevationProfile } from './ElevationProfile';
import { LocationDeniedNote, StartWalkButton } from './StartWalkButton';
import { WaypointList } from './WaypointList';

interface CourseDetailProps extends PropsWithChildren {
  course: Course & TrailGeometry;
  waypointsTitle: string;
}

/** The body of a trail's or a trip's screen. Children follow the map. */
export function CourseDetail({ course, waypointsTitle, children }: CourseDetailProps) {
  const styles = useStyles();
  const { localize } = useFormatters();
  const { coordinates, elevationsM } = course;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <CourseMap course={course} title={localize(course.name)} />
        {children}
        {elevationsM && <ElevationProfile coordinates={coordinates} elevationsM={elevationsM} />}
        <WaypointList course={course} title={waypointsTitle} />
      </ScrollView>
      <View style={styles.footer}>
        <LocationDeniedNote />
        <StartWalkButton course={course} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
