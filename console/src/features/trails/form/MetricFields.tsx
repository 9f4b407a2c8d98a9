import type { ApiSchemas } from '@okolo/common/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/common/Banner';
import { FieldRow } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { postJson } from '../../../lib/apiClient';
import type { Course } from '../course';
import { TrailMetrics } from '../TrailMetrics';
import { parseOverride, type TrailValues } from './trailValues';

const OVERRIDE_RULES = {
  validate: (text: string) => text.trim() === '' || parseOverride(text) !== null || 'whole_number',
};

/** The metrics that the server computes for `course`, and the fields that override them. */
export function MetricFields({ course }: { course: Course | null }) {
  const { t } = useTranslation('trails');
  const [durationText, gainText] = useWatch<
    TrailValues,
    ['durationOverrideMin', 'elevationGainOverrideM']
  >({ name: ['durationOverrideMin', 'elevationGainOverrideM'] });

  const input = { ...course, elevationGainOverrideM: parseOverride(gainText) };
  const { data, error } = useQuery({
    queryKey: ['trailMeasurement', input],
    queryFn: () => postJson<ApiSchemas['TrailMeasurement']>('/trails/measurement', input),
    enabled: course !== null,
    placeholderData: keepPreviousData,
  });
  const measurement = course ? data : undefined;
  const lacksElevations = measurement?.hasElevations === false;

  return (
    <>
      <TrailMetrics
        metrics={
          measurement && {
            ...measurement,
            durationMin: parseOverride(durationText) ?? measurement.durationMin,
          }
        }
      />
      <ErrorBanner error={error} />
      <FieldRow>
        <TextField
          name="durationOverrideMin"
          label={t('metrics.durationOverride')}
          hint={t('metrics.durationHint')}
          inputMode="numeric"
          placeholder={measurement && String(measurement.durationMin)}
          rules={OVERRIDE_RULES}
        />
        <TextField
          name="elevationGainOverrideM"
          label={t('metrics.elevationGainOverride')}
          hint={t(lacksElevations ? 'metrics.noElevations' : 'metrics.elevationGainHint')}
          inputMode="numeric"
          placeholder={measurement && String(measurement.elevationGainM)}
          rules={OVERRIDE_RULES}
        />
      </FieldRow>
    </>
  );
}
