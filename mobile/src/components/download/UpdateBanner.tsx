import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInstallActions, useInstallState } from '../../context/InstallContext';
import { useNetworkState } from '../../context/NetworkContext';
import { useGuideUpdate } from '../../hooks/useGuideUpdate';
import { useInstallErrorMessage } from '../../hooks/useInstallErrorMessage';
import { useAvailableUpdate } from '../../hooks/useLatestVersion';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DownloadProgressBar } from './DownloadProgressBar';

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
      <View style={styles.actions}>
        <Button label={t('download.later')} variant="text" onPress={postponeUpdate} />
        <Button label={startLabel} onPress={updateGuide} />
      </View>
    );
  }

  if (installState.status === 'running' && installState.scope === 'guide') {
    return (
      <Banner icon={CloudDownload} title={t('download.update.running')}>
        <DownloadProgressBar progress={installState.progress} />
        <Button label={t('common.cancel')} variant="outlined" onPress={cancelInstall} />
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs },
});
