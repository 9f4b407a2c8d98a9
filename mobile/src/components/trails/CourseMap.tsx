import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../navigation/routes';
import { RADIUS, SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TownMap } from '../map/TownMap';
import { createCourseOverlay, createFittingCamera } from './trailOverlays';
import { useCourseMarkers } from './useCourseMarkers';

const HEIGHT_FRACTION = 0.42;

/** A still map that scrolls with its screen, and a button that opens an interactive one. */
export function CourseMap({ course, title }: { course: Course; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const line = useMemo(() => createCourseOverlay(course), [course]);
  const camera = useMemo(
    () => createFittingCamera(course.coordinates, { top: insets.top, bottom: RADIUS.sheet }),
    [course, insets.top],
  );
  const markers = useCourseMarkers(course, placeId => {
    setIsExpanded(false);
    navigation.navigate('PlaceDetail', { placeId });
  });
  const mapProps = {
    overlays: [line, ...markers],
    initialCamera: camera,
    label: t('trails.mapLabel'),
  };

  return (
    <View style={{ height: height * HEIGHT_FRACTION }}>
      <TownMap
        {...mapProps}
        isInteractive={false}
        bottomInset={RADIUS.sheet}
        style={styles.stillMap}
      />
      <IconButton
        icon={Maximize2}
        label={t('trails.expandMap')}
        variant="floating"
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
      <Sheet isOpen={isExpanded} title={title} isFullHeight onClose={() => setIsExpanded(false)}>
        <TownMap {...mapProps} style={styles.expandedMap} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  stillMap: { pointerEvents: 'none' },
  expandedMap: { borderRadius: RADIUS.card },
  expandButton: { position: 'absolute', right: SPACING.lg, bottom: RADIUS.sheet + SPACING.md },
});
