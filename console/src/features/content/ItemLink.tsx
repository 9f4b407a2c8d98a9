import type { Localized } from '@okolo/common/localized';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useFormat } from '../../hooks/useFormat';
import styles from './ItemLink.module.css';

/** Returns a function that names an item, even a draft with no title in the fallback chain. */
export function useItemTitle(): (title: Localized) => string {
  const { t } = useTranslation('content');
  const { localize } = useFormat();
  return title => localize(title) || title.de || title.cs || t('untitled');
}

interface ItemLinkProps {
  path: string;
  title: Localized;
  subtitle?: string;
  thumbnail: ReactNode;
}

export function ItemLink({ path, title, subtitle, thumbnail }: ItemLinkProps) {
  const getItemTitle = useItemTitle();
  return (
    <div className={styles.item}>
      {thumbnail}
      <div className={styles.text}>
        <Link to={path} className={styles.link}>
          {getItemTitle(title)}
        </Link>
        {subtitle && <p className="caption">{subtitle}</p>}
      </div>
    </div>
  );
}
