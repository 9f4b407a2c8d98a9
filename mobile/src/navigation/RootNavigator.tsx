import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { NotificationRouter } from '../components/notices/NotificationRouter';
import { useInstallation } from '../context/ContentContext';
import { useSettings, useTheme } from '../context/SettingsContext';
import { AudioPlayerScreen } from '../screens/AudioPlayerScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { DownloadScreen } from '../screens/DownloadScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { QrScannerScreen } from '../screens/QrScannerScreen';
import { WalkScreen } from '../screens/WalkScreen';
import type { Theme } from '../styles/theme';
import { navigationRef } from './navigationRef';
import { SHARED_SCREENS, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

function createNavigationTheme({ colorScheme, colors }: Theme) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, text, border } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, text, border, card: colors.surface },
  };
}

function useInitialRouteName() {
  const { settings } = useSettings();
  const installation = useInstallation();
  if (installation) {
    return 'Tabs';
  }
  return settings.isLanguageChosen ? 'Download' : 'Language';
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const initialRouteName = useInitialRouteName();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Download" component={DownloadScreen} />
        <Stack.Screen
          name="AudioPlayer"
          component={AudioPlayerScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Walk" component={WalkScreen} />
        <Stack.Screen name="QrScanner" component={QrScannerScreen} />
        <Stack.Screen name="Browser" component={BrowserScreen} />
        {SHARED_SCREENS}
      </Stack.Navigator>
      {isReady && <NotificationRouter />}
    </NavigationContainer>
  );
}
