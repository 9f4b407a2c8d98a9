import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { usePermission } from '../../hooks/usePermission';
import { SPACING } from '../../styles/theme';
import { type Reminder, REMINDERS } from '../../utils/plannerItems';
import { isReminderSelectable } from '../../utils/reminders';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';

interface ReminderPickerProps {
  /** Without a start time, only "Off" is enabled. */
  startAt: string | null;
  value: Reminder;
  onChange(reminder: Reminder): void;
}

/** Asks for the notification permission when the user first chooses a reminder. */
export function ReminderPicker({ startAt, value, onChange }: ReminderPickerProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { status, requestPermission } = usePermission('notifications');
  const nowMs = useNow();
  const isDenied = status === 'denied';
  const isTooLate = (reminder: Reminder) =>
    startAt !== null && !isReminderSelectable(reminder, startAt, nowMs);

  const options = REMINDERS.map(reminder => ({
    value: reminder,
    label: t(`planner.reminder.options.${reminder}`),
    isDisabled: reminder !== 'none' && (isDenied || startAt === null || isTooLate(reminder)),
  }));

  async function selectReminder(reminder: Reminder) {
    if (reminder === 'none' || status === 'granted' || (await requestPermission()) === 'granted') {
      onChange(reminder);
    }
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        options={options}
        value={isDenied ? 'none' : value}
        onChange={reminder => void selectReminder(reminder)}
      />
      {isDenied && (
        <>
          <AppText variant="caption" color="mutedText">
            {t('planner.reminder.denied')}
          </AppText>
          <Button
            variant="text"
            label={t('common.openSettings')}
            onPress={() => void device.openSystemSettings()}
          />
        </>
      )}
      {!isDenied && REMINDERS.some(isTooLate) && (
        <AppText variant="caption" color="mutedText">
          {t('planner.reminder.tooLate')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
