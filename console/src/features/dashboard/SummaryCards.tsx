import type { ApiSchemas } from '@okolo/common/api';
import { LANGUAGES } from '@okolo/common/localized';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card, Row } from '../../components/common/Layout';
import { Thumbnail } from '../../components/common/Thumbnail';
import { useFormat } from '../../hooks/useFormat';
import { CONTENT_KINDS } from '../content/contentKinds';
import { ItemLink } from '../content/ItemLink';
import { LanguageSummary } from '../content/LanguageSummary';
import styles from './SummaryCards.module.css';

type Summary = ApiSchemas['ContentSummary'];

const COLLAPSED_ITEM_COUNT = 4;

interface SummaryListProps {
  items: Summary[];
  emptyMessage: string;
  renderDetail: (item: Summary) => ReactNode;
}

function SummaryList({ items, emptyMessage, renderDetail }: SummaryListProps) {
  const { t } = useTranslation(['dashboard', 'content']);
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return <p className="muted">{emptyMessage}</p>;
  }
  return (
    <>
      <ul className={styles.list}>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(item => {
          const { path, icon } = CONTENT_KINDS[item.type];
          return (
            <li key={item.id}>
              <ItemLink
                path={`${path}/${item.id}`}
                title={item.title}
                subtitle={t(`content:kinds.${item.type}`)}
                thumbnail={<Thumbnail icon={icon} />}
              />
              {renderDetail(item)}
            </li>
          );
        })}
      </ul>
      {items.length > COLLAPSED_ITEM_COUNT && (
        <Button variant="text" size="small" onClick={() => setIsExpanded(!isExpanded)}>
          {t(isExpanded ? 'showFewer' : 'showMore')}
        </Button>
      )}
    </>
  );
}

export function DraftsCard({ dashboard }: { dashboard: ApiSchemas['Dashboard'] }) {
  const { t } = useTranslation('dashboard');
  const { formatDateTime } = useFormat();
  return (
    <Card title={t('drafts')}>
      <SummaryList
        items={dashboard.drafts}
        emptyMessage={t('noDrafts')}
        renderDetail={item => <span className="caption">{formatDateTime(item.updatedAt)}</span>}
      />
    </Card>
  );
}

export function MissingTranslationsCard({ dashboard }: { dashboard: ApiSchemas['Dashboard'] }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const counts = dashboard.missingTranslationCounts;
  const countBadges = LANGUAGES.filter(language => counts[language] > 0).map(language => (
    <Badge key={language} tone="warning">
      {t(`common:languages.${language}`)}: {counts[language]}
    </Badge>
  ));

  return (
    <Card title={t('missingTranslations')} actions={<Row>{countBadges}</Row>}>
      <SummaryList
        items={dashboard.missingTranslations}
        emptyMessage={t('noMissingTranslations')}
        renderDetail={item => (
          <LanguageSummary
            getStatus={language =>
              item.missingLanguages.includes(language) ? 'missing' : 'complete'
            }
          />
        )}
      />
    </Card>
  );
}
