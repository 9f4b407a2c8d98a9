import { PenLine, Scissors, Signpost } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { FieldGroup } from '../../../components/form/Field';
import { useItemTitle } from '../../content/ItemLink';
import { findMidpoint } from '../geometry';
import { OptionList } from '../OptionList';
import type { Segment } from '../trailNetwork';
import { trailType } from '../trailType';
import { useNetworkNames, useTrailFormat } from '../useTrailFormat';
import { DeleteButton } from './DeleteButton';
import { deleteSegment, splitSegment } from './networkApi';
import styles from './NetworkEditor.module.css';
import { Panel } from './Panel';
import { formatInnerPoints } from './pointsText';
import { createBrowseState, createJunctionState, type EditorContext } from './useNetworkEditor';

export function SegmentPanel({ editor, segment }: { editor: EditorContext; segment: Segment }) {
  const { network, changeState, saveEdit } = editor;
  const { t } = useTranslation('trails');
  const { formatLength } = useTrailFormat();
  const { getJunctionName, getSegmentName } = useNetworkNames(network);
  const getItemTitle = useItemTitle();
  const trails = network.trails.filter(trail => trail.segmentIds.includes(segment.id));
  const endNodeIds = [...new Set([segment.fromNodeId, segment.toNodeId])];

  function startReshaping() {
    const pointsText = formatInnerPoints(segment.geometry);
    changeState({ mode: 'reshape', segmentId: segment.id, pointsText });
  }

  function splitInHalf() {
    saveEdit(() => splitSegment(segment, findMidpoint(segment.geometry)).then(createJunctionState));
  }

  return (
    <Panel title={getSegmentName(segment)} onClose={() => changeState(createBrowseState())}>
      <FieldGroup label={t('metrics.length')}>{formatLength(segment.lengthM)}</FieldGroup>
      <FieldGroup label={t('segment.trails')} hint={trails.length === 0 && t('segment.noTrails')}>
        <ul className={styles.trails}>
          {trails.map(trail => (
            <li key={trail.id}>
              <span style={{ background: trail.colour }} />
              <Link to={`${trailType.path}/${trail.id}`}>{getItemTitle(trail.name)}</Link>
            </li>
          ))}
        </ul>
      </FieldGroup>
      <FieldGroup label={t('segment.ends')}>
        <OptionList
          label={t('network.junctions')}
          options={endNodeIds.map(id => ({
            id,
            icon: Signpost,
            title: getJunctionName(id),
            caption: '',
          }))}
          onSelect={id => changeState(createJunctionState({ id }))}
        />
      </FieldGroup>
      <Row>
        <Button size="small" icon={PenLine} onClick={startReshaping}>
          {t('segment.reshape')}
        </Button>
        <Button size="small" icon={Scissors} onClick={splitInHalf}>
          {t('segment.splitInHalf')}
        </Button>
        <DeleteButton
          title={t('segment.deleteTitle', { name: getSegmentName(segment) })}
          message={t('network.irreversible')}
          onConfirm={() => saveEdit(() => deleteSegment(segment).then(createBrowseState))}
        />
      </Row>
    </Panel>
  );
}
