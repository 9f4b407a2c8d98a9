import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';

import { useJobSocket } from '../../hooks/useJob';
import type { Session } from '../../lib/session';
import { Banner } from '../common/Banner';
import styles from './ConsoleLayout.module.css';
import { Sidebar } from './Sidebar';

export function ConsoleLayout({ session }: { session: Session }) {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  useJobSocket(session.token);

  return (
    <div className={styles.layout} hidden={session.isExpired}>
      <a href="#main" className={styles.skipLink}>
        {t('navigation.skipToContent')}
      </a>
      <Sidebar editorName={session.editor.displayName} />
      <main id="main" className={styles.main} tabIndex={-1}>
        {!isOnline && <Banner tone="warning">{t('states.offline')}</Banner>}
        <Outlet />
      </main>
      <ScrollRestoration getKey={location => location.pathname + location.search} />
    </div>
  );
}
