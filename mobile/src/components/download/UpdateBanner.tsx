import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstallActions, useInstallState } from '../../context/InstallContext';
import { useNetworkState } from '../../context/NetworkContext';
import { useGuideUpdate } from '../../hooks/useGuideUpdate';
import { useInstallErrorMessage } from '../../hooks/useInstallErrorMessage';
import { useAvailableUpdate } from '../../hooks/useLatestVersion';
import { Banner, BannerActions } from '../common/Banner';
import { Button } from '../common/Button';
import { InstallProgress } from './InstallProgress';

/** Offers a newer version and follows its installation. Only a press starts a download. */
export function UpdateBanner() {
  const { t } = useTranslation();
  const { isOnline, isCellular } = useNetworkState();
  const availableVersion = useAvailableUpdate();
  const installState = useInstallState();
  const { cancelInstall } = useInstallActions();
  const updateGuide = useGuideUpdate();
  const getErrorMessage = useInstallErrorMessage();
  const [postponedVersion, setPostponedVersion] = useState<number | null>(null);

  function postponeUpdate() {
    cancelInstall();
    setPostponedVersion(availableVersion);
  }

  function renderActions(startLabel: string) {
    return (
      <BannerActions>
        <Button label={t('download.later')} variant="text" onPress={postponeUpdate} />
        <Button label={startLabel} onPress={updateGuide} />
      </BannerActions>
    );
  }

  if (installState.status === 'running' && installState.scope === 'guide') {
    return (
      <Banner icon={CloudDownload} title={t('download.update.running')}>
        <InstallProgress progress={installState.progress} />
      </Banner>
    );
  }
  if (installState.status === 'failed' && installState.scope === 'guide') {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title={t('download.update.failed')}
        message={getErrorMessage(installState.error)}
      >
        {renderActions(t('common.retry'))}
      </Banner>
    );
  }
  const canOffer = isOnline && installState.status !== 'running';
  if (!canOffer || availableVersion === null || availableVersion === postponedVersion) {
    return null;
  }
  return (
    <Banner
      icon={CloudDownload}
      title={t('download.update.title')}
      message={isCellular ? t('download.update.cellular') : t('download.update.message')}
    >
      {renderActions(t('download.update.action'))}
    </Banner>
  );
}
