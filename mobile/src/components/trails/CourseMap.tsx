import { Maximize2 } from 'lucide-react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { RADIUS, SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TownMap } from '../map/TownMap';
import { createCourseOverlay, createFittingCamera } from './trailOverlays';
import { useCourseMarkers } from './useCourseMarkers';

/** A still map that scrolls with its screen, and a button that opens an interactive one. */
export function CourseMap({ course, title }: { course: Course; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const line = useMemo(() => createCourseOverlay(course), [course]);
  const camera = useMemo(() => createFittingCamera(course.coordinates), [course]);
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
    <View style={styles.preview}>
      <TownMap {...mapProps} isInteractive={false} style={styles.stillMap} />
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
  preview: { height: 260 },
  stillMap: { borderRadius: RADIUS.sheet, pointerEvents: 'none' },
  expandedMap: { borderRadius: RADIUS.card },
  expandButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
