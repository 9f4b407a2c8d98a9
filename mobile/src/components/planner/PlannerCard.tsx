import { getTownDay } from '@okolo/common/townTime';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanner } from '../../context/PlannerContext';
import { useRecord } from '../../hooks/useContent';
import { useFormatters, useTimeZone } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { useScheduleLabels } from '../../hooks/useScheduleLabels';
import { useAppNavigation } from '../../navigation/routes';
import { RADIUS, SPACING } from '../../styles/theme';
import { formatDuration } from '../../utils/format';
import { getItemPeriod, hasItemEnded } from '../../utils/plannerDays';
import type { PlannerItem } from '../../utils/plannerItems';
import { listReminderTriggers } from '../../utils/reminders';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

const KIND_ICONS = { event: CalendarDays, news: Newspaper, trip: Route };

interface PlannerCardProps {
  item: PlannerItem;
  nowMs: number;
  onEditReminder(): void;
}

function useItemDetails(item: PlannerItem, nowMs: number) {
  const { t } = useTranslation();
  const { trips } = usePlanner();
  const { formatDate, formatDistance } = useFormatters();
  const { formatShortPeriod } = useScheduleLabels(nowMs);
  const { data: event } = useRecord('events', item.kind === 'event' ? item.refId : null);
  const { data: newsItem } = useRecord('news', item.kind === 'news' ? item.refId : null);
  const period = getItemPeriod(item);
  const trip = trips.find(({ id }) => id === item.refId);

  const summaryParts = {
    event: [period && formatShortPeriod(period)],
    news: [t('planner.kinds.news')],
    trip: [
      item.startAt && formatDate(item.startAt, 'HH:mm'),
      trip && formatDistance(trip.totalKm * 1000),
      trip && formatDuration(trip.totalMin),
    ],
  };
  return {
    summary: summaryParts[item.kind].filter(Boolean).join(' · '),
    venueText: event?.venueText,
    thumbnailUrl: (event ?? newsItem)?.thumbnailUrl,
  };
}

function isUpcoming(item: PlannerItem, nowMs: number, timeZone: string): boolean {
  if (item.kind === 'trip') {
    return item.date >= getTownDay(nowMs, timeZone);
  }
  return item.isAvailable && item.startAt !== null && Date.parse(item.startAt) > nowMs;
}

export function PlannerCard({ item, nowMs, onEditReminder }: PlannerCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { removeWithUndo } = usePlanner();
  const { status: permission } = usePermission('notifications');
  const { summary, venueText, thumbnailUrl } = useItemDetails(item, nowMs);
  const { title, refId, isAvailable } = item;
  const isEnded = isAvailable && hasItemEnded(item, nowMs);
  const isGreyed = isEnded || !isAvailable;
  const canRemind = isUpcoming(item, nowMs, useTimeZone());
  const hasReminder =
    permission === 'granted' &&
    listReminderTriggers([item]).some(trigger => trigger.timestampMs > nowMs);

  const openItem = {
    event: () => navigation.navigate('EventDetail', { eventId: refId }),
    news: () => navigation.navigate('NewsDetail', { newsId: refId }),
    trip: () => navigation.navigate('TripDetail', { tripId: refId }),
  }[item.kind];

  const content = (
    <>
      <Picture
        url={thumbnailUrl}
        icon={KIND_ICONS[item.kind]}
        iconSize={24}
        style={[styles.thumbnail, isGreyed && styles.greyed]}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isGreyed ? 'mutedText' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {summary}
        </AppText>
        {venueText ? (
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {venueText}
          </AppText>
        ) : null}
        {!isAvailable && <Badge tone="warning" label={t('planner.unavailable')} />}
        {isEnded && <Badge tone="neutral" label={t('events.ended')} />}
        {hasReminder && <Badge label={t(`planner.reminder.options.${item.reminder}`)} />}
      </View>
    </>
  );

  return (
    <Card style={styles.card}>
      {isAvailable ? (
        <Touchable onPress={openItem} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <View>
        <IconButton
          icon={X}
          color="mutedText"
          label={t('planner.removeItem', { title })}
          onPress={() => void removeWithUndo(refId)}
        />
        {canRemind && (
          <IconButton
            icon={hasReminder ? BellRing : Bell}
            color={hasReminder ? 'primary' : 'mutedText'}
            label={t('planner.reminder.edit', { title })}
            onPress={onEditReminder}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.xs },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.picture },
  greyed: { opacity: 0.4 },
  text: { flex: 1, gap: 2 },
});
