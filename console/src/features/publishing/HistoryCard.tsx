import type { ApiSchemas } from '@okolo/common/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Layout';
import { Pagination } from '../../components/common/Pagination';
import { QueryView } from '../../components/common/StateViews';
import { Table, type Column } from '../../components/common/Table';
import { useFormat } from '../../hooks/useFormat';
import { getJson } from '../../lib/apiClient';
import { getDownloadBytes } from './downloadSize';

const PAGE_SIZE = 5;

export function HistoryCard() {
  const { t } = useTranslation('publishing');
  const { formatBytes, formatDateTime } = useFormat();
  const [page, setPage] = useState(1);
  const versionsQuery = useQuery({
    queryKey: ['versions', page],
    queryFn: () =>
      getJson<ApiSchemas['ContentVersionPage']>('/versions', { page, pageSize: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });

  const columns: Column<ApiSchemas['ContentVersion']>[] = [
    {
      key: 'version',
      header: t('versionHeader'),
      renderCell: ({ version }) => <strong>{version}</strong>,
    },
    {
      key: 'publishedAt',
      header: t('publishedAt'),
      renderCell: ({ publishedAt }) => formatDateTime(publishedAt),
    },
    {
      key: 'size',
      width: 'fit',
      header: t('sizeHeader'),
      renderCell: version => formatBytes(getDownloadBytes(version)),
    },
  ];

  return (
    <Card title={t('history')}>
      <QueryView query={versionsQuery}>
        {({ items, total }) => (
          <>
            <Table
              label={t('history')}
              columns={columns}
              items={items}
              getItemKey={item => item.version}
            />
            <Pagination page={page} pageSize={PAGE_SIZE} total={total} onPageChange={setPage} />
          </>
        )}
      </QueryView>
    </Card>
  );
}
