import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Field } from '../../../components/form/Field';
import type { Segment } from '../trailNetwork';
import { useNetworkNames } from '../useTrailFormat';
import { reshapeSegment } from './networkApi';
import styles from './NetworkEditor.module.css';
import { Panel } from './Panel';
import { formatInnerPoints, parseInnerPoints, replaceInnerPoints } from './pointsText';
import { UnsavedEditGuard } from './UnsavedEditGuard';
import { createSegmentState, type EditorContext } from './useNetworkEditor';

interface ReshapePanelProps {
  editor: EditorContext;
  segment: Segment;
  pointsText: string;
}

export function ReshapePanel({ editor, segment, pointsText }: ReshapePanelProps) {
  const { t } = useTranslation(['trails', 'common']);
  const { getSegmentName } = useNetworkNames(editor.network);
  // The revision that the editor saw. A background refresh must not hide a conflict.
  const [baseSegment, setBaseSegment] = useState(segment);
  if (editor.error && baseSegment !== segment) {
    setBaseSegment(segment);
  }
  const innerPoints = parseInnerPoints(pointsText);

  function saveShape() {
    if (innerPoints) {
      const geometry = replaceInnerPoints(segment.geometry, innerPoints);
      editor.saveEdit(() => reshapeSegment(baseSegment, geometry).then(createSegmentState));
    }
  }

  return (
    <Panel title={getSegmentName(segment)}>
      <Field
        label={t('segment.points')}
        hint={t('segment.pointsHint')}
        errorCode={innerPoints ? undefined : 'invalid_points'}
      >
        {controlProps => (
          <textarea
            {...controlProps}
            className={`${controlProps.className} ${styles.points}`}
            value={pointsText}
            onChange={event => editor.setPointsText(event.target.value)}
          />
        )}
      </Field>
      <Row>
        <Button variant="primary" size="small" isLoading={editor.isSaving} onClick={saveShape}>
          {t('segment.saveShape')}
        </Button>
        <Button size="small" onClick={() => editor.changeState(createSegmentState(segment))}>
          {t('common:actions.cancel')}
        </Button>
      </Row>
      <UnsavedEditGuard
        editor={editor}
        hasChanges={pointsText !== formatInnerPoints(segment.geometry)}
      />
    </Panel>
  );
}
