import { Info } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/Filters';
import { Card, Columns, Stack } from '../../../components/common/Layout';
import { getApiError, getErrorMessage } from '../../../lib/apiErrors';
import { MapLegend } from '../map/MapLegend';
import { useMapTheme } from '../map/useMapTheme';
import type { TrailNetwork } from '../trailNetwork';
import { JunctionPanel, NewJunctionPanel } from './JunctionPanel';
import { NetworkBrowser } from './NetworkBrowser';
import styles from './NetworkEditor.module.css';
import { NetworkMap } from './NetworkMap';
import { NewSegmentPanel } from './NewSegmentPanel';
import { ReshapePanel } from './ReshapePanel';
import { SegmentPanel } from './SegmentPanel';
import { useNetworkEditor, type EditorContext } from './useNetworkEditor';

const TOOLS = ['browse', 'draw', 'addJunction', 'split'] as const;

export function NetworkEditor({ network }: { network: TrailNetwork }) {
  const { t } = useTranslation(['trails', 'common']);
  const { colors } = useMapTheme();
  const editor = useNetworkEditor(network);
  const { state } = editor;
  const [highlightedSegmentId, setHighlightedSegmentId] = useState<string | null>(null);

  return (
    <Columns>
      <Card className={styles.mapCard}>
        <ChipGroup
          label={t('network.toolsLabel')}
          options={TOOLS.map(tool => ({ value: tool, label: t(`network.tools.${tool}`) }))}
          value={TOOLS.find(tool => tool === state.mode) ?? 'browse'}
          onChange={mode => editor.changeState({ mode })}
        />
        <NetworkMap editor={editor} highlightedSegmentId={highlightedSegmentId} />
        <p className={styles.hint} role="status">
          <Info size={16} />
          {t(`network.hints.${state.mode}`)}
        </p>
        <MapLegend
          entries={[
            { label: t('network.usedSegment'), color: colors.network },
            { label: t('network.unusedSegment'), color: colors.inactive },
          ]}
        />
      </Card>
      <Stack>
        {editor.error && (
          <Banner
            tone="danger"
            title={t('network.notSaved')}
            actions={
              !getApiError(editor.error) && (
                <Button size="small" onClick={editor.retryEdit}>
                  {t('common:actions.retry')}
                </Button>
              )
            }
          >
            {getErrorMessage(editor.error)}
          </Banner>
        )}
        <SidePanel editor={editor} onHighlight={setHighlightedSegmentId} />
      </Stack>
    </Columns>
  );
}

interface SidePanelProps {
  editor: EditorContext;
  onHighlight: (segmentId: string | null) => void;
}

/** Falls back to the lists when another editor has deleted the selected record. */
function SidePanel({ editor, onHighlight }: SidePanelProps) {
  const { state, selectedJunction: junction, selectedSegment: segment } = editor;

  if (state.mode === 'addJunction') {
    return <NewJunctionPanel editor={editor} />;
  }
  if (state.mode === 'draw') {
    return <NewSegmentPanel editor={editor} />;
  }
  if (junction) {
    return (
      <JunctionPanel
        key={junction.id}
        editor={editor}
        junction={junction}
        onHighlight={onHighlight}
      />
    );
  }
  if (segment && state.mode === 'reshape') {
    return <ReshapePanel editor={editor} segment={segment} pointsText={state.pointsText} />;
  }
  if (segment) {
    return <SegmentPanel key={segment.id} editor={editor} segment={segment} />;
  }
  return <NetworkBrowser editor={editor} onHighlight={onHighlight} />;
}
