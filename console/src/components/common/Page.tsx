import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Row } from './Layout';
import styles from './Page.module.css';

interface PageProps {
  title: string;
  description?: string;
  parent?: { label: string; path: string };
  badge?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, badge, actions, children }: PageProps) {
  return (
    <div className={styles.page}>
      <title>{`${title} · Okolo`}</title>
      <div className={styles.header}>
        <div className={styles.heading}>
          {parent && (
            <Link to={parent.path} className={styles.parentLink}>
              {parent.label}
            </Link>
          )}
          <Row>
            <h1>{title}</h1>
            {badge}
          </Row>
          {description && <p className="muted">{description}</p>}
        </div>
        {actions && <Row>{actions}</Row>}
      </div>
      {children}
    </div>
  );
}
