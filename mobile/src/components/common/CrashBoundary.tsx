import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/SettingsContext';
import { createStyleHook } from '../../styles/createStyleHook';
import { StateView } from './StateView';

/** Reports a rendering error, and offers a restart that mounts its children anew. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReports } = useServices();

  function reportError(error: unknown) {
    crashReports.recordError(error instanceof Error ? error : new Error(String(error)));
  }

  return (
    <ErrorBoundary FallbackComponent={CrashView} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <StateView
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
