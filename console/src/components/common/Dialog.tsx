import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useModalRef } from '../../hooks/useModalRef';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import styles from './Dialog.module.css';
import { Row } from './Layout';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const titleId = useId();
  const dialogRef = useModalRef();
  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      onCancel={event => {
        // A file input inside the dialog fires a bubbling `cancel` event of its own.
        if (event.target === event.currentTarget) {
          onClose();
        }
      }}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <Row className={styles.actions}>{children}</Row>;
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <div className="muted">{children}</div>
      <ErrorBanner error={error} />
      <DialogActions>
        <Button onClick={onClose}>{cancelLabel ?? t('actions.cancel')}</Button>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onClick={onConfirm}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
