import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MiniPlayer } from '../components/audio/MiniPlayer';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';
import type { TabRoot } from './routes';

/** Five labels share the width of the screen, so they cannot grow as far as other text. */
const MAX_LABEL_SCALE = 1.2;

const TABS: Record<string, { root: TabRoot; icon: LucideIcon }> = {
  HomeTab: { root: 'Home', icon: House },
  PlacesTab: { root: 'Places', icon: MapPin },
  MapTab: { root: 'Map', icon: Map },
  TrailsTab: { root: 'Trails', icon: Route },
  PlannerTab: { root: 'Planner', icon: CalendarDays },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <MiniPlayer />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const { root, icon } = TABS[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'mutedText';

          function selectTab() {
            // The selected tab's stack pops to its first screen on this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) {
              navigation.navigate(route.name);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={icon} color={color} size={22} />
              </View>
              <AppText
                variant="small"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(`common.tabs.${root}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.tint },
}));
