import type { ApiSchemas } from '@okolo/common/api';
import { Spline } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { FieldGroup } from '../../../components/form/Field';
import { Form } from '../../../components/form/Form';
import { LanguageTabs } from '../../../components/form/LanguageTabs';
import { LocalizedField } from '../../../components/form/LocalizedField';
import { TextField } from '../../../components/form/TextField';
import { useTown } from '../../../hooks/useTown';
import { applySavedValues } from '../../../lib/applySavedValues';
import {
  formatCoordinates,
  getCoordinatesErrorCode,
  parseCoordinates,
} from '../../../utils/coordinates';
import { EMPTY_LOCALIZED } from '../../../utils/translationStatus';
import { OptionList } from '../OptionList';
import { getOppositeJunctionId, listSegmentsAt, type Junction } from '../trailNetwork';
import { useNetworkNames, useTrailFormat } from '../useTrailFormat';
import { DeleteButton } from './DeleteButton';
import { createJunction, deleteJunction, updateJunction } from './networkApi';
import { Panel } from './Panel';
import { UnsavedEditGuard } from './UnsavedEditGuard';
import {
  createBrowseState,
  createJunctionState,
  createSegmentState,
  type EditorContext,
} from './useNetworkEditor';

const MAX_NAME_LENGTH = 200;

export function NewJunctionPanel({ editor }: { editor: EditorContext }) {
  const { t } = useTranslation('trails');
  return (
    <Panel title={t('junction.new')} onClose={() => editor.changeState(createBrowseState())}>
      <p className="muted">{t('junction.newHint')}</p>
      <JunctionForm editor={editor} saveJunction={createJunction} />
    </Panel>
  );
}

interface JunctionPanelProps {
  editor: EditorContext;
  junction: Junction;
  onHighlight: (segmentId: string | null) => void;
}

export function JunctionPanel({ editor, junction, onHighlight }: JunctionPanelProps) {
  const { t } = useTranslation('trails');
  const { formatLength } = useTrailFormat();
  const { getJunctionName } = useNetworkNames(editor.network);
  const segments = listSegmentsAt(editor.network, junction.id);
  const name = getJunctionName(junction.id);

  return (
    <Panel title={name} onClose={() => editor.changeState(createBrowseState())}>
      <JunctionForm
        editor={editor}
        junction={junction}
        saveJunction={input => updateJunction(junction, input)}
      >
        <DeleteButton
          title={t('junction.deleteTitle', { name })}
          message={t(segments.length > 0 ? 'junction.mergeMessage' : 'network.irreversible')}
          onConfirm={() => editor.saveEdit(() => deleteJunction(junction).then(createBrowseState))}
        />
      </JunctionForm>
      {segments.length > 0 && (
        <FieldGroup label={t('junction.leadsTo')}>
          <OptionList
            label={t('network.segments')}
            options={segments.map(segment => ({
              id: segment.id,
              icon: Spline,
              title: getJunctionName(getOppositeJunctionId(segment, junction.id)),
              caption: formatLength(segment.lengthM),
            }))}
            onSelect={id => editor.changeState(createSegmentState({ id }))}
            onHighlight={onHighlight}
          />
        </FieldGroup>
      )}
    </Panel>
  );
}

interface JunctionFormProps {
  editor: EditorContext;
  junction?: Junction;
  saveJunction: (input: ApiSchemas['TrailNodeInput']) => Promise<Junction>;
  /** Shown beside the Save button. */
  children?: ReactNode;
}

function JunctionForm({ editor, junction, saveJunction, children }: JunctionFormProps) {
  const { t } = useTranslation(['trails', 'common']);
  const townBounds = useTown().data?.bounds;
  const values = {
    name: junction?.name ?? EMPTY_LOCALIZED,
    coordinates: junction ? formatCoordinates(junction) : '',
  };
  // Dragging the pin changes `junction` while a name may be half typed.
  const form = useForm({ values, resetOptions: { keepDirtyValues: true } });

  function submitJunction(submittedValues: typeof values) {
    const { name, coordinates } = submittedValues;
    editor.saveEdit(async () => {
      const saved = await saveJunction({ name, ...parseCoordinates(coordinates)! });
      const savedValues = { name: saved.name, coordinates: formatCoordinates(saved) };
      applySavedValues(form, submittedValues, savedValues);
      return createJunctionState(saved);
    });
  }

  function validateCoordinates(text: string) {
    const errorCode = getCoordinatesErrorCode(text, townBounds);
    // A trail may leave the town.
    return errorCode === 'outside_town' ? undefined : errorCode;
  }

  return (
    <Form form={form} onSubmit={submitJunction}>
      <LanguageTabs fieldNames={['name']}>
        <LocalizedField
          name="name"
          label={t('fields.name')}
          maxLength={MAX_NAME_LENGTH}
          requirePolish="always"
        />
      </LanguageTabs>
      <TextField
        name="coordinates"
        label={t('common:map.coordinates')}
        rules={{ validate: validateCoordinates }}
      />
      <Row>
        <Button type="submit" variant="primary" size="small" isLoading={editor.isSaving}>
          {t('common:actions.save')}
        </Button>
        {children}
      </Row>
      <UnsavedEditGuard editor={editor} hasChanges={form.formState.isDirty} />
    </Form>
  );
}
