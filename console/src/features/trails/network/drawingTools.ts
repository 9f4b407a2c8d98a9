import type { LatLon } from '@okolo/common/trailGeometry';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { TerraDraw, TerraDrawLineStringMode, TerraDrawSelectMode } from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';

import { useMap } from '../../../components/map/mapContext';
import { createLineFeature, swapAxes } from '../map/features';
import { findTargetOnMap } from '../map/picking';
import type { Segment, TrailNetwork } from '../trailNetwork';
import { replaceInnerPoints } from './pointsText';

export const DRAWING_COLOR = '#7C3AED';

const WHITE = '#FFFFFF';
const POINTER_DISTANCE_PX = 12;
// Terra Draw rejects coordinates with more decimals than its adapter's precision.
const COORDINATE_PRECISION = 9;

type Modes = ConstructorParameters<typeof TerraDraw>[0]['modes'];

function startTerraDraw(map: MapLibreMap, modes: Modes, onFinish: (line: LatLon[]) => void) {
  const adapter = new TerraDrawMapLibreGLAdapter({
    map,
    coordinatePrecision: COORDINATE_PRECISION,
  });
  const terraDraw = new TerraDraw({ adapter, modes });
  terraDraw.on('finish', featureId => {
    const geometry = terraDraw.getSnapshotFeature(featureId)?.geometry;
    if (geometry?.type === 'LineString') {
      onFinish(geometry.coordinates.map(swapAxes));
    }
  });
  terraDraw.start();
  return terraDraw;
}

function roundPosition([lat, lon]: LatLon): LatLon {
  return [Number(lat.toFixed(COORDINATE_PRECISION)), Number(lon.toFixed(COORDINATE_PRECISION))];
}

interface SegmentDrawerProps {
  network: TrailNetwork;
  onDraw: (line: LatLon[]) => void;
}

/** Draws lines whose points snap to the network's junctions and segments. */
export function SegmentDrawer({ network, onDraw }: SegmentDrawerProps) {
  const map = useMap();
  const handleDraw = useEffectEvent(onDraw);
  const findSnapPosition = useEffectEvent((pointer: LatLon) => {
    const { junction, segment, position } = findTargetOnMap(map, network, pointer);
    return junction || segment ? swapAxes(roundPosition(position)) : undefined;
  });

  useEffect(() => {
    const lineMode = new TerraDrawLineStringMode({
      pointerDistance: POINTER_DISTANCE_PX,
      snapping: { toCustom: ({ lat, lng }) => findSnapPosition([lat, lng]) },
      styles: {
        lineStringColor: DRAWING_COLOR,
        closingPointColor: DRAWING_COLOR,
        closingPointOutlineColor: WHITE,
        snappingPointColor: DRAWING_COLOR,
        snappingPointOutlineColor: WHITE,
      },
    });
    const terraDraw = startTerraDraw(map, [lineMode], line => {
      handleDraw(line);
      terraDraw.clear();
    });
    terraDraw.setMode(lineMode.mode);
    return () => terraDraw.stop();
  }, [map]);

  return null;
}

interface SegmentReshaperProps {
  segment: Segment;
  /** Null keeps the last shape, while the typed points are invalid. */
  innerPoints: LatLon[] | null;
  onChange: (line: LatLon[]) => void;
}

/** Shows handles on the points of a segment. A dragged end returns to its junction. */
export function SegmentReshaper({ segment, innerPoints, onChange }: SegmentReshaperProps) {
  const map = useMap();
  const terraDrawRef = useRef<TerraDraw>(null);
  const handleChange = useEffectEvent(onChange);
  const createFeature = useEffectEvent((points: LatLon[]) =>
    createLineFeature(replaceInnerPoints(segment.geometry, points).map(roundPosition)),
  );

  useEffect(() => {
    const lineMode = new TerraDrawLineStringMode();
    const selectMode = new TerraDrawSelectMode({
      pointerDistance: POINTER_DISTANCE_PX,
      allowManualDeselection: false,
      keyEvents: null,
      flags: {
        [lineMode.mode]: {
          feature: {
            selfIntersectable: true,
            coordinates: { draggable: true, deletable: true, midpoints: { draggable: true } },
          },
        },
      },
      styles: {
        selectedLineStringColor: DRAWING_COLOR,
        selectionPointColor: DRAWING_COLOR,
        selectionPointOutlineColor: WHITE,
        midPointColor: WHITE,
        midPointOutlineColor: DRAWING_COLOR,
      },
    });
    const terraDraw = startTerraDraw(map, [lineMode, selectMode], line => handleChange(line));
    terraDraw.addFeatures([
      { ...createFeature([]), id: segment.id, properties: { mode: lineMode.mode } },
    ]);
    terraDraw.selectFeature(segment.id);
    terraDrawRef.current = terraDraw;
    return () => terraDraw.stop();
  }, [map, segment.id]);

  useEffect(() => {
    if (innerPoints) {
      terraDrawRef.current?.updateFeatureGeometry(segment.id, createFeature(innerPoints).geometry);
    }
  }, [segment.id, innerPoints]);

  return null;
}
