import { parseTownTime } from '@okolo/common/townTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanner } from '../../context/PlannerContext';
import { useTimeZone } from '../../hooks/useFormatters';
import { SPACING } from '../../styles/theme';
import type { PlannerItem } from '../../utils/plannerItems';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chips } from '../common/Chips';
import { Sheet } from '../common/Sheet';
import { ReminderPicker } from './ReminderPicker';

const FIRST_START_HOUR = 6;
const LAST_START_HOUR = 20;

const START_TIMES = Array.from(
  { length: LAST_START_HOUR - FIRST_START_HOUR + 1 },
  (_, index) => `${String(FIRST_START_HOUR + index).padStart(2, '0')}:00`,
);

interface ReminderSheetProps {
  item: PlannerItem;
  nowMs: number;
  onClose(): void;
}

/** Edits an item's reminder. A trip has no start time of its own, so the user chooses one here. */
export function ReminderSheet({ item, nowMs, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const { updateItem } = usePlanner();
  const timeZone = useTimeZone();

  const startOptions = START_TIMES.map(time => ({
    value: parseTownTime(`${item.date}T${time}`, timeZone).toISOString(),
    label: time,
  })).filter(option => Date.parse(option.value) > nowMs);

  async function saveChange(patch: Partial<PlannerItem>) {
    if (!(await updateItem(item.refId, patch))) {
      // The sheet would cover the snackbar that reports the failure.
      onClose();
    }
  }

  return (
    <Sheet isOpen title={t('planner.reminder.title')} onClose={onClose}>
      <AppText color="mutedText">{item.title}</AppText>
      {item.kind === 'trip' && startOptions.length > 0 && (
        <View>
          <AppText variant="label">{t('planner.reminder.startTime')}</AppText>
          <View style={styles.startTimes}>
            <Chips
              options={startOptions}
              value={item.startAt ?? ''}
              onChange={startAt => void saveChange({ startAt })}
            />
          </View>
        </View>
      )}
      <ReminderPicker
        startAt={item.startAt}
        value={item.reminder}
        onChange={reminder => void saveChange({ reminder })}
      />
      <Button label={t('planner.reminder.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ startTimes: { marginHorizontal: -SPACING.lg } });
