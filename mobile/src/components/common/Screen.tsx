import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/SettingsContext';
import { createStyleHook } from '../../styles/createStyleHook';
import { Snackbar } from './Snackbar';

interface ScreenProps extends PropsWithChildren {
  /** The safe areas to keep clear. Omit `top` to draw under the status bar. */
  edges?: ('top' | 'bottom')[];
  /** Stays below the content and the snackbar. */
  footer?: ReactNode;
  /** Forces light status bar icons, for a screen that is dark in both themes. */
  hasDarkTop?: boolean;
}

/** The root of every screen: background, safe areas, status bar and snackbar. */
export function Screen({ edges = ['top', 'bottom'], footer, hasDarkTop, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? bottomInset : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.content}>
        {children}
        <FocusedOverlays
          hasDarkTop={hasDarkTop}
          bottomInset={bottomInset - padding.paddingBottom}
        />
      </View>
      {footer}
    </View>
  );
}

interface FocusedOverlaysProps extends Pick<ScreenProps, 'hasDarkTop'> {
  /** The part of the bottom safe area that the content extends into. */
  bottomInset: number;
}

function FocusedOverlays({ hasDarkTop, bottomInset }: FocusedOverlaysProps) {
  const { colorScheme } = useTheme();
  if (!useIsFocused()) {
    return null;
  }
  return (
    <>
      <StatusBar
        barStyle={hasDarkTop || colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <Snackbar bottomInset={bottomInset} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
