import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useScheduleLabels } from '../../hooks/useScheduleLabels';
import { SPACING } from '../../styles/theme';
import { groupItemsByDay } from '../../utils/plannerDays';
import type { PlannerItem } from '../../utils/plannerItems';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { PlannerCard } from './PlannerCard';
import { ReminderSheet } from './ReminderSheet';

export function PlannerList({ items }: { items: PlannerItem[] }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { formatDay } = useScheduleLabels(nowMs);
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const editedItem = items.find(item => item.id === editedItemId);
  const days = groupItemsByDay(items, nowMs, useTimeZone());
  const firstPastDay = days.find(day => day.isPast);

  return (
    <>
      <CardList
        data={days}
        keyExtractor={day => day.date}
        renderItem={({ item: day }) => (
          <View style={styles.day}>
            {day === firstPastDay && (
              <AppText variant="heading" style={styles.earlier}>
                {t('planner.earlier')}
              </AppText>
            )}
            <AppText role="heading" variant="label" color={day.isPast ? 'mutedText' : 'primary'}>
              {formatDay(day.date, 'PPPP')}
            </AppText>
            {day.items.map(item => (
              <PlannerCard
                key={item.id}
                item={item}
                nowMs={nowMs}
                onEditReminder={() => setEditedItemId(item.id)}
              />
            ))}
          </View>
        )}
      />
      {editedItem && (
        <ReminderSheet item={editedItem} nowMs={nowMs} onClose={() => setEditedItemId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  earlier: { marginTop: SPACING.sm },
});
