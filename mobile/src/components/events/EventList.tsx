import type { ApiSchemas } from '@okolo/common/api';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { EVENT_FILTERS, type EventFilter, hasEnded, selectEvents } from '../../utils/eventSchedule';
import { CardList } from '../common/CardList';
import { Chips } from '../common/Chips';
import { StateView } from '../common/StateView';
import { EventCard, FeaturedEventCard } from './EventCard';

interface EventListProps {
  events: ApiSchemas['Event'][];
  onRefresh(): Promise<unknown>;
}

export function EventList({ events, onRefresh }: EventListProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const timeZone = useTimeZone();
  const [filter, setFilter] = useState<EventFilter>('all');
  const selectedEvents = useMemo(
    () => selectEvents(events, filter, nowMs, timeZone),
    [events, filter, nowMs, timeZone],
  );

  const hasLaterEvents = events.some(event => !hasEnded(event, nowMs));
  const emptyView = (
    <StateView
      icon={CalendarDays}
      title={t(`events.noEvents.${filter}`)}
      message={t(hasLaterEvents ? 'events.noEvents.laterMessage' : 'events.noEvents.message')}
      action={
        hasLaterEvents
          ? { label: t('events.noEvents.showAll'), onPress: () => setFilter('all') }
          : { label: t('events.refresh'), onPress: () => void onRefresh() }
      }
    />
  );

  return (
    <>
      <Chips<EventFilter>
        options={EVENT_FILTERS.map(value => ({ value, label: t(`events.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {selectedEvents.length === 0 ? (
        emptyView
      ) : (
        <CardList
          key={filter}
          data={selectedEvents}
          keyExtractor={event => event.id}
          renderItem={({ item, index }) =>
            index === 0 && item.imageUrl !== null ? (
              <FeaturedEventCard event={item} nowMs={nowMs} />
            ) : (
              <EventCard event={item} nowMs={nowMs} />
            )
          }
          onRefresh={onRefresh}
        />
      )}
    </>
  );
}
