import type { ApiSchemas } from '@okolo/common/api';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanner } from '../../context/PlannerContext';
import { useEventEntry } from '../../hooks/usePlannerEntry';
import { SPACING } from '../../styles/theme';
import { hasEnded } from '../../utils/eventSchedule';
import type { Reminder } from '../../utils/plannerItems';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PlannerButton } from './PlannerButton';
import { ReminderPicker } from './ReminderPicker';

interface EventPlannerCardProps {
  event: ApiSchemas['Event'];
  nowMs: number;
}

/** Adds or removes `event`. Its reminder can be chosen before or after it is added. */
export function EventPlannerCard({ event, nowMs }: EventPlannerCardProps) {
  const { t } = useTranslation();
  const { updateItem } = usePlanner();
  const [draftReminder, setDraftReminder] = useState<Reminder>('none');
  const { item, toggleItem } = useEventEntry(event, draftReminder);

  function changeReminder(reminder: Reminder) {
    setDraftReminder(reminder);
    if (item) {
      void updateItem(event.id, { reminder });
    }
  }

  const button = <PlannerButton isSaved={item !== undefined} onPress={() => void toggleItem()} />;
  if (Date.parse(event.startAt) <= nowMs) {
    return item || !hasEnded(event, nowMs) ? button : null;
  }
  return (
    <Card variant="tint" style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={Bell} size={18} />
        <AppText variant="label">{t('planner.reminder.title')}</AppText>
      </View>
      <ReminderPicker
        startAt={event.startAt}
        value={item?.reminder ?? draftReminder}
        onChange={changeReminder}
      />
      {button}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
