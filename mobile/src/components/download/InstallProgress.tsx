import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInstallActions } from '../../context/InstallContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { ByteProgress } from '../../offline/assetDownloader';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

/** The running download with its Cancel button. `progress` is null until the size is known. */
export function InstallProgress({ progress }: { progress: ByteProgress | null }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { cancelInstall } = useInstallActions();
  const fraction = progress?.totalBytes ? progress.receivedBytes / progress.totalBytes : 0;
  const status = progress
    ? t('download.progress', {
        received: formatBytes(progress.receivedBytes),
        total: formatBytes(progress.totalBytes),
      })
    : t('download.preparing');

  return (
    <View style={styles.container}>
      <ProgressBar fraction={fraction} label={t('download.progressLabel')} />
      <View style={styles.status}>
        <AppText variant="caption" color="mutedText">
          {status}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {Math.floor(fraction * 100)}%
        </AppText>
      </View>
      <Button label={t('common.cancel')} variant="outlined" onPress={cancelInstall} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  status: { flexDirection: 'row', justifyContent: 'space-between' },
});
