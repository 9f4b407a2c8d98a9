import clsx from 'clsx';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../lib/apiErrors';
import styles from './Banner.module.css';
import { Row } from './Layout';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface BannerProps {
  tone?: keyof typeof ICONS;
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone = 'info', title, actions, children }: BannerProps) {
  const Icon = ICONS[tone];
  return (
    <div
      className={clsx(styles.banner, styles[tone])}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <div className={styles.message}>
        <Icon size={20} />
        <div>
          {title && <strong>{title}</strong>}
          {children}
        </div>
      </div>
      {actions && <Row>{actions}</Row>}
    </div>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger">{getErrorMessage(error)}</Banner> : null;
}
