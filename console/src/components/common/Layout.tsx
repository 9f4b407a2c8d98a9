import clsx from 'clsx';
import type { ReactNode } from 'react';

import styles from './Layout.module.css';

interface ContainerProps {
  children: ReactNode;
  className?: string;
}

export function Stack({ children, className }: ContainerProps) {
  return <div className={clsx(styles.stack, className)}>{children}</div>;
}

export function Row({ children, className }: ContainerProps) {
  return <div className={clsx(styles.row, className)}>{children}</div>;
}

/** A wide and a narrow column, one below the other on a tablet. Takes two children. */
export function Columns({ children, className }: ContainerProps) {
  return <div className={clsx(styles.columns, className)}>{children}</div>;
}

interface CardProps extends ContainerProps {
  title?: string;
  actions?: ReactNode;
}

export function Card({ title, actions, children, className }: CardProps) {
  return (
    <section className={clsx(styles.card, className)} aria-label={title}>
      {title && (
        <div className={styles.cardHeader}>
          <h2>{title}</h2>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}
