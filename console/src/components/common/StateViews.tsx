import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/apiErrors';
import { Button } from './Button';
import styles from './StateViews.module.css';

interface MessageViewProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: ReactNode;
}

/** The empty, error and denied states: an icon, one sentence and one action. */
export function MessageView({ icon: Icon, title, message, action }: MessageViewProps) {
  return (
    <div className={styles.messageView}>
      <span className={styles.icon}>
        <Icon size={28} />
      </span>
      {title && <h2>{title}</h2>}
      <p className="muted">{message}</p>
      {action}
    </div>
  );
}

export function Skeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <div className={styles.skeleton} role="progressbar" aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <span key={index} />
      ))}
    </div>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`. Cached data stays after a failed refetch. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.isError) {
    return <Skeleton />;
  }
  return (
    <div role="alert">
      <MessageView
        icon={CloudOff}
        title={t('states.loadFailed')}
        message={getErrorMessage(query.error)}
        action={<Button onClick={() => void query.refetch()}>{t('actions.retry')}</Button>}
      />
    </div>
  );
}
