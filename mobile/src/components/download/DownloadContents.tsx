import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import Map from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/useFormatters';
import {
  ASSET_GROUPS,
  type ByteProgress,
  type DownloadProgress,
} from '../../offline/assetDownloader';
import { getDownloadBytes } from '../../offline/installer';
import type { ContentVersion } from '../../offline/types';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const GROUP_ICONS = { map: Map, photos: Image, audio: Headphones };

interface DownloadContentsProps {
  version: ContentVersion;
  progress: DownloadProgress | null;
}

/** Lists the parts of the guide with their sizes, and ticks them off during the download. */
export function DownloadContents({ version, progress }: DownloadContentsProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const language = useLanguage();
  const styles = useStyles();
  const groupBytes = {
    map: version.sizeBytes + version.mapBytes,
    photos: version.photoBytes,
    audio: version.audioBytes[language],
  };

  return (
    <Card style={styles.card}>
      {ASSET_GROUPS.filter(group => groupBytes[group] > 0).map(group => (
        <View key={group} style={styles.row}>
          <Icon icon={GROUP_ICONS[group]} />
          <AppText style={styles.label}>{t(`download.group.${group}`)}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatBytes(groupBytes[group])}
          </AppText>
          {progress && <CompletionIcon {...progress.groups[group]} />}
        </View>
      ))}
      {!progress && (
        <View style={[styles.row, styles.totalRow]}>
          <AppText variant="label" style={styles.label}>
            {t('download.total')}
          </AppText>
          <AppText variant="label">{formatBytes(getDownloadBytes(version, language))}</AppText>
        </View>
      )}
    </Card>
  );
}

function CompletionIcon({ receivedBytes, totalBytes }: ByteProgress) {
  return receivedBytes < totalBytes ? (
    <Icon icon={CircleDashed} color="mutedText" size={18} />
  ) : (
    <Icon icon={CircleCheck} color="success" size={18} />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  row: { minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  totalRow: { marginTop: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1, fontSize: 15 },
}));
