import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useInstallActions, useInstallState } from '../../context/InstallContext';
import { useNetworkState } from '../../context/NetworkContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useMissingAudioBytes } from '../../hooks/useGuideStops';
import { useInstallErrorMessage } from '../../hooks/useInstallErrorMessage';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { InstallProgress } from '../download/InstallProgress';

interface AudioDownloadBannerProps {
  title: string;
  message: string;
  onDownloaded?(): void;
}

/** Fetches the current language's missing or corrupt recordings, and nothing else. */
export function AudioDownloadBanner({ title, message, onDownloaded }: AudioDownloadBannerProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { isOnline } = useNetworkState();
  const getErrorMessage = useInstallErrorMessage();
  const install = useInstallState();
  const { downloadAudio } = useInstallActions();
  const { data: missingBytes } = useMissingAudioBytes();

  async function startDownload() {
    if (await downloadAudio()) {
      onDownloaded?.();
    }
  }

  if (install.status === 'running') {
    return (
      <Banner icon={CloudDownload} title={t('audio.download.running')}>
        <InstallProgress progress={install.progress} />
      </Banner>
    );
  }
  if (!isOnline) {
    return (
      <Banner icon={WifiOff} tone="warning" title={title} message={t('audio.download.offline')} />
    );
  }
  if (install.status === 'failed' && install.scope === 'audio') {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title={t('audio.download.failed')}
        message={getErrorMessage(install.error)}
      >
        <Button label={t('common.retry')} onPress={startDownload} />
      </Banner>
    );
  }
  return (
    <Banner icon={CloudDownload} tone="warning" title={title} message={message}>
      <Button
        label={
          missingBytes
            ? t('audio.download.start', { size: formatBytes(missingBytes) })
            : t('audio.download.again')
        }
        onPress={startDownload}
      />
    </Banner>
  );
}
