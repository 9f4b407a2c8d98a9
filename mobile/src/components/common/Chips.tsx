import type { LucideIcon } from 'lucide-react-native';
import { ScrollView } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  options: ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A scrolling row of single-choice chips. It brings its own horizontal padding. */
export function Chips<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={16} />}
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
