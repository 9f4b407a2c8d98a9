import type { ApiSchemas } from '@okolo/common/api';

import { EMPTY_LOCALIZED } from '../../../utils/translationStatus';
import { DEFAULT_TRAIL_COLOUR, type Trail } from '../trailType';

export function toFormValues(trail: Trail | undefined) {
  return {
    name: trail?.name ?? EMPTY_LOCALIZED,
    description: trail?.description ?? EMPTY_LOCALIZED,
    colour: trail?.colour.toLowerCase() ?? DEFAULT_TRAIL_COLOUR,
    difficulty: trail?.difficulty ?? 'easy',
    segmentIds: trail?.segmentIds ?? [],
    startNodeId: trail?.startNodeId ?? null,
    placeIds: trail?.placeIds ?? [],
    durationOverrideMin: String(trail?.durationOverrideMin ?? ''),
    elevationGainOverrideM: String(trail?.elevationGainOverrideM ?? ''),
  };
}

export type TrailValues = ReturnType<typeof toFormValues>;

/** Returns null unless `text` is a whole number. Spaces may group its digits. */
export function parseOverride(text: string): number | null {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function toInput(values: TrailValues): ApiSchemas['TrailInput'] {
  return {
    ...values,
    durationOverrideMin: parseOverride(values.durationOverrideMin),
    elevationGainOverrideM: parseOverride(values.elevationGainOverrideM),
  };
}
