import { useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Chips';
import { Touchable } from './Touchable';

/** Above this text size, segments take the width of their labels and wrap into rows. */
const MAX_EQUAL_WIDTH_FONT_SCALE = 1.2;

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_EQUAL_WIDTH_FONT_SCALE ? 'auto' : 0;
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'mutedText'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
