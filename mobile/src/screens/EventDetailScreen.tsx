import type { ApiSchemas } from '@okolo/common/api';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Badge } from '../components/common/Badge';
import { ListRow } from '../components/common/ListRow';
import { EVENT_ICONS } from '../components/events/eventIcons';
import { FeedItemScreen } from '../components/events/FeedItemScreen';
import { EventPlannerCard } from '../components/planner/EventPlannerCard';
import { useRecord } from '../hooks/useContent';
import { useFormatters } from '../hooks/useFormatters';
import { useNow } from '../hooks/useNow';
import { useScheduleLabels } from '../hooks/useScheduleLabels';
import { type ScreenProps, useAppNavigation } from '../navigation/routes';
import { SPACING } from '../styles/theme';
import { hasEnded, isInProgress } from '../utils/eventSchedule';

type Event = ApiSchemas['Event'];

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  return (
    <FeedItemScreen
      table="events"
      id={route.params.eventId}
      getIcon={event => EVENT_ICONS[event.category]}
    >
      {event => <EventDetails key={event.id} event={event} />}
    </FeedItemScreen>
  );
}

function EventDetails({ event }: { event: Event }) {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const nowMs = useNow();
  const [firstLine, secondLine] = useScheduleLabels(nowMs).formatFullPeriod(event);
  const body = localize(event.body);

  return (
    <>
      <View>
        <View style={styles.badges}>
          <Badge label={t(`events.categories.${event.category}`)} />
          {isInProgress(event, nowMs) && <Badge label={t('events.happeningNow')} />}
          {hasEnded(event, nowMs) && <Badge tone="neutral" label={t('events.ended')} />}
        </View>
        <AppText variant="title">{localize(event.title)}</AppText>
        <ListRow icon={Clock} label={firstLine} description={secondLine} />
        <VenueRow event={event} />
      </View>
      <EventPlannerCard event={event} nowMs={nowMs} />
      {body ? <AppText selectable>{body}</AppText> : null}
    </>
  );
}

/** The feed can name a place that the installed package lacks; the row is then plain text. */
function VenueRow({ event }: { event: Event }) {
  const navigation = useAppNavigation();
  const { localize } = useFormatters();
  const { data: place } = useRecord('places', event.placeId);

  if (!place) {
    return event.venueText ? <ListRow icon={MapPin} label={event.venueText} /> : null;
  }
  const placeName = localize(place.name);
  return (
    <ListRow
      icon={MapPin}
      label={placeName}
      description={event.venueText === placeName ? place.addressText : event.venueText}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm },
});
