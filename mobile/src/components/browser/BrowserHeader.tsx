import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useAppNavigation } from '../../navigation/routes';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { getWebHost, isSecureWebAddress, isWebAddress } from '../../utils/webAddress';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

export function BrowserHeader({ url, onReload }: { url: string; onReload(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { device } = useServices();
  const showSnackbar = useShowSnackbar();
  const isSecure = isSecureWebAddress(url);

  function openExternally() {
    device.openUrl(url).catch(() => showSnackbar({ message: t('browser.openFailed') }));
  }

  return (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
      <View style={styles.address}>
        <Icon
          icon={isSecure ? Lock : LockOpen}
          color={isSecure ? 'mutedText' : 'warningText'}
          size={14}
        />
        <View style={styles.host}>
          {/* The end of a host name identifies its owner, so a long one is cut at the start. */}
          <AppText variant="label" numberOfLines={1} ellipsizeMode="head">
            {getWebHost(url)}
          </AppText>
          {!isSecure && (
            <AppText variant="small" color="warningText">
              {t('browser.insecure')}
            </AppText>
          )}
        </View>
      </View>
      <IconButton icon={RotateCw} label={t('browser.reload')} onPress={onReload} />
      <IconButton
        icon={ExternalLink}
        label={t('browser.openExternally')}
        isDisabled={!isWebAddress(url)}
        onPress={openExternally}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  address: {
    flex: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  host: { flexShrink: 1 },
}));
