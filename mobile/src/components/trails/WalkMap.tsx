import { isInsideBounds } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';
import { LocateFixed } from 'lucide-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useInstallation } from '../../context/ContentContext';
import { useLocationState } from '../../context/LocationContext';
import { useTheme } from '../../context/SettingsContext';
import type { Walk } from '../../lib/walkStore';
import { useAppNavigation } from '../../navigation/routes';
import type { MapViewHandle } from '../../services/mapView';
import { RADIUS, SPACING } from '../../styles/theme';
import { computeOffsetsM, slicePolyline } from '../../utils/polyline';
import { NoGuideView } from '../common/ContentView';
import { IconButton } from '../common/IconButton';
import { TownMap } from '../map/TownMap';
import {
  createCourseOverlay,
  createFittingCamera,
  createLinesOverlay,
  createReturnLineOverlay,
  INACTIVE_LINE_COLOR,
} from './trailOverlays';
import { useCourseMarkers } from './useCourseMarkers';

const FOLLOW_ZOOM = 15.5;
const FOLLOW_DURATION_MS = 600;
/** The line ahead is sent to the map again after this much progress, not at every fix. */
const REDRAW_STEP_M = 5;
/** Clears the status bar and the warning. */
const CAMERA_PADDING = { top: 130, bottom: 64 };

/** The line ahead lies on top of the whole course in grey, so a way back keeps its colour. */
function useProgressOverlays({ course, progress }: Walk) {
  const offsetM = Math.round((progress.offsetM ?? 0) / REDRAW_STEP_M) * REDRAW_STEP_M;
  const offsetsM = useMemo(() => computeOffsetsM(course.coordinates), [course]);
  return [
    useMemo(
      () => createLinesOverlay('walked', [{ ...course, colour: INACTIVE_LINE_COLOR }], 5),
      [course],
    ),
    useMemo(
      () =>
        createCourseOverlay({
          ...course,
          coordinates: slicePolyline(course.coordinates, offsetsM, offsetM),
        }),
      [course, offsetM, offsetsM],
    ),
  ];
}

/** Follows the walker until they move the map. */
export function WalkMap({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const installation = useInstallation();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [initialCamera] = useState(() =>
    createFittingCamera(walk.course.coordinates, CAMERA_PADDING),
  );
  const fix = useLocationState(state => state.fix);
  const fixOnMap = fix && installation && isInsideBounds(fix, installation.map.bounds) ? fix : null;

  const progressOverlays = useProgressOverlays(walk);
  const markers = useCourseMarkers(walk.course, placeId =>
    navigation.navigate('PlaceDetail', { placeId }),
  );
  const { isOffTrail, nearestPoint } = walk.progress;
  const returnLine: LatLon[] =
    isOffTrail && fix && nearestPoint
      ? [
          [fix.lat, fix.lon],
          [nearestPoint.lat, nearestPoint.lon],
        ]
      : [];

  useEffect(() => {
    if (isFollowing && fixOnMap) {
      mapRef.current?.moveCamera(
        { center: [fixOnMap.lon, fixOnMap.lat], zoom: FOLLOW_ZOOM },
        isMotionReduced ? 0 : FOLLOW_DURATION_MS,
      );
    }
  }, [fixOnMap, isFollowing, isMotionReduced]);

  if (!installation) {
    return <NoGuideView />;
  }
  return (
    <View style={styles.container}>
      <TownMap
        ref={mapRef}
        label={t('trails.mapLabel')}
        initialCamera={initialCamera}
        overlays={[...progressOverlays, createReturnLineOverlay(returnLine, colors), ...markers]}
        bottomInset={RADIUS.sheet}
        onUserMove={() => setIsFollowing(false)}
      />
      {!isFollowing && fixOnMap && (
        <IconButton
          icon={LocateFixed}
          label={t('walk.follow')}
          variant="floating"
          color="primary"
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  followButton: { position: 'absolute', right: SPACING.lg, bottom: RADIUS.sheet + SPACING.md },
});
