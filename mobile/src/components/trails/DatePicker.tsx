import { DATE_LOCALES } from '@okolo/common/townTime';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../context/SettingsContext';
import { createStyleHook } from '../../styles/createStyleHook';
import { MAX_FIXED_BOX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const DAYS_PER_WEEK = 7;

/** `value` and `minimum` are calendar days as `yyyy-MM-dd`, so no time zone applies. */
interface DatePickerProps {
  value: string;
  minimum: string;
  onChange(value: string): void;
}

export function DatePicker({ value, minimum, onChange }: DatePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = DATE_LOCALES[useLanguage()];
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const dates = eachDayOfInterval({
    start: startOfISOWeek(month),
    end: endOfISOWeek(endOfMonth(month)),
  });

  function renderDay(date: Date) {
    const day = format(date, 'yyyy-MM-dd');
    const isSelected = day === value;
    return (
      <View key={day} style={styles.column}>
        {isSameMonth(date, month) && (
          <Touchable
            role="radio"
            aria-label={format(date, 'PPPP', { locale })}
            aria-checked={isSelected}
            disabled={day < minimum}
            onPress={() => onChange(day)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
            >
              {date.getDate()}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="bodyStrong" aria-live="polite" style={styles.month}>
          {format(month, 'LLLL y', { locale })}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('trips.form.previousMonth')}
          isDisabled={month <= parseISO(minimum)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('trips.form.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map(date => (
          <View key={date.getDay()} style={styles.column}>
            <AppText
              variant="small"
              color="mutedText"
              maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
            >
              {format(date, 'cccccc', { locale })}
            </AppText>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('trips.form.date')} style={styles.grid}>
        {dates.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never wraps the last column.
  column: { width: '14.28%', alignItems: 'center' },
  day: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
