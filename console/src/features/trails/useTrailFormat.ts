import { useTranslation } from 'react-i18next';

import { useConsoleLanguage, useFormat } from '../../hooks/useFormat';
import { useItemTitle } from '../content/ItemLink';
import type { Junction, Segment, TrailNetwork } from './trailNetwork';

export function useTrailFormat() {
  const { t } = useTranslation('trails');
  const { formatNumber } = useFormat();

  function formatLength(lengthM: number): string {
    return Math.round(lengthM) < 1000
      ? `${formatNumber(lengthM)} m`
      : `${formatNumber(lengthM / 1000, 1)} km`;
  }

  function formatWalkingTime(durationMin: number): string {
    const hours = Math.floor(durationMin / 60);
    const minutes = durationMin % 60;
    const parts = [
      hours > 0 && t('units.hours', { hours }),
      (minutes > 0 || hours === 0) && t('units.minutes', { minutes }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  function formatElevation(elevationM: number): string {
    return `${formatNumber(elevationM)} m`;
  }

  return { formatLength, formatWalkingTime, formatElevation };
}

/** Names junctions and segments in the console's language. */
export function useNetworkNames(network: TrailNetwork) {
  const getItemTitle = useItemTitle();
  const collator = new Intl.Collator(useConsoleLanguage(), { numeric: true });

  function getJunctionName(junctionId: string): string {
    const junction = network.junctionsById.get(junctionId);
    return junction ? getItemTitle(junction.name) : '';
  }

  function getSegmentName({ fromNodeId, toNodeId }: Segment): string {
    return `${getJunctionName(fromNodeId)} – ${getJunctionName(toNodeId)}`;
  }

  function listJunctionOptions(junctions: Junction[] = network.junctions) {
    return junctions
      .map(({ id }) => ({ value: id, label: getJunctionName(id) }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }

  return { collator, getJunctionName, getSegmentName, listJunctionOptions };
}
