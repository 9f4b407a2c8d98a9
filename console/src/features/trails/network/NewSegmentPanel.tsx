import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Form } from '../../../components/form/Form';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { toLatLon } from '../geometry';
import { useNetworkNames } from '../useTrailFormat';
import { createSegment } from './networkApi';
import { Panel } from './Panel';
import { parseInnerPoints, replaceInnerPoints } from './pointsText';
import { createBrowseState, createSegmentState, type EditorContext } from './useNetworkEditor';

const EMPTY_VALUES = { fromNodeId: '', toNodeId: '', pointsText: '' };

/** Explains the drawing tool, and creates a segment without a pointer. */
export function NewSegmentPanel({ editor }: { editor: EditorContext }) {
  const { network } = editor;
  const { t } = useTranslation(['trails', 'common']);
  const { listJunctionOptions } = useNetworkNames(network);
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const junctionFieldProps = {
    options: listJunctionOptions(),
    emptyLabel: t('common:form.choose'),
    rules: { validate: (id: string) => network.junctionsById.has(id) || 'required' },
  };

  function submitSegment({ fromNodeId, toNodeId, pointsText }: typeof EMPTY_VALUES) {
    const ends = [fromNodeId, toNodeId].map(id => toLatLon(network.junctionsById.get(id)!));
    const geometry = replaceInnerPoints(ends, parseInnerPoints(pointsText)!);
    editor.saveEdit(() =>
      createSegment({ fromNodeId, toNodeId, geometry }).then(createSegmentState),
    );
  }

  return (
    <Panel title={t('segment.new')} onClose={() => editor.changeState(createBrowseState())}>
      <p className="muted">{t('segment.newHint')}</p>
      {network.junctions.length > 0 && (
        <Form form={form} onSubmit={submitSegment}>
          <h3>{t('segment.connect')}</h3>
          <SelectField name="fromNodeId" label={t('segment.from')} {...junctionFieldProps} />
          <SelectField name="toNodeId" label={t('segment.to')} {...junctionFieldProps} />
          <TextField
            name="pointsText"
            label={t('segment.points')}
            hint={t('segment.pointsHint')}
            rowCount={2}
            rules={{
              validate: (text: string) => parseInnerPoints(text) !== null || 'invalid_points',
            }}
          />
          <Row>
            <Button type="submit" variant="primary" size="small" isLoading={editor.isSaving}>
              {t('segment.add')}
            </Button>
          </Row>
        </Form>
      )}
    </Panel>
  );
}
