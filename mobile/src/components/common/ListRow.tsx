import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../context/SettingsContext';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowTextProps {
  icon?: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

function RowText({ icon, label, description, isDestructive }: RowTextProps) {
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowTextProps, PropsWithChildren {
  value?: string;
  onPress?(): void;
}

/** A row of a settings card. Children follow the text. */
export function ListRow({ value, onPress, children, ...textProps }: ListRowProps) {
  const content = (
    <>
      <RowText {...textProps} />
      {value ? (
        <AppText color="mutedText" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {children}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {!textProps.isDestructive && <Icon icon={ChevronRight} color="mutedText" size={18} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one target for a thumb and for a screen reader. */
export function SwitchRow({ value, onChange, isDisabled, ...textProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={textProps.label}
      accessibilityHint={textProps.description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText {...textProps} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.mutedText, true: colors.primary }}
          thumbColor={colors.onInverseSurface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  indicator: { pointerEvents: 'none' },
});
