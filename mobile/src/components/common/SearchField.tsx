import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../context/SettingsContext';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={colorScheme}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="mutedText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
