import type { ApiSchemas } from '@okolo/common/api';
import { useQuery } from '@tanstack/react-query';
import { PackageCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Layout';
import { Pagination } from '../../components/common/Pagination';
import { MessageView, QueryView } from '../../components/common/StateViews';
import { Table, type Column } from '../../components/common/Table';
import { getJson } from '../../lib/apiClient';
import { CONTENT_KINDS, type ContentKind } from '../content/contentKinds';
import { useItemTitle } from '../content/ItemLink';

type Change = ApiSchemas['ContentChange'];

const PAGE_SIZE = 10;
const CHANGE_TONES = { added: 'primary', changed: 'warning', removed: 'danger' } as const;

export function ChangesCard() {
  const { t } = useTranslation('publishing');
  const changesQuery = useQuery({
    queryKey: ['changes'],
    queryFn: () => getJson<ApiSchemas['ContentChangeList']>('/publish/changes'),
  });
  const sinceVersion = changesQuery.data?.sinceVersion;
  const title = sinceVersion ? t('changesSince', { version: sinceVersion }) : t('nextVersion');

  return (
    <Card title={title}>
      <QueryView query={changesQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <MessageView icon={PackageCheck} message={t('noChanges')} />
          ) : (
            <ChangeTable key={items.length} label={title} changes={items} />
          )
        }
      </QueryView>
    </Card>
  );
}

function ChangeTable({ label, changes }: { label: string; changes: Change[] }) {
  const { t } = useTranslation(['publishing', 'content']);
  const getItemTitle = useItemTitle();
  const [page, setPage] = useState(1);

  function renderName({ id, type, title, change }: Change) {
    // The town, the base map and the trail network exist once and have no id.
    if (id === null) {
      return t(`content:kinds.${type}`);
    }
    const itemPath = `${CONTENT_KINDS[type as ContentKind].path}/${id}`;
    return change === 'removed' ? (
      getItemTitle(title)
    ) : (
      <Link to={itemPath}>{getItemTitle(title)}</Link>
    );
  }

  const columns: Column<Change>[] = [
    { key: 'name', header: t('content:list.name'), renderCell: renderName },
    {
      key: 'type',
      width: 'fit',
      header: t('type'),
      renderCell: ({ id, type }) =>
        id && <span className="muted">{t(`content:kinds.${type}`)}</span>,
    },
    {
      key: 'change',
      width: 'fit',
      header: t('change'),
      renderCell: ({ change }) => (
        <Badge tone={CHANGE_TONES[change]}>{t(`changes.${change}`)}</Badge>
      ),
    },
  ];

  return (
    <>
      <Table
        label={label}
        columns={columns}
        items={changes.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
        getItemKey={change => change.id ?? change.type}
      />
      <Pagination page={page} pageSize={PAGE_SIZE} total={changes.length} onPageChange={setPage} />
    </>
  );
}
