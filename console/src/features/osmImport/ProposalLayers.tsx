import { CATEGORY_COLORS, PALETTES } from '@okolo/common/colors';
import type { Feature, FeatureCollection } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';
import { useMemo } from 'react';

import { GeoJsonLayer, type SourcelessLayer } from '../../components/map/GeoJsonLayer';
import { useMap, useMapClick } from '../../components/map/mapContext';
import { toLatLon } from '../trails/geometry';
import { createCollection, createLineFeature, createPointFeature } from '../trails/map/features';
import { ViewportFocus } from '../trails/map/ViewportFocus';
import { getProposalPositions, isTrail, type Proposal } from './proposals';
import type { Selection } from './useSelection';

const CLICK_RADIUS_PX = 6;
const WHITE = '#FFFFFF';

const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
const IS_LINE: ExpressionSpecification = ['!', IS_POINT];
const COLOR: ExpressionSpecification = ['get', 'color'];
const IS_SELECTED: ExpressionSpecification = ['get', 'isSelected'];

const PROPOSAL_LAYERS: SourcelessLayer[] = [
  {
    id: 'proposal-trails',
    type: 'line',
    filter: IS_LINE,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': COLOR, 'line-width': ['case', IS_SELECTED, 3, 1.5] },
  },
  {
    id: 'proposal-places',
    type: 'circle',
    filter: IS_POINT,
    paint: {
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 11, 3, 16, 7],
      'circle-color': ['case', IS_SELECTED, COLOR, WHITE],
      'circle-stroke-color': ['case', IS_SELECTED, WHITE, COLOR],
      'circle-stroke-width': 1.5,
    },
  },
];

const FOCUS_LAYERS: SourcelessLayer[] = [
  {
    id: 'focused-trail-casing',
    type: 'line',
    filter: IS_LINE,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': PALETTES.light.accent, 'line-width': 11 },
  },
  {
    id: 'focused-trail',
    type: 'line',
    filter: IS_LINE,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': COLOR, 'line-width': 4 },
  },
  {
    id: 'focused-place',
    type: 'circle',
    filter: IS_POINT,
    paint: {
      'circle-radius': 9,
      'circle-color': COLOR,
      'circle-stroke-color': PALETTES.light.accent,
      'circle-stroke-width': 5,
    },
  },
];

function createFeature(proposal: Proposal, isSelected: boolean): Feature {
  const color = isTrail(proposal) ? proposal.colour : CATEGORY_COLORS[proposal.categoryId].light;
  const properties = { osmId: proposal.osmId, color, isSelected };
  return isTrail(proposal)
    ? createLineFeature(proposal.geometry, properties)
    : createPointFeature(toLatLon(proposal), properties);
}

function createLayerData(proposals: Proposal[], selection: Selection): FeatureCollection {
  const isSelected = ({ osmId }: Proposal) =>
    selection.selectedIds.has(osmId) || selection.recordsByOsmId.has(osmId);
  return createCollection(proposals.map(proposal => createFeature(proposal, isSelected(proposal))));
}

interface ProposalLayersProps {
  proposals: Proposal[];
  selection: Selection;
  focusedProposal: Proposal | undefined;
  onFocus: (proposal: Proposal | undefined) => void;
}

export function ProposalLayers(props: ProposalLayersProps) {
  const { proposals, selection, focusedProposal, onFocus } = props;
  const map = useMap();
  const data = useMemo(() => createLayerData(proposals, selection), [proposals, selection]);
  const focusData = createLayerData(focusedProposal ? [focusedProposal] : [], selection);

  useMapClick(({ point: { x, y } }) => {
    const [feature] = map.queryRenderedFeatures(
      [
        [x - CLICK_RADIUS_PX, y - CLICK_RADIUS_PX],
        [x + CLICK_RADIUS_PX, y + CLICK_RADIUS_PX],
      ],
      { layers: PROPOSAL_LAYERS.map(layer => layer.id) },
    );
    onFocus(proposals.find(proposal => proposal.osmId === feature?.properties.osmId));
  });

  return (
    <>
      <GeoJsonLayer sourceId="proposals" data={data} layers={PROPOSAL_LAYERS} />
      <GeoJsonLayer sourceId="focused-proposal" data={focusData} layers={FOCUS_LAYERS} />
      {focusedProposal && <ViewportFocus positions={getProposalPositions(focusedProposal)} />}
    </>
  );
}
