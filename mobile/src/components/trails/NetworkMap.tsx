import type { LatLon } from '@okolo/common/trailGeometry';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import type { TrailNetwork, TrailNode } from '../../offline/trailNetwork';
import type { MapViewHandle } from '../../services/mapView';
import { RADIUS } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { TownMap } from '../map/TownMap';
import {
  createCourseOverlay,
  createEndpointsOverlay,
  createFittingCamera,
  createLinesOverlay,
  INACTIVE_LINE_COLOR,
} from './trailOverlays';
import { useJunctionsOverlay } from './useCourseMarkers';

const CAMERA_DURATION_MS = 500;
const CAMERA_PADDING = { bottom: 64 };

interface NetworkMapProps {
  network: TrailNetwork;
  from: TrailNode | null;
  to: TrailNode | null;
  course: Course | null;
  onSelectNode(nodeId: string): void;
}

function toLatLon(node: TrailNode): LatLon {
  return [node.lat, node.lon];
}

/** Every segment and junction, with the planned route on top. */
export function NetworkMap({ network, from, to, course, onSelectNode }: NetworkMapProps) {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const isMotionReduced = useReducedMotion();
  const [initialCamera] = useState(() =>
    createFittingCamera(
      network.segments.flatMap(segment => segment.geometry),
      CAMERA_PADDING,
    ),
  );
  const segmentsOverlay = useMemo(() => {
    const lines = network.segments.map(({ id, geometry }) => ({
      id,
      colour: INACTIVE_LINE_COLOR,
      coordinates: geometry,
    }));
    return createLinesOverlay('segments', lines, 2.5);
  }, [network]);
  const courseOverlay = useMemo(() => createCourseOverlay(course), [course]);
  const junctionsOverlay = useJunctionsOverlay(network.nodes);
  const endpointsOverlay = useMemo(
    () => createEndpointsOverlay(from && toLatLon(from), to && toLatLon(to)),
    [from, to],
  );

  useEffect(() => {
    const camera = course ? createFittingCamera(course.coordinates, CAMERA_PADDING) : initialCamera;
    mapRef.current?.moveCamera(camera, isMotionReduced ? 0 : CAMERA_DURATION_MS);
  }, [course, initialCamera, isMotionReduced]);

  return (
    <TownMap
      ref={mapRef}
      label={t('trips.mapLabel')}
      initialCamera={initialCamera}
      bottomInset={RADIUS.sheet}
      overlays={[
        segmentsOverlay,
        courseOverlay,
        { ...junctionsOverlay, onPress: feature => onSelectNode(String(feature.properties?.id)) },
        endpointsOverlay,
      ]}
    />
  );
}
