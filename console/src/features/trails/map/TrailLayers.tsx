import type { LatLon } from '@okolo/common/trailGeometry';
import { useMemo } from 'react';

import { GeoJsonLayer } from '../../../components/map/GeoJsonLayer';
import { useFormat } from '../../../hooks/useFormat';
import { toLatLon } from '../geometry';
import type { TrailNetwork } from '../trailNetwork';
import { createCollection, createLineFeature, createPointFeature } from './features';
import { useMapTheme } from './useMapTheme';

export interface ColoredLine {
  geometry: LatLon[];
  color: string;
}

export interface MapMarker {
  position: LatLon;
  color: string;
  name: string;
}

interface TrailLayersProps {
  network: TrailNetwork;
  /** Greys the network out, as the background of `courseLines`. */
  isNetworkMuted?: boolean;
  highlightedSegmentId?: string | null;
  courseLines?: ColoredLine[];
  markers?: MapMarker[];
}

/** Draws, from the bottom: the highlight, segments, course lines, junctions and markers. */
export function TrailLayers({
  network,
  isNetworkMuted = false,
  highlightedSegmentId,
  courseLines,
  markers,
}: TrailLayersProps) {
  const { localize } = useFormat();
  const { colors, layers } = useMapTheme();

  const highlightData = useMemo(() => {
    const segment = network.segmentsById.get(highlightedSegmentId ?? '');
    return createCollection(segment ? [createLineFeature(segment.geometry)] : []);
  }, [network, highlightedSegmentId]);

  const segmentData = useMemo(() => {
    const usedSegmentIds = new Set(network.trails.flatMap(trail => trail.segmentIds));
    const features = network.segments.map(({ id, geometry }) => {
      const isActive = !isNetworkMuted && usedSegmentIds.has(id);
      const color = isActive ? colors.network : colors.inactive;
      return createLineFeature(geometry, { id, color });
    });
    return createCollection(features);
  }, [network, isNetworkMuted, colors]);

  const courseData = useMemo(() => {
    const features = courseLines?.map(({ geometry, color }) =>
      createLineFeature(geometry, { color }),
    );
    return createCollection(features ?? []);
  }, [courseLines]);

  const junctionData = useMemo(() => {
    const features = network.junctions.map(junction =>
      createPointFeature(toLatLon(junction), {
        id: junction.id,
        name: localize(junction.name),
        color: colors.junction,
      }),
    );
    return createCollection(features);
  }, [network, localize, colors]);

  const markerData = useMemo(() => {
    const features = markers?.map(({ position, ...style }) => createPointFeature(position, style));
    return createCollection(features ?? []);
  }, [markers]);

  return (
    <>
      <GeoJsonLayer sourceId="highlight" data={highlightData} layers={layers.highlight} />
      <GeoJsonLayer sourceId="segments" data={segmentData} layers={layers.segments} />
      <GeoJsonLayer sourceId="course" data={courseData} layers={layers.course} />
      <GeoJsonLayer sourceId="junctions" data={junctionData} layers={layers.junctions} />
      <GeoJsonLayer sourceId="markers" data={markerData} layers={layers.markers} />
    </>
  );
}
