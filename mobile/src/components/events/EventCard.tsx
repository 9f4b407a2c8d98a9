import type { ApiSchemas } from '@okolo/common/api';
import { getTownDay } from '@okolo/common/townTime';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters, useTimeZone } from '../../hooks/useFormatters';
import { useEventEntry } from '../../hooks/usePlannerEntry';
import { useScheduleLabels } from '../../hooks/useScheduleLabels';
import { useAppNavigation } from '../../navigation/routes';
import { createStyleHook } from '../../styles/createStyleHook';
import { MAX_FIXED_BOX_FONT_SCALE, RADIUS, SPACING } from '../../styles/theme';
import { getListingInstantMs, isInProgress } from '../../utils/eventSchedule';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';
import { EVENT_ICONS } from './eventIcons';

interface EventCardProps {
  event: ApiSchemas['Event'];
  nowMs: number;
}

/** The first event of a list, with its photo at full width. */
export function FeaturedEventCard({ event, nowMs }: EventCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { localize } = useFormatters();
  const { formatDay } = useScheduleLabels(nowMs);
  const startDay = getTownDay(event.startAt, useTimeZone());
  const dayLabel = isInProgress(event, nowMs)
    ? t('events.happeningNow')
    : formatDay(startDay, `EEEE, ${t('events.shortDatePattern')}`);

  return (
    <Card style={styles.featuredCard}>
      <Touchable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
        <Picture
          url={event.imageUrl}
          icon={EVENT_ICONS[event.category]}
          iconSize={56}
          style={styles.featuredPicture}
        />
        <View style={styles.featuredText}>
          <Badge label={dayLabel} />
          <AppText variant="subheading">{localize(event.title)}</AppText>
          <EventSummary event={event} nowMs={nowMs} />
        </View>
      </Touchable>
      <View style={styles.featuredToggle}>
        <PlannerToggle event={event} />
      </View>
    </Card>
  );
}

export function EventCard({ event, nowMs }: EventCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { localize, formatDate } = useFormatters();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={styles.row}
      >
        <View style={styles.tile}>
          <Picture
            url={event.thumbnailUrl}
            icon={EVENT_ICONS[event.category]}
            iconSize={24}
            style={styles.thumbnail}
          />
          <AppText
            variant="small"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
            style={styles.date}
          >
            {formatDate(getListingInstantMs(event, nowMs), t('events.shortDatePattern'))}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {localize(event.title)}
          </AppText>
          <EventSummary event={event} nowMs={nowMs} />
        </View>
      </Touchable>
      <PlannerToggle event={event} />
    </Card>
  );
}

function EventSummary({ event, nowMs }: EventCardProps) {
  const { t } = useTranslation();
  const { formatShortPeriod } = useScheduleLabels(nowMs);
  return (
    <View>
      <AppText variant="caption" color="mutedText">
        {formatShortPeriod(event)} · {t(`events.categories.${event.category}`)}
      </AppText>
      {event.venueText ? (
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {event.venueText}
        </AppText>
      ) : null}
    </View>
  );
}

function PlannerToggle({ event }: Pick<EventCardProps, 'event'>) {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { item, toggleItem } = useEventEntry(event);
  return (
    <IconButton
      icon={item ? CalendarCheck : CalendarPlus}
      label={t(item ? 'planner.removeItem' : 'planner.addItem', { title: localize(event.title) })}
      variant={item ? 'filled' : 'plain'}
      color={item ? 'onPrimary' : 'primary'}
      onPress={() => void toggleItem()}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  featuredCard: { padding: 0, overflow: 'hidden' },
  featuredPicture: { width: '100%', aspectRatio: 2 },
  featuredText: { gap: SPACING.xs, padding: SPACING.md, paddingRight: 60 },
  featuredToggle: { position: 'absolute', right: SPACING.sm, bottom: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.sm },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 68, borderRadius: RADIUS.picture, overflow: 'hidden' },
  thumbnail: { height: 52 },
  date: { paddingVertical: 2, textAlign: 'center', backgroundColor: colors.primary },
  text: { flex: 1, gap: 2 },
}));
