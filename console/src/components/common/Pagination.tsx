import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import styles from './Pagination.module.css';

interface PaginationProps {
  /** Starts at 1. */
  page: number;
  pageSize: number;
  total: number;
  onPageChange: (page: number) => void;
}

export function Pagination({ page, pageSize, total, onPageChange }: PaginationProps) {
  const { t } = useTranslation();
  if (total <= pageSize) {
    return null;
  }
  const first = (page - 1) * pageSize + 1;
  const last = Math.min(page * pageSize, total);
  return (
    <nav className={styles.pagination} aria-label={t('pagination.label')}>
      <span className="caption">{t('pagination.range', { first, last, total })}</span>
      <IconButton
        icon={ChevronLeft}
        label={t('pagination.previous')}
        disabled={page === 1}
        onClick={() => onPageChange(page - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('pagination.next')}
        disabled={last === total}
        onClick={() => onPageChange(page + 1)}
      />
    </nav>
  );
}
