import { PALETTES } from '@okolo/common/colors';
import type { Coordinates } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';
import { Signpost } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPin } from '../../../components/map/MapPin';
import { MapView } from '../../../components/map/MapView';
import { getBounds, toCoordinates, toLatLon } from '../geometry';
import { NetworkPicker } from '../map/NetworkPicker';
import type { NetworkTarget } from '../map/picking';
import { TrailLayers } from '../map/TrailLayers';
import { ViewportFocus } from '../map/ViewportFocus';
import type { Junction } from '../trailNetwork';
import { DRAWING_COLOR, SegmentDrawer, SegmentReshaper } from './drawingTools';
import { createJunction, createSegment, splitSegment, updateJunction } from './networkApi';
import { formatInnerPoints, parseInnerPoints } from './pointsText';
import {
  createBrowseState,
  createJunctionState,
  createSegmentState,
  type EditorContext,
} from './useNetworkEditor';

interface NetworkMapProps {
  editor: EditorContext;
  highlightedSegmentId: string | null;
}

export function NetworkMap({ editor, highlightedSegmentId }: NetworkMapProps) {
  const { t } = useTranslation('trails');
  const { network, state, selectedJunction, selectedSegment, saveEdit, changeState } = editor;
  const [drawnLine, setDrawnLine] = useState<LatLon[] | null>(null);
  const isDrawnLineUnsaved = state.mode === 'draw' && (editor.isSaving || editor.error !== null);
  const unsavedLines = useMemo(
    () => (drawnLine && isDrawnLineUnsaved ? [{ geometry: drawnLine, color: DRAWING_COLOR }] : []),
    [drawnLine, isDrawnLineUnsaved],
  );

  function saveDrawnLine(geometry: LatLon[]) {
    setDrawnLine(geometry);
    saveEdit(async () => {
      await createSegment({ geometry });
      setDrawnLine(null);
      return { mode: 'draw' };
    });
  }

  function handlePick({ junction, segment, position }: NetworkTarget) {
    if (junction) {
      changeState(createJunctionState(junction));
    } else if (state.mode === 'addJunction') {
      saveEdit(() => createJunction(toCoordinates(position)).then(createJunctionState));
    } else if (state.mode !== 'split') {
      changeState(segment ? createSegmentState(segment) : createBrowseState());
    } else if (segment) {
      saveEdit(() => splitSegment(segment, position).then(createJunctionState));
    }
  }

  function renderTool() {
    if (state.mode === 'draw') {
      return <SegmentDrawer network={network} onDraw={saveDrawnLine} />;
    }
    if (state.mode === 'reshape' && selectedSegment) {
      return (
        <SegmentReshaper
          segment={selectedSegment}
          innerPoints={parseInnerPoints(state.pointsText)}
          onChange={line => editor.setPointsText(formatInnerPoints(line))}
        />
      );
    }
    const isPlacingJunction = state.mode === 'addJunction' || state.mode === 'split';
    const cursor = isPlacingJunction ? 'crosshair' : undefined;
    return <NetworkPicker network={network} cursor={cursor} onPick={handlePick} />;
  }

  return (
    <MapView
      height="max(420px, 100vh - 290px)"
      label={t('network.mapLabel')}
      initialBounds={getBounds(network.segments.flatMap(segment => segment.geometry))}
    >
      <TrailLayers
        network={network}
        highlightedSegmentId={highlightedSegmentId ?? selectedSegment?.id}
        courseLines={unsavedLines}
      />
      {renderTool()}
      {selectedJunction && <JunctionPin editor={editor} junction={selectedJunction} />}
      {selectedSegment && (
        <ViewportFocus
          positions={selectedSegment.geometry}
          onlyIfHidden={state.mode !== 'reshape'}
        />
      )}
    </MapView>
  );
}

function JunctionPin({ editor, junction }: { editor: EditorContext; junction: Junction }) {
  const { t } = useTranslation('trails');

  function moveJunction(coordinates: Coordinates) {
    editor.saveEdit(() => updateJunction(junction, coordinates).then(createJunctionState));
  }

  return (
    <>
      <MapPin
        // A new key returns the pin to the stored position after a failed move.
        key={String(editor.error)}
        position={junction}
        label={t('junction.pin')}
        icon={Signpost}
        color={PALETTES.light.primary}
        onMove={moveJunction}
      />
      <ViewportFocus positions={[toLatLon(junction)]} onlyIfHidden />
    </>
  );
}
