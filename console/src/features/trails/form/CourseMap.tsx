import { CATEGORY_COLORS, PALETTES } from '@okolo/common/colors';
import { Footprints } from 'lucide-react';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MapPin } from '../../../components/map/MapPin';
import { MapView } from '../../../components/map/MapView';
import { useFormat } from '../../../hooks/useFormat';
import { useAllItems } from '../../content/contentQueries';
import { placeType, type Place } from '../../places/placeType';
import { getBounds, toLatLon } from '../geometry';
import { NetworkPicker } from '../map/NetworkPicker';
import { TrailLayers } from '../map/TrailLayers';
import { ViewportFocus } from '../map/ViewportFocus';
import type { TrailNetwork } from '../trailNetwork';
import type { TrailValues } from './trailValues';
import type { CourseField } from './useCourseField';

interface CourseMapProps {
  network: TrailNetwork;
  courseField: CourseField;
  highlightedSegmentId?: string;
}

export function CourseMap({ network, courseField, highlightedSegmentId }: CourseMapProps) {
  const { t } = useTranslation('trails');
  const { localize } = useFormat();
  const places = useAllItems<Place>(placeType.path).data;
  const [colour, placeIds] = useWatch<TrailValues, ['colour', 'placeIds']>({
    name: ['colour', 'placeIds'],
  });
  const { course, resolvedCourse, endNodeId, addSegment } = courseField;
  const startJunction = network.junctionsById.get(course.startNodeId ?? '');
  const endJunction = network.junctionsById.get(endNodeId ?? '');

  const courseLines = useMemo(
    () => (resolvedCourse ? [{ geometry: resolvedCourse.coordinates, color: colour }] : []),
    [resolvedCourse, colour],
  );
  const stopMarkers = useMemo(
    () =>
      places
        ?.filter(place => placeIds.includes(place.id))
        .map(place => ({
          position: toLatLon(place),
          name: localize(place.name),
          color: CATEGORY_COLORS[place.categoryId].light,
        })),
    [places, placeIds, localize],
  );

  return (
    <MapView
      height={460}
      label={t('course.mapLabel')}
      initialBounds={getBounds(
        resolvedCourse?.coordinates ?? network.segments.flatMap(segment => segment.geometry),
      )}
    >
      <TrailLayers
        network={network}
        isNetworkMuted
        highlightedSegmentId={highlightedSegmentId}
        courseLines={courseLines}
        markers={stopMarkers}
      />
      <NetworkPicker
        network={network}
        onPick={({ segment }) => segment && addSegment(segment.id)}
      />
      {startJunction && (
        <MapPin
          position={startJunction}
          label={t('course.start')}
          icon={Footprints}
          color={PALETTES.light.primary}
        />
      )}
      {endJunction && <ViewportFocus positions={[toLatLon(endJunction)]} onlyIfHidden />}
    </MapView>
  );
}
