import type { ApiSchemas } from '@okolo/common/api';
import { type Language, resolveLocalized } from '@okolo/common/localized';
import { getTownDay } from '@okolo/common/townTime';
import { millisecondsInDay } from 'date-fns/constants';

import { hasItemEnded } from './plannerDays';
import type { Planner, PlannerItem } from './plannerItems';

type Event = ApiSchemas['Event'];

/** The server omits an event this long after its end, so its absence is then no deletion. */
const EVENT_RETENTION_MS = 365 * millisecondsInDay;

export interface PlannerSources {
  events: Event[];
  news: ApiSchemas['NewsItem'][];
  timeZone: string;
}

/** Returns the fields that a planner item copies from its event. */
export function copyEventFields(event: Event, language: Language, timeZone: string) {
  return {
    title: resolveLocalized(event.title, language),
    date: getTownDay(event.startAt, timeZone),
    startAt: event.startAt,
    endAt: event.endAt,
  };
}

function reconcileItem(
  item: PlannerItem,
  sources: PlannerSources,
  language: Language,
): PlannerItem {
  switch (item.kind) {
    case 'event': {
      const event = sources.events.find(({ id }) => id === item.refId);
      return event
        ? { ...item, ...copyEventFields(event, language, sources.timeZone), isAvailable: true }
        : { ...item, isAvailable: hasItemEnded(item, Date.now() - EVENT_RETENTION_MS) };
    }
    case 'news': {
      const newsItem = sources.news.find(({ id }) => id === item.refId);
      return newsItem
        ? { ...item, title: resolveLocalized(newsItem.title, language), isAvailable: true }
        : { ...item, isAvailable: false };
    }
    case 'trip':
      return item;
  }
}

/** Updates each item from its event or news item. A missing one keeps its last known fields. */
export function reconcilePlanner(
  planner: Planner,
  sources: PlannerSources,
  language: Language,
): Planner {
  return { ...planner, items: planner.items.map(item => reconcileItem(item, sources, language)) };
}
