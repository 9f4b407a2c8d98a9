import type { ApiSchemas } from '@okolo/common/api';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView } from '../../../components/map/MapView';
import { getBounds } from '../geometry';
import { MapLegend } from '../map/MapLegend';
import { TrailLayers } from '../map/TrailLayers';
import { useMapTheme } from '../map/useMapTheme';
import { ViewportFocus } from '../map/ViewportFocus';
import type { TrailNetwork } from '../trailNetwork';
import { DEFAULT_TRAIL_COLOUR } from '../trailType';

interface GpxPreviewMapProps {
  network: TrailNetwork;
  preview: ApiSchemas['TrackPreview'];
}

export function GpxPreviewMap({ network, preview }: GpxPreviewMapProps) {
  const { t } = useTranslation('trails');
  const { colors } = useMapTheme();
  const courseLines = useMemo(
    () => [
      ...preview.sharedGeometries.map(geometry => ({ geometry, color: colors.network })),
      ...preview.newGeometries.map(geometry => ({ geometry, color: DEFAULT_TRAIL_COLOUR })),
    ],
    [preview, colors],
  );
  const markers = useMemo(
    () =>
      preview.newJunctions.map(position => ({ position, name: '', color: DEFAULT_TRAIL_COLOUR })),
    [preview],
  );

  return (
    <>
      <MapView height={420} label={t('gpx.mapLabel')} initialBounds={getBounds(preview.geometry)}>
        <TrailLayers network={network} isNetworkMuted courseLines={courseLines} markers={markers} />
        <ViewportFocus positions={preview.geometry} />
      </MapView>
      <MapLegend
        entries={[
          { label: t('gpx.newSegments'), color: DEFAULT_TRAIL_COLOUR },
          { label: t('gpx.newJunctions'), color: DEFAULT_TRAIL_COLOUR, shape: 'point' },
          { label: t('gpx.sharedLength'), color: colors.network },
          { label: t('gpx.otherSegments'), color: colors.inactive },
        ]}
      />
    </>
  );
}
