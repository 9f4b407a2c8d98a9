import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { SkeletonBlock } from '../components/common/Skeleton';
import { DownloadContents } from '../components/download/DownloadContents';
import { InstallProgress } from '../components/download/InstallProgress';
import { WelcomeLayout } from '../components/download/WelcomeLayout';
import { useInstallation } from '../context/ContentContext';
import { useInstallActions, useInstallState } from '../context/InstallContext';
import { useNetworkState } from '../context/NetworkContext';
import { useInstallErrorMessage } from '../hooks/useInstallErrorMessage';
import { useLatestVersion } from '../hooks/useLatestVersion';
import { leaveDownloadScreen } from '../navigation/navigationRef';

export function DownloadScreen() {
  const { t } = useTranslation();
  const isInstalled = useInstallation() !== null;

  useEffect(() => {
    if (isInstalled) {
      leaveDownloadScreen();
    }
  }, [isInstalled]);

  return (
    <WelcomeLayout
      title={t('download.title')}
      message={t('download.message')}
      actions={<DownloadActions />}
    >
      <DownloadStatus />
    </WelcomeLayout>
  );
}

function DownloadStatus() {
  const { t } = useTranslation();
  const { isOnline, isCellular } = useNetworkState();
  const { data: version, isFetching, isError } = useLatestVersion();
  const installState = useInstallState();
  const getErrorMessage = useInstallErrorMessage();

  if (installState.status === 'failed') {
    return <FailureBanner message={getErrorMessage(installState.error)} />;
  }
  if (version && installState.status === 'running') {
    return <DownloadContents version={version} progress={installState.progress} />;
  }
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        tone="warning"
        title={t('download.offline.title')}
        message={t('download.offline.message')}
      />
    );
  }
  if (version) {
    return (
      <>
        <DownloadContents version={version} progress={null} />
        {isCellular && (
          <AppText variant="caption" color="warningText">
            {t('download.cellular')}
          </AppText>
        )}
      </>
    );
  }
  if (isFetching) {
    return (
      <View accessible aria-busy aria-label={t('common.loading')}>
        <SkeletonBlock height={166} />
      </View>
    );
  }
  if (isError) {
    return <FailureBanner message={t('download.error.network')} />;
  }
  return (
    <Banner
      icon={Hourglass}
      title={t('download.nothingPublished.title')}
      message={t('download.nothingPublished.message')}
    />
  );
}

function FailureBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <Banner icon={TriangleAlert} tone="danger" title={t('download.failed')} message={message} />
  );
}

function DownloadActions() {
  const { t } = useTranslation();
  const { isOnline } = useNetworkState();
  const { data: version, isFetching, refetch } = useLatestVersion();
  const installState = useInstallState();
  const { installLatestVersion, cancelInstall } = useInstallActions();

  function postponeDownload() {
    cancelInstall();
    leaveDownloadScreen();
  }

  if (installState.status === 'running') {
    return <InstallProgress progress={installState.progress} />;
  }
  const hasFailed = installState.status === 'failed';
  const needsVersion = !version && !isFetching;
  return (
    <>
      <Button
        label={hasFailed || (isOnline && needsVersion) ? t('common.retry') : t('download.start')}
        isDisabled={(!isOnline && !hasFailed) || (!version && isFetching)}
        onPress={version ? installLatestVersion : refetch}
      />
      <Button label={t('download.later')} variant="text" onPress={postponeDownload} />
    </>
  );
}
