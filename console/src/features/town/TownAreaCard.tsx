import { PALETTES } from '@okolo/common/colors';
import type { Bounds } from '@okolo/common/geo';
import type { LineString } from 'geojson';
import { ArrowDownLeft, ArrowUpRight, Building2 } from 'lucide-react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Layout';
import { TextField } from '../../components/form/TextField';
import { GeoJsonLayer, type SourcelessLayer } from '../../components/map/GeoJsonLayer';
import { MapPin } from '../../components/map/MapPin';
import { MapView } from '../../components/map/MapView';
import {
  formatCoordinates,
  getCoordinatesErrorCode,
  parseCoordinates,
} from '../../utils/coordinates';
import { parseBounds, type TownValues } from './townValues';

const PIN_COLOR = PALETTES.light.primary;

const PINS = [
  { name: 'southWest', icon: ArrowDownLeft },
  { name: 'northEast', icon: ArrowUpRight },
  { name: 'center', icon: Building2 },
] as const;

const OUTLINE_LAYERS: SourcelessLayer[] = [
  {
    id: 'town-outline',
    type: 'line',
    paint: { 'line-color': PIN_COLOR, 'line-width': 2, 'line-dasharray': [3, 2] },
  },
];

function createOutline({ west, south, east, north }: Bounds): LineString {
  return {
    type: 'LineString',
    coordinates: [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  };
}

/** Widens the bounds so that the corner pins do not overlap the map's controls. */
function addMargin({ west, south, east, north }: Bounds): Bounds {
  const marginDeg = (east - west) / 5;
  return { west: west - marginDeg, south, east: east + marginDeg, north };
}

function validateCorner(text: string, values: TownValues): string | undefined {
  if (values.southWest.trim() === '' && values.northEast.trim() === '') {
    return undefined;
  }
  const hasBothCorners = parseCoordinates(values.southWest) && parseCoordinates(values.northEast);
  return hasBothCorners && !parseBounds(values) ? 'empty_bounds' : getCoordinatesErrorCode(text);
}

function validateCenter(text: string, values: TownValues): string | undefined {
  return text.trim() === '' ? undefined : getCoordinatesErrorCode(text, parseBounds(values));
}

export function TownAreaCard({ savedBounds }: { savedBounds: Bounds | null }) {
  const { t } = useTranslation('town');
  const { watch, setValue } = useFormContext<TownValues>();
  const values = watch();
  const bounds = parseBounds(values);
  const cornerRules = { validate: (text: string) => validateCorner(text, watch()) };

  return (
    <Card title={t('area')}>
      {savedBounds ? (
        <MapView height={340} initialBounds={addMargin(savedBounds)}>
          {bounds && (
            <GeoJsonLayer
              sourceId="town-outline"
              data={createOutline(bounds)}
              layers={OUTLINE_LAYERS}
            />
          )}
          {PINS.map(({ name, icon }) => {
            const position = parseCoordinates(values[name]);
            return (
              position && (
                <MapPin
                  key={name}
                  position={position}
                  label={t(`fields.${name}`)}
                  icon={icon}
                  color={PIN_COLOR}
                  onMove={moved =>
                    setValue(name, formatCoordinates(moved), {
                      shouldDirty: true,
                      shouldValidate: true,
                    })
                  }
                />
              )
            );
          })}
        </MapView>
      ) : (
        <Banner>{t('areaUnknown')}</Banner>
      )}

      <TextField name="southWest" label={t('fields.southWest')} rules={cornerRules} />
      <TextField name="northEast" label={t('fields.northEast')} rules={cornerRules} />

      <TextField
        name="center"
        label={t('fields.center')}
        hint={t('fields.centerHint')}
        rules={{ validate: (text: string) => validateCenter(text, watch()) }}
      />
      {savedBounds && <p className="caption">{t('areaHint')}</p>}
    </Card>
  );
}
