import { Signpost, Spline, Waypoints } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ChipGroup, SearchInput } from '../../../components/common/Filters';
import { MessageView } from '../../../components/common/StateViews';
import { OptionList, type Option } from '../OptionList';
import { matchesSearch } from '../../../utils/textSearch';
import { listSegmentsAt } from '../trailNetwork';
import { useNetworkNames, useTrailFormat } from '../useTrailFormat';
import styles from './NetworkEditor.module.css';
import { Panel } from './Panel';
import { createJunctionState, createSegmentState, type EditorContext } from './useNetworkEditor';

const LIST_KINDS = ['junctions', 'segments'] as const;

interface NetworkBrowserProps {
  editor: EditorContext;
  onHighlight: (segmentId: string | null) => void;
}

export function NetworkBrowser({ editor, onHighlight }: NetworkBrowserProps) {
  const { network, changeState } = editor;
  const { t } = useTranslation(['trails', 'common']);
  const { formatLength } = useTrailFormat();
  const { collator, getJunctionName, getSegmentName } = useNetworkNames(network);
  const [listKind, setListKind] = useState<(typeof LIST_KINDS)[number]>('junctions');
  const [search, setSearch] = useState('');

  if (network.junctions.length === 0) {
    return (
      <Panel title={t('network.contents')}>
        <MessageView
          icon={Waypoints}
          message={t('network.empty')}
          action={
            <Button onClick={() => changeState({ mode: 'draw' })}>{t('network.drawFirst')}</Button>
          }
        />
      </Panel>
    );
  }

  const listJunctions = (): Option[] =>
    network.junctions.map(({ id }) => ({
      id,
      icon: Signpost,
      title: getJunctionName(id),
      caption: t('network.segmentCount', { count: listSegmentsAt(network, id).length }),
    }));
  const listSegments = (): Option[] =>
    network.segments.map(segment => ({
      id: segment.id,
      icon: Spline,
      title: getSegmentName(segment),
      caption: formatLength(segment.lengthM),
    }));
  const isJunctionList = listKind === 'junctions';
  const createState = isJunctionList ? createJunctionState : createSegmentState;
  const options = (isJunctionList ? listJunctions() : listSegments())
    .filter(option => matchesSearch(option.title, search))
    .sort((first, second) => collator.compare(first.title, second.title));

  return (
    <Panel title={t('network.contents')}>
      <ChipGroup
        label={t('network.listLabel')}
        options={LIST_KINDS.map(kind => ({
          value: kind,
          label: `${t(`network.${kind}`)} (${network[kind].length})`,
        }))}
        value={listKind}
        onChange={setListKind}
      />
      <div>
        <SearchInput label={t('common:actions.search')} value={search} onChange={setSearch} />
      </div>
      <div className={styles.scrollArea}>
        {options.length === 0 && <p className="muted">{t('noMatches')}</p>}
        <OptionList
          label={t(`network.${listKind}`)}
          options={options}
          onSelect={id => changeState(createState({ id }))}
          onHighlight={isJunctionList ? undefined : onHighlight}
        />
      </div>
    </Panel>
  );
}
