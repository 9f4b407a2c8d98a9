import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ConfirmDialog } from '../../../components/common/Dialog';

interface DeleteButtonProps {
  title: string;
  message: string;
  onConfirm: () => void;
}

export function DeleteButton({ title, message, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button variant="dangerText" size="small" onClick={() => setIsConfirming(true)}>
        {t('actions.delete')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={title}
          confirmLabel={t('actions.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        >
          {message}
        </ConfirmDialog>
      )}
    </>
  );
}
