import type { ApiSchemas } from '@okolo/common/api';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Thumbnail } from '../../components/common/Thumbnail';
import { useFormat } from '../../hooks/useFormat';
import { CONTENT_KINDS } from '../content/contentKinds';
import styles from './CountTiles.module.css';

export function CountTiles({ counts }: { counts: ApiSchemas['ContentCounts'] }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatNumber } = useFormat();
  return (
    <div className={styles.tiles}>
      {Object.values(CONTENT_KINDS).map(({ kind, path, namespace, icon }) => {
        const { total, draft } = counts[kind];
        return (
          <Link key={kind} to={path} className={styles.tile}>
            <span className={styles.figure}>
              <Thumbnail icon={icon} />
              {formatNumber(total)}
            </span>
            <strong>{t(`common:navigation.${namespace}`)}</strong>
            <span className="caption">
              {draft > 0 ? t('draftCount', { count: draft }) : t('noDraftCount')}
            </span>
          </Link>
        );
      })}
    </div>
  );
}
