import type { ApiSchemas } from '@okolo/common/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Megaphone } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Card } from '../../components/common/Layout';
import { Pagination } from '../../components/common/Pagination';
import { MessageView, QueryView } from '../../components/common/StateViews';
import { Table, type Column } from '../../components/common/Table';
import { useFormat } from '../../hooks/useFormat';
import { getJson } from '../../lib/apiClient';
import { getTranslationStatus } from '../../utils/translationStatus';
import { CONTENT_KINDS } from '../content/contentKinds';
import { LanguageSummary } from '../content/LanguageSummary';
import { DeliveryStatus } from './DeliveryStatus';
import type { PushNotice } from './notice';
import styles from './NoticeHistory.module.css';

const PAGE_SIZE = 10;

function useColumns(): Column<PushNotice>[] {
  const { t } = useTranslation('push');
  const { localize, formatDateTime } = useFormat();
  return [
    {
      key: 'notice',
      header: t('history.notice'),
      renderCell: ({ title, body }) => (
        <div className={styles.text}>
          <strong>{localize(title)}</strong>
          <p className="caption">{localize(body)}</p>
        </div>
      ),
    },
    {
      key: 'target',
      header: t('history.target'),
      width: 'fit',
      renderCell: ({ targetType, targetId }) =>
        targetType !== 'none' && (
          <Link to={`${CONTENT_KINDS[targetType].path}/${targetId}`}>
            {t(`targetLabels.${targetType}`)}
          </Link>
        ),
    },
    {
      key: 'languages',
      header: t('history.languages'),
      width: 'fit',
      renderCell: ({ title, body }) => (
        <LanguageSummary getStatus={language => getTranslationStatus([title, body], language)} />
      ),
    },
    {
      key: 'sent',
      header: t('history.sent'),
      width: 'fit',
      renderCell: ({ sentAt, senderName }) => (
        <>
          {formatDateTime(sentAt)}
          <p className="caption">{senderName}</p>
        </>
      ),
    },
    {
      key: 'status',
      header: t('history.status'),
      width: 'fit',
      renderCell: notice => <DeliveryStatus notice={notice} />,
    },
  ];
}

export function NoticeHistory() {
  const { t } = useTranslation('push');
  const columns = useColumns();
  const [page, setPage] = useState(1);
  const historyQuery = useQuery({
    queryKey: ['push', 'history', page],
    queryFn: () => getJson<ApiSchemas['PushNoticePage']>('/push', { page, pageSize: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });

  return (
    <Card title={t('history.title')}>
      <QueryView query={historyQuery}>
        {({ items, total }) =>
          total === 0 ? (
            <MessageView icon={Megaphone} message={t('history.empty')} />
          ) : (
            <>
              <Table
                label={t('history.title')}
                columns={columns}
                items={items}
                getItemKey={notice => notice.id}
              />
              <Pagination page={page} pageSize={PAGE_SIZE} total={total} onPageChange={setPage} />
            </>
          )
        }
      </QueryView>
    </Card>
  );
}
