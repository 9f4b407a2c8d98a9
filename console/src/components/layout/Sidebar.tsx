import { CircleUserRound, LogOut, Menu } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import { useIsAdmin } from '../../hooks/useSession';
import { LanguageSwitch } from './LanguageSwitch';
import { Logo } from './Logo';
import { NAVIGATION_GROUPS } from './navigation';
import styles from './Sidebar.module.css';

export function Sidebar({ editorName }: { editorName: string }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  // Only narrow windows collapse the menu.
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <header className={styles.sidebar}>
      <div className={styles.brand}>
        <Logo />
        <button
          type="button"
          className={styles.toggle}
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          <Menu size={20} />
          {t('navigation.toggle')}
        </button>
      </div>
      <nav
        className={styles.navigation}
        aria-label={t('navigation.label')}
        data-expanded={isExpanded}
        onClick={() => setIsExpanded(false)}
      >
        {NAVIGATION_GROUPS.map(entries => (
          <div key={entries[0].path} className={styles.group}>
            {entries
              .filter(entry => isAdmin || !entry.isAdminOnly)
              .map(({ path, labelKey, icon: Icon }) => (
                <NavLink key={path} to={path} className={styles.entry}>
                  <Icon size={18} />
                  {t(`navigation.${labelKey}`)}
                </NavLink>
              ))}
          </div>
        ))}
        <div className={styles.group}>
          <NavLink
            to="/account"
            className={styles.entry}
            aria-label={`${t('navigation.account')}: ${editorName}`}
          >
            <CircleUserRound size={18} />
            {editorName}
          </NavLink>
          <LanguageSwitch className={styles.entry} />
          <NavLink to="/sign-out" className={styles.entry}>
            <LogOut size={18} />
            {t('navigation.signOut')}
          </NavLink>
        </div>
      </nav>
    </header>
  );
}
