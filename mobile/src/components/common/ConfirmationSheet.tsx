import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called before `onConfirm`. */
  onClose(): void;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText color="mutedText">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        onPress={confirmAction}
      />
      <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
