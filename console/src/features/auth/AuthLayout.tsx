import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import landscapeUrl from '../../assets/landscape.svg';
import { LanguageSwitch } from '../../components/layout/LanguageSwitch';
import { Logo } from '../../components/layout/Logo';
import styles from './AuthLayout.module.css';

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthLayout({ title, description, children }: AuthLayoutProps) {
  const { t } = useTranslation('auth');
  return (
    <div className={styles.layout}>
      <title>{`${title} · Okolo`}</title>
      <header className={styles.brand}>
        <Logo />
        <p>{t('tagline')}</p>
        <img src={landscapeUrl} alt="" className={styles.landscape} />
      </header>
      <main className={styles.main}>
        <div className={styles.content}>
          <h1>{title}</h1>
          <p className="muted">{description}</p>
          {children}
        </div>
        <LanguageSwitch className={styles.languageSwitch} />
      </main>
    </div>
  );
}
