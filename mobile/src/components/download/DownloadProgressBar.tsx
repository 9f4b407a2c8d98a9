import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { ByteProgress } from '../../offline/assetDownloader';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

/** `progress` is null until the package has named the missing files. */
export function DownloadProgressBar({ progress }: { progress: ByteProgress | null }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const fraction = progress ? progress.receivedBytes / progress.totalBytes : 0;
  const status = progress
    ? t('download.progress', {
        received: formatBytes(progress.receivedBytes),
        total: formatBytes(progress.totalBytes),
      })
    : t('download.preparing');

  return (
    <View style={styles.container}>
      <ProgressBar fraction={fraction} label={t('download.progressLabel')} />
      <View style={styles.figures}>
        <AppText variant="caption" color="mutedText">
          {status}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {Math.floor(fraction * 100)}%
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
