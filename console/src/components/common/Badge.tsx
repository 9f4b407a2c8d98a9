import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Badge.module.css';

interface BadgeProps {
  tone?: 'primary' | 'neutral' | 'warning' | 'danger';
  children: ReactNode;
}

export function Badge({ tone = 'neutral', children }: BadgeProps) {
  return <span className={clsx(styles.badge, styles[tone])}>{children}</span>;
}

export function StatusBadge({ status }: { status: 'draft' | 'published' }) {
  const { t } = useTranslation();
  return (
    <Badge tone={status === 'published' ? 'primary' : 'warning'}>{t(`status.${status}`)}</Badge>
  );
}
