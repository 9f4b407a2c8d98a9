import type { LatLon } from '@okolo/common/trailGeometry';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/SettingsContext';
import type { TrailNetwork, TrailNode } from '../../offline/trailNetwork';
import type { MapViewHandle } from '../../services/mapView';
import type { Course } from '../../utils/course';
import { useCameraDurationMs } from '../map/camera';
import { TownMap } from '../map/TownMap';
import {
  createCourseOverlay,
  createEndpointsOverlay,
  createFittingCamera,
  createLinesOverlay,
  INACTIVE_LINE_COLOR,
} from './trailOverlays';
import { useJunctionsOverlay } from './useCourseMarkers';

interface NetworkMapProps {
  network: TrailNetwork;
  from: TrailNode | null;
  to: TrailNode | null;
  course: Course | null;
  /** The height of the panel that covers the map. */
  bottomInset: number;
  onSelectNode(nodeId: string): void;
}

function toLatLon(node: TrailNode): LatLon {
  return [node.lat, node.lon];
}

/** Every segment and junction, with the planned route on top. */
export function NetworkMap({
  network,
  from,
  to,
  course,
  bottomInset,
  onSelectNode,
}: NetworkMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const cameraDurationMs = useCameraDurationMs();
  const camera = useMemo(() => {
    const coordinates =
      course?.coordinates ?? network.segments.flatMap(segment => segment.geometry);
    return createFittingCamera(coordinates, { bottom: bottomInset });
  }, [bottomInset, course, network]);
  const segmentsOverlay = useMemo(() => {
    const lines = network.segments.map(({ id, geometry }) => ({
      id,
      colour: INACTIVE_LINE_COLOR,
      coordinates: geometry,
    }));
    return createLinesOverlay('segments', lines, 2.5, colors.background);
  }, [colors, network]);
  const courseOverlay = useMemo(() => createCourseOverlay(course), [course]);
  const junctionsOverlay = useJunctionsOverlay(network.nodes);
  const endpointsOverlay = useMemo(
    () => createEndpointsOverlay(from && toLatLon(from), to && toLatLon(to)),
    [from, to],
  );

  useEffect(() => {
    mapRef.current?.moveCamera(camera, cameraDurationMs);
  }, [camera, cameraDurationMs]);

  return (
    <TownMap
      ref={mapRef}
      label={t('trips.mapLabel')}
      initialCamera={camera}
      style={StyleSheet.absoluteFill}
      bottomInset={bottomInset}
      overlays={[
        segmentsOverlay,
        courseOverlay,
        { ...junctionsOverlay, onPress: feature => onSelectNode(String(feature.properties?.id)) },
        endpointsOverlay,
      ]}
    />
  );
}
