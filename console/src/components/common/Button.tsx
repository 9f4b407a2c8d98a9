import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';

import styles from './Button.module.css';

interface Appearance {
  variant?: 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';
  size?: 'regular' | 'small';
  icon?: LucideIcon;
}

interface ButtonProps extends Appearance, ComponentProps<'button'> {
  isLoading?: boolean;
}

export function Button({
  variant = 'secondary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  className,
  children,
  onClick,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant], styles[size], className)}
      // `disabled` would drop the keyboard focus while the request runs.
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? event => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isLoading ? (
        <LoaderCircle size={18} className={styles.spinner} />
      ) : (
        Icon && <Icon size={18} />
      )}
      {children}
    </button>
  );
}

export function LinkButton({
  variant = 'secondary',
  size = 'regular',
  icon: Icon,
  className,
  children,
  ...linkProps
}: Appearance & LinkProps) {
  return (
    <Link className={clsx(styles.button, styles[variant], styles[size], className)} {...linkProps}>
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, className, ...buttonProps }: IconButtonProps) {
  return (
    <button
      type="button"
      className={clsx(styles.iconButton, className)}
      aria-label={label}
      title={label}
      {...buttonProps}
    >
      <Icon size={18} />
    </button>
  );
}
