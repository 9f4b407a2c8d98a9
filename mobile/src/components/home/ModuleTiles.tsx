import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Headphones from 'lucide-react-native/icons/headphones';
import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Route from 'lucide-react-native/icons/route';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { openTab } from '../../navigation/navigationRef';
import { type TabRoot, useAppNavigation } from '../../navigation/routes';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Below this width, in points divided by the font scale, a label no longer fits a quarter of it. */
const MIN_FOUR_COLUMN_WIDTH = 300;

type ModuleRoute = 'AudioGuide' | 'NewsAndEvents' | 'QrScanner' | 'Weather';

export function ModuleTiles() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '50%' : '25%';

  const createTabTile = (root: TabRoot, icon: LucideIcon) => ({
    icon,
    label: t(`common.tabs.${root}`),
    onPress: () => openTab(root),
  });
  const createScreenTile = (name: ModuleRoute, icon: LucideIcon) => ({
    icon,
    label: t(`home.tiles.${name}`),
    onPress: () => navigation.navigate(name),
  });
  const tiles = [
    createTabTile('Places', MapPin),
    createTabTile('Map', Map),
    createScreenTile('AudioGuide', Headphones),
    createTabTile('Trails', Route),
    createScreenTile('NewsAndEvents', Newspaper),
    createTabTile('Planner', CalendarDays),
    createScreenTile('QrScanner', ScanQrCode),
    createScreenTile('Weather', CloudSun),
  ];

  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[styles.tile, { width: tileWidth }]}>
          <View style={styles.iconBox}>
            <Icon icon={icon} size={24} />
          </View>
          <AppText variant="small" android_hyphenationFrequency="normal" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  tile: { alignItems: 'center', gap: SPACING.xs },
  iconBox: {
    width: 64,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.tint,
  },
  label: { textAlign: 'center' },
}));
