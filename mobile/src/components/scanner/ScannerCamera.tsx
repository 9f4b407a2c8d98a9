import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useQrScan } from '../../hooks/useQrScan';
import { MAX_FIXED_BOX_FONT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScanResultSheet } from './ScanResultSheet';
import { Viewfinder } from './Viewfinder';

export function ScannerCamera({ onError }: { onError(): void }) {
  const { t } = useTranslation();
  const { QrCameraView } = useServices();
  const { isScanning, result, handleScan, dismissResult } = useQrScan();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.camera}>
      <QrCameraView
        isActive={isScanning}
        isTorchOn={isTorchOn && isScanning}
        onScan={handleScan}
        onError={onError}
      />
      <Viewfinder>
        <AppText
          variant="bodyStrong"
          color="onInverseSurface"
          maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
          style={styles.hint}
        >
          {t('scanner.hint')}
        </AppText>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          variant={isTorchOn ? 'filled' : 'floating'}
          size={56}
          style={styles.torch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Viewfinder>
      {result && <ScanResultSheet result={result} onClose={dismissResult} />}
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: 'black' },
  torch: { borderWidth: 1, borderColor: 'white' },
  hint: { textAlign: 'center' },
});
