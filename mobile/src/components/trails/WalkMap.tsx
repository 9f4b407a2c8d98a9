import { isInsideBounds } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInstallation } from '../../context/ContentContext';
import { useLocationState } from '../../context/LocationContext';
import { useTheme } from '../../context/SettingsContext';
import type { Walk } from '../../lib/walkStore';
import { useAppNavigation } from '../../navigation/routes';
import type { CameraTarget, MapViewHandle } from '../../services/mapView';
import { SPACING } from '../../styles/theme';
import { computeOffsetsM, slicePolyline } from '../../utils/polyline';
import { NoGuideView } from '../common/ContentView';
import { IconButton } from '../common/IconButton';
import { useCameraDurationMs } from '../map/camera';
import { TownMap } from '../map/TownMap';
import {
  createCourseOverlay,
  createFittingCamera,
  createLinesOverlay,
  createReturnLineOverlay,
  INACTIVE_LINE_COLOR,
} from './trailOverlays';
import { useCourseMarkers } from './useCourseMarkers';

const FOLLOW_ZOOM = 15;
/** The line ahead is sent to the map again after this much progress, not at every fix. */
const REDRAW_STEP_M = 5;
/** The status bar and the Back button. */
const TOP_INSET = 64;

/** The line ahead lies on top of the whole course in grey, so a way back keeps its colour. */
function useProgressOverlays({ course, progress }: Walk) {
  // A finished course is shown in colour again.
  const walkedM = progress.isFinished ? 0 : (progress.offsetM ?? 0);
  const offsetM = Math.round(walkedM / REDRAW_STEP_M) * REDRAW_STEP_M;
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

interface WalkMapProps {
  walk: Walk;
  /** The height of the panel that covers the map. */
  bottomInset: number;
}

/** Follows the walker until they move the map. Without a position, it shows the whole course. */
export function WalkMap({ walk, bottomInset }: WalkMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const installation = useInstallation();
  const cameraDurationMs = useCameraDurationMs();
  const mapRef = useRef<MapViewHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const fix = useLocationState(state => state.fix);
  const fixOnMap = fix && installation && isInsideBounds(fix, installation.map.bounds) ? fix : null;
  const followedFix = walk.progress.isFinished ? null : fixOnMap;
  const overviewCamera = useMemo(
    () => createFittingCamera(walk.course.coordinates, { top: TOP_INSET, bottom: bottomInset }),
    [bottomInset, walk.course],
  );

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
    if (isFollowing) {
      const padding = { top: TOP_INSET, right: 0, bottom: bottomInset, left: 0 };
      const camera: CameraTarget = followedFix
        ? { center: [followedFix.lon, followedFix.lat], zoom: FOLLOW_ZOOM, padding }
        : overviewCamera;
      mapRef.current?.moveCamera(camera, cameraDurationMs);
    }
  }, [bottomInset, followedFix, isFollowing, cameraDurationMs, overviewCamera]);

  if (!installation) {
    return <NoGuideView />;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <TownMap
        ref={mapRef}
        label={t('trails.mapLabel')}
        initialCamera={overviewCamera}
        overlays={[...progressOverlays, createReturnLineOverlay(returnLine, colors), ...markers]}
        bottomInset={bottomInset}
        onUserMove={() => setIsFollowing(false)}
      />
      {!isFollowing && followedFix && (
        <IconButton
          icon={LocateFixed}
          label={t('walk.follow')}
          variant="floating"
          color="primary"
          onPress={() => setIsFollowing(true)}
          style={[styles.followButton, { bottom: bottomInset + SPACING.md }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  followButton: { position: 'absolute', right: SPACING.lg },
});
