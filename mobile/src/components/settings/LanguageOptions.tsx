import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@okolo/common/localized';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { useLanguage } from '../../context/SettingsContext';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function LanguageOptions({ onSelect }: { onSelect(language: Language): void }) {
  const styles = useStyles();
  const currentLanguage = useLanguage();
  return (
    <View role="radiogroup" style={styles.options}>
      {LANGUAGES.map(language => {
        const isSelected = language === currentLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={language}
            onPress={() => onSelect(language)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText variant="bodyStrong">{LANGUAGE_NAMES[language]}</AppText>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'mutedText'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { gap: SPACING.sm },
  option: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
