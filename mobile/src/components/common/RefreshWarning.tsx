import CloudAlert from 'lucide-react-native/icons/cloud-exclamation-point';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNetworkState } from '../../context/NetworkContext';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface RefreshWarningProps {
  isRefreshFailed: boolean;
  onRetry(): void;
}

/** Says that the list below is a stored copy, while offline or after a failed refresh. */
export function RefreshWarning({ isRefreshFailed, onRetry }: RefreshWarningProps) {
  const { t } = useTranslation();
  const { isOnline } = useNetworkState();
  if (isOnline && !isRefreshFailed) {
    return null;
  }
  return (
    <View style={styles.row} aria-live="polite">
      <Icon icon={isOnline ? CloudAlert : WifiOff} color="warningText" size={18} />
      <AppText variant="caption" color="warningText" style={styles.message}>
        {t(isOnline ? 'events.refreshFailed' : 'events.offline')}
      </AppText>
      {isOnline && (
        <IconButton icon={RotateCw} color="primary" label={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
});
