import Globe from 'lucide-react-native/icons/globe';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BrowserHeader } from '../components/browser/BrowserHeader';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';
import { useNetworkState } from '../context/NetworkContext';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/SettingsContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import type { ScreenProps } from '../navigation/routes';
import { RADIUS, SPACING } from '../styles/theme';
import { isWebAddress } from '../utils/webAddress';

type LoadStatus = 'loading' | 'loaded' | 'failed';

export function BrowserScreen({ route }: ScreenProps<'Browser'>) {
  const { t } = useTranslation();
  const { WebView } = useServices();
  const { isOnline } = useNetworkState();
  const showSnackbar = useShowSnackbar();
  const [request, setRequest] = useState({ url: route.params.url, attemptCount: 0 });
  const [currentUrl, setCurrentUrl] = useState(route.params.url);
  const [status, setStatus] = useState<LoadStatus>('loading');

  function reloadPage() {
    setRequest({ url: currentUrl, attemptCount: request.attemptCount + 1 });
    setStatus('loading');
  }

  function shouldLoadUrl(url: string): boolean {
    // Pages create `about:` frames by themselves, and the user has followed no link.
    if (!isWebAddress(url) && !url.startsWith('about:')) {
      showSnackbar({ message: t('browser.refused') });
    }
    return isWebAddress(url);
  }

  function renderPage() {
    const retryAction = { label: t('common.retry'), onPress: reloadPage };
    if (!isWebAddress(request.url)) {
      return (
        <StateView icon={Globe} title={t('browser.error.title')} message={t('browser.refused')} />
      );
    }
    if (!isOnline && status !== 'loaded') {
      return (
        <StateView
          icon={WifiOff}
          title={t('browser.offline.title')}
          message={t('browser.offline.message')}
          action={retryAction}
        />
      );
    }
    if (status === 'failed') {
      return (
        <StateView
          icon={Globe}
          title={t('browser.error.title')}
          message={t('browser.error.message')}
          action={retryAction}
        />
      );
    }
    return (
      <View style={styles.page}>
        <WebView
          key={request.attemptCount}
          url={request.url}
          shouldLoadUrl={shouldLoadUrl}
          onNavigate={url => setCurrentUrl(previousUrl => (isWebAddress(url) ? url : previousUrl))}
          // A failed load also ends, and must stay failed.
          onLoadEnd={() => setStatus(previous => (previous === 'failed' ? previous : 'loaded'))}
          onError={() => setStatus('failed')}
        />
        {status === 'loading' && <LoadingIndicator />}
      </View>
    );
  }

  return (
    <Screen>
      <BrowserHeader url={currentUrl} onReload={reloadPage} />
      {renderPage()}
    </Screen>
  );
}

function LoadingIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card variant="floating" style={styles.loading}>
      <ActivityIndicator color={colors.primary} />
      <AppText variant="label">{t('browser.loading')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  loading: {
    position: 'absolute',
    top: SPACING.xl,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
