import type { ApiSchemas } from '@okolo/common/api';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Layout';
import styles from './ProposalReview.module.css';

export function SkippedElementsCard({ elements }: { elements: ApiSchemas['OsmSkippedElement'][] }) {
  const { t } = useTranslation('osmImport');
  const reasons = [...new Set(elements.map(element => element.reason))];

  if (elements.length === 0) {
    return null;
  }
  return (
    <Card title={t('skipped.title')}>
      <div>
        {reasons.map(reason => {
          const group = elements.filter(element => element.reason === reason);
          return (
            <details key={reason} className={styles.skippedGroup}>
              <summary>
                {t(`skipped.reasons.${reason}`)} <span className="muted">· {group.length}</span>
              </summary>
              <ul tabIndex={0}>
                {group.map(({ kind, osmId, label }) => (
                  <li key={`${kind} ${osmId}`}>
                    {label}{' '}
                    <span className="caption">
                      {t(`skipped.kinds.${kind}`)} · {osmId}
                    </span>
                  </li>
                ))}
              </ul>
            </details>
          );
        })}
      </div>
    </Card>
  );
}
