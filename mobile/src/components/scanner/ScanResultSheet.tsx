import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import type { ScanResult } from '../../hooks/useQrScan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';

export function ScanResultSheet({ result, onClose }: { result: ScanResult; onClose(): void }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const isRefused = result.kind === 'unsupportedLink';

  function copyText() {
    device.copyText(result.text);
    setIsCopied(true);
  }

  return (
    <Sheet
      isOpen
      title={t(isRefused ? 'scanner.refusedTitle' : 'scanner.textTitle')}
      onClose={onClose}
    >
      {isRefused && <AppText color="mutedText">{t('scanner.refusedMessage')}</AppText>}
      <Card>
        <AppText selectable>{result.text}</AppText>
      </Card>
      <Button
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'scanner.copied' : 'scanner.copy')}
        onPress={copyText}
      />
      <Button variant="outlined" label={t('scanner.scanAgain')} onPress={onClose} />
    </Sheet>
  );
}
