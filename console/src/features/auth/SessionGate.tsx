import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConsoleLayout } from '../../components/layout/ConsoleLayout';
import { useModalRef } from '../../hooks/useModalRef';
import { useSession } from '../../hooks/useSession';
import { refreshEditor } from './authApi';
import styles from './AuthLayout.module.css';
import { SignInPage } from './SignInPage';

/** Shows Sign-in at the requested URL, so that signing in leads back to that page. */
export function SessionGate() {
  const session = useSession();
  useQuery({
    queryKey: ['currentEditor'],
    queryFn: refreshEditor,
    enabled: session?.isExpired === false,
  });

  if (!session) {
    return <SignInPage />;
  }
  return (
    <>
      <ConsoleLayout key={session.editor.id} session={session} />
      {session.isExpired && <ExpiredSessionOverlay email={session.editor.email} />}
    </>
  );
}

/** A modal, because the page behind it may have an open dialog that makes all else inert. */
function ExpiredSessionOverlay({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const dialogRef = useModalRef();
  return (
    <dialog
      ref={dialogRef}
      className={styles.overlay}
      aria-label={t('signIn.title')}
      // Escape closes a dialog, and there is nothing to return to without a session.
      onClose={event => event.currentTarget.showModal()}
    >
      <SignInPage expiredEmail={email} />
    </dialog>
  );
}
