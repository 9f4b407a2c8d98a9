import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Package from 'lucide-react-native/icons/package';
import Trash2 from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useContentStore, useInstallation } from '../../context/ContentContext';
import { useInstallActions, useInstallState } from '../../context/InstallContext';
import { useNetworkState } from '../../context/NetworkContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useStoredFiles } from '../../hooks/useContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuideUpdate } from '../../hooks/useGuideUpdate';
import { useInstallErrorMessage } from '../../hooks/useInstallErrorMessage';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ErrorText } from '../common/ErrorText';
import { ListRow } from '../common/ListRow';
import { InstallProgress } from '../download/InstallProgress';
import { SettingsSection } from './SettingsSection';

export function OfflineDataSection() {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const installation = useInstallation();
  const storedBytes = useStoredFiles().data?.totalBytes;

  return (
    <SettingsSection title={t('settings.offlineData')}>
      <ListRow
        icon={Package}
        label={t('settings.installedVersion')}
        description={
          installation
            ? t('settings.publishedOn', { date: formatDate(installation.generatedAt, 'PP') })
            : undefined
        }
        value={installation ? String(installation.version) : t('settings.notInstalled')}
      />
      <ListRow
        icon={HardDrive}
        label={t('settings.storageUsed')}
        value={storedBytes === undefined ? undefined : formatBytes(storedBytes)}
      />
      <View style={styles.update}>
        <UpdateControls isInstalled={installation !== null} />
      </View>
      {(installation || Boolean(storedBytes)) && <DeleteRow />}
    </SettingsSection>
  );
}

function UpdateControls({ isInstalled }: { isInstalled: boolean }) {
  const { t } = useTranslation();
  const { isOnline, isCellular } = useNetworkState();
  const navigation = useAppNavigation();
  const installState = useInstallState();
  const updateGuide = useGuideUpdate();
  const getErrorMessage = useInstallErrorMessage();

  if (installState.status === 'running') {
    return <InstallProgress progress={installState.progress} />;
  }
  const hasFailed = installState.status === 'failed';
  return (
    <>
      {hasFailed && <ErrorText message={getErrorMessage(installState.error)} />}
      {!isOnline && (
        <AppText variant="caption" color="mutedText">
          {t('settings.updateOffline')}
        </AppText>
      )}
      {isOnline && isCellular && (
        <AppText variant="caption" color="warningText">
          {t('download.cellular')}
        </AppText>
      )}
      <Button
        label={hasFailed ? t('common.retry') : t('settings.updateData')}
        icon={CloudDownload}
        isDisabled={!isOnline}
        onPress={isInstalled ? updateGuide : () => navigation.navigate('Download')}
      />
    </>
  );
}

function DeleteRow() {
  const { t } = useTranslation();
  const { cancelInstall } = useInstallActions();
  const store = useContentStore();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteOfflineData() {
    cancelInstall();
    store.deleteContent().then(
      () => showSnackbar({ message: t('settings.deleted') }),
      () => showSnackbar({ message: t('settings.deleteFailed') }),
    );
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        label={t('settings.deleteData')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('settings.deleteTitle')}
        message={t('settings.deleteMessage')}
        confirmLabel={t('settings.deleteConfirm')}
        isDestructive
        onConfirm={deleteOfflineData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  update: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
