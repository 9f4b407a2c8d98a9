import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const ICON_COLORS = { info: 'primary', warning: 'warningText', danger: 'danger' } as const;

interface BannerProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: keyof typeof ICON_COLORS;
  /** Makes the whole banner a button. Otherwise, pass buttons as children. */
  onPress?(): void;
}

export function Banner({ icon, title, message, tone = 'info', onPress, children }: BannerProps) {
  const styles = useStyles();
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <Card variant="tint" onPress={onPress} style={[styles.banner, styles[tone]]}>
      <View style={styles.row}>
        <Icon icon={icon} color={ICON_COLORS[tone]} size={22} />
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {message ? (
            <AppText variant="caption" color="mutedText">
              {message}
            </AppText>
          ) : null}
        </View>
        {onPress && <Icon icon={ChevronRight} color="text" size={18} />}
      </View>
      {children}
    </Card>
  );
}

/** The row of buttons in a `Banner`. */
export function BannerActions({ children }: PropsWithChildren) {
  return <View style={useStyles().actions}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, borderWidth: 0 },
  info: {},
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
}));
