import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { FloatingBackButton, ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { ScannerCamera } from '../components/scanner/ScannerCamera';
import { useServices } from '../context/ServicesContext';
import { usePermission } from '../hooks/usePermission';

export function QrScannerScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { status, requestPermission } = usePermission('camera');
  const [isCameraFailed, setIsCameraFailed] = useState(false);

  if (status === 'granted' && !isCameraFailed) {
    return (
      <Screen edges={[]} hasDarkTop>
        <ScannerCamera onError={() => setIsCameraFailed(true)} />
        <FloatingBackButton />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('scanner.title')} />
      {status === 'undetermined' && (
        <StateView
          icon={ScanQrCode}
          title={t('scanner.permission.title')}
          message={t('scanner.permission.message')}
          action={{ label: t('scanner.permission.allow'), onPress: () => void requestPermission() }}
        />
      )}
      {status === 'denied' && (
        <StateView
          icon={CameraOff}
          title={t('scanner.permission.deniedTitle')}
          message={t('scanner.permission.message')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void device.openSystemSettings(),
          }}
        />
      )}
      {status === 'granted' && (
        <StateView
          icon={CameraOff}
          title={t('scanner.cameraError.title')}
          message={t('scanner.cameraError.message')}
          action={{ label: t('common.retry'), onPress: () => setIsCameraFailed(false) }}
        />
      )}
    </Screen>
  );
}
