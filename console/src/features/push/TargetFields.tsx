import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { useConsoleLanguage, useFormat } from '../../hooks/useFormat';
import { getErrorMessage } from '../../lib/apiErrors';
import { CONTENT_KINDS } from '../content/contentKinds';
import { useAllItems } from '../content/contentQueries';
import type { NoticeDraft, TargetType } from './notice';
import { createTargetOptions, type Target } from './targetOptions';

const TARGET_TYPES: TargetType[] = ['none', 'news', 'event', 'place'];

export function TargetFields() {
  const { t } = useTranslation('push');
  const { control, resetField } = useFormContext<NoticeDraft>();
  const targetType = useWatch({ control, name: 'targetType' });

  return (
    <FieldRow>
      <SelectField
        name="targetType"
        label={t('fields.targetType')}
        options={TARGET_TYPES.map(value => ({ value, label: t(`targetTypes.${value}`) }))}
        onChange={() => resetField('targetId')}
      />
      {targetType !== 'none' && <TargetSelectField targetType={targetType} />}
    </FieldRow>
  );
}

function TargetSelectField({ targetType }: { targetType: Exclude<TargetType, 'none'> }) {
  const { t } = useTranslation(['push', 'common']);
  const language = useConsoleLanguage();
  const { formatDateTime } = useFormat();
  const query = useAllItems<Target>(CONTENT_KINDS[targetType].path, { status: 'published' });
  const options = createTargetOptions(query.data ?? [], language, query.dataUpdatedAt);

  function getHint() {
    if (query.error) {
      return getErrorMessage(query.error);
    }
    if (query.isSuccess && options.length === 0) {
      return t('noTargets');
    }
    return targetType === 'place' ? t('placeTargetHint') : undefined;
  }

  return (
    <SelectField
      name="targetId"
      label={t(`targetLabels.${targetType}`)}
      hint={getHint()}
      rules={{ required: 'target_required' }}
      emptyLabel={t(query.isPending ? 'common:states.loading' : 'common:form.choose')}
      options={options.map(({ id, title, time }) => ({
        value: id,
        label: time ? `${title} · ${formatDateTime(time)}` : title,
      }))}
    />
  );
}
