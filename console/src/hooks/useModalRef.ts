import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Opens the referenced `<dialog>` as a modal. Closing it on unmount restores the focus. */
export function useModalRef(): RefObject<HTMLDialogElement | null> {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return dialogRef;
}
