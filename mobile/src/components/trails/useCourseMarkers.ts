import { useMemo } from 'react';

import { useTheme } from '../../context/SettingsContext';
import { useCoursePlaces } from '../../hooks/useCoursePlaces';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapOverlay } from '../../services/mapView';
import type { Course } from '../../utils/course';
import { usePlacesOverlay } from '../map/usePlacesOverlay';
import { createEndpointsOverlay, createJunctionsOverlay } from './trailOverlays';

export function useJunctionsOverlay(junctions: Course['junctions']): MapOverlay {
  const { colors } = useTheme();
  const { localize } = useFormatters();
  return useMemo(() => {
    const labelledJunctions = junctions.map(node => ({ ...node, label: localize(node.name) }));
    return createJunctionsOverlay(labelledJunctions, colors);
  }, [colors, junctions, localize]);
}

/** Returns the overlays for the junctions, the stops and both ends of `course`. */
export function useCourseMarkers(
  course: Course,
  onSelectPlace?: (placeId: string) => void,
): MapOverlay[] {
  const { coordinates } = course;
  const places = useCoursePlaces(course);
  return [
    useJunctionsOverlay(course.junctions),
    usePlacesOverlay({ id: 'stops', places, scale: 0.85, onSelect: onSelectPlace }),
    useMemo(
      () => createEndpointsOverlay(coordinates[0], coordinates[coordinates.length - 1]),
      [coordinates],
    ),
  ];
}
