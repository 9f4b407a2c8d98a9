import type { ApiSchemas } from '@okolo/common/api';
import type { Bounds, Coordinates } from '@okolo/common/geo';
import type { LucideIcon } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTown } from '../../hooks/useTown';
import {
  formatCoordinates,
  getCoordinatesErrorCode,
  parseCoordinates,
} from '../../utils/coordinates';
import { useMap, useMapClick } from '../map/mapContext';
import { MapPin } from '../map/MapPin';
import { MapView } from '../map/MapView';
import { TextField } from './TextField';

interface LocationValues {
  coordinates: string;
}

interface LocationFieldProps {
  pinIcon: LucideIcon;
  pinColor: string;
  /** Draws more on the map, such as a radius around the pin. */
  renderOverlay?: (position: Coordinates) => ReactNode;
}

const PIN_VIEW_MARGIN_DEG = 0.001;
const CENTER_VIEW_MARGIN_DEG = 0.004;

function createBoundsAround({ lat, lon }: Coordinates, marginDeg: number): Bounds {
  return {
    west: lon - marginDeg,
    south: lat - marginDeg,
    east: lon + marginDeg,
    north: lat + marginDeg,
  };
}

function getInitialBounds(
  position: Coordinates | null,
  town?: ApiSchemas['TownSettings'],
): Bounds | null {
  if (position) {
    return createBoundsAround(position, PIN_VIEW_MARGIN_DEG);
  }
  if (!town || town.centerLat === null || town.centerLon === null) {
    return null;
  }
  return createBoundsAround({ lat: town.centerLat, lon: town.centerLon }, CENTER_VIEW_MARGIN_DEG);
}

/** Edits the form's `coordinates` text, which is typed, pasted or picked on the map. */
export function LocationField({ pinIcon, pinColor, renderOverlay }: LocationFieldProps) {
  const { t } = useTranslation();
  const town = useTown().data;
  const townBounds = town?.bounds;
  const { setValue, trigger } = useFormContext<LocationValues>();
  const text = useWatch<LocationValues, 'coordinates'>({ name: 'coordinates' });
  const position = parseCoordinates(text);
  const errorCode = getCoordinatesErrorCode(text, townBounds);

  function validateCoordinates(value: string): string | undefined {
    const code = getCoordinatesErrorCode(value, townBounds);
    // The server accepts a position within a margin of `townBounds`, so it validates this case.
    return code === 'outside_town' ? undefined : code;
  }

  function pickPosition(coordinates: Coordinates) {
    setValue('coordinates', formatCoordinates(coordinates), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <MapView initialBounds={getInitialBounds(position, town)}>
        <PositionPicker visiblePosition={errorCode ? null : position} onPick={pickPosition} />
        {position && renderOverlay?.(position)}
        {position && (
          <MapPin
            position={position}
            label={t('map.pin')}
            icon={pinIcon}
            color={pinColor}
            onMove={pickPosition}
          />
        )}
      </MapView>
      <TextField
        name="coordinates"
        label={t('map.coordinates')}
        hint={t(errorCode === 'outside_town' ? 'map.outsideMap' : 'map.coordinatesHint')}
        rules={{
          required: 'position_required',
          validate: validateCoordinates,
          onBlur: () => void (text && trigger('coordinates')),
        }}
      />
    </>
  );
}

interface PositionPickerProps {
  /** The map pans to this position when it is out of view. */
  visiblePosition: Coordinates | null;
  onPick: (position: Coordinates) => void;
}

function PositionPicker({ visiblePosition, onPick }: PositionPickerProps) {
  const map = useMap();
  const lat = visiblePosition?.lat;
  const lon = visiblePosition?.lon;

  useMapClick(({ lngLat }) => onPick({ lat: lngLat.lat, lon: lngLat.wrap().lng }));

  useEffect(() => {
    if (lat !== undefined && lon !== undefined && !map.getBounds().contains([lon, lat])) {
      map.easeTo({ center: [lon, lat] });
    }
  }, [map, lat, lon]);

  return null;
}
