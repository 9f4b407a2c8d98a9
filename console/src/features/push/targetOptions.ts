import type { ApiSchemas } from '@okolo/common/api';
import { resolveLocalized, type Language } from '@okolo/common/localized';

export type Target = ApiSchemas['Place'] | ApiSchemas['Event'] | ApiSchemas['NewsItem'];

export interface TargetOption {
  id: string;
  title: string;
  /** When an event starts or a news item appeared. A place has no time. */
  time: string | null;
}

function getTime(target: Target): string | null {
  if ('startAt' in target) {
    return target.startAt;
  }
  return 'publishedAt' in target ? target.publishedAt : null;
}

function isCurrent(target: Target, now: number): boolean {
  if ('endAt' in target) {
    return Date.parse(target.endAt) >= now;
  }
  return !('publishedAt' in target) || Date.parse(target.publishedAt) <= now;
}

/** Drops ended events and scheduled news. Sorts by distance in time from `now`, then by title. */
export function createTargetOptions(
  targets: Target[],
  language: Language,
  now: number,
): TargetOption[] {
  const getTimeDistance = ({ time }: TargetOption) => (time ? Math.abs(Date.parse(time) - now) : 0);
  return targets
    .filter(target => isCurrent(target, now))
    .map(target => ({
      id: target.id,
      title: resolveLocalized('name' in target ? target.name : target.title, language),
      time: getTime(target),
    }))
    .sort(
      (first, second) =>
        getTimeDistance(first) - getTimeDistance(second) ||
        first.title.localeCompare(second.title, language),
    );
}
