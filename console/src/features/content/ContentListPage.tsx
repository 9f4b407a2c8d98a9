import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Plus, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LinkButton } from '../../components/common/Button';
import { ChipGroup, SearchInput } from '../../components/common/Filters';
import { Card, Row } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { Pagination } from '../../components/common/Pagination';
import { MessageView, QueryView } from '../../components/common/StateViews';
import { getJson } from '../../lib/apiClient';
import type { ContentFilter } from './contentQueries';
import { ContentTable, type ItemPresentation } from './ContentTable';
import type { ContentItem, ContentType, ItemPage } from './contentType';
import { useListParams } from './useListParams';

const PAGE_SIZE = 20;

interface ContentListPageProps<Item extends ContentItem> extends ItemPresentation<Item> {
  type: ContentType<Item>;
  /** Shown before the button that creates an item. */
  actions?: ReactNode;
}

export function ContentListPage<Item extends ContentItem>({
  type,
  actions,
  ...presentation
}: ContentListPageProps<Item>) {
  const { t } = useTranslation('content');
  const { t: translateType } = useTranslation(type.namespace);
  const [{ search, status, page }, updateParams] = useListParams();
  const filter: ContentFilter = {
    search: search.trim() || undefined,
    status: status === 'all' ? undefined : status,
  };
  const listQuery = useQuery({
    queryKey: [type.path, 'page', filter, page],
    queryFn: () => getJson<ItemPage<Item>>(type.path, { ...filter, page, pageSize: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });

  const createLink = (
    <LinkButton to={`${type.path}/new`} variant="primary" icon={Plus}>
      {translateType('create')}
    </LinkButton>
  );
  const emptyView =
    filter.search || filter.status || page > 1 ? (
      <MessageView
        icon={SearchX}
        message={t('list.noMatches')}
        action={
          <Button onClick={() => updateParams({ search: '', status: 'all' })}>
            {t('list.showAll')}
          </Button>
        }
      />
    ) : (
      <MessageView
        icon={type.icon}
        message={translateType('empty')}
        action={<LinkButton to={`${type.path}/new`}>{t('list.addFirst')}</LinkButton>}
      />
    );

  return (
    <Page
      title={translateType('title')}
      actions={
        <>
          {actions}
          {createLink}
        </>
      }
    >
      <Row>
        <SearchInput
          label={t('list.search')}
          value={search}
          onChange={value => updateParams({ search: value })}
        />
        <ChipGroup
          label={t('list.status')}
          value={status}
          options={(['all', 'published', 'draft'] as const).map(value => ({
            value,
            label: t(`list.filters.${value}`),
          }))}
          onChange={value => updateParams({ status: value })}
        />
      </Row>
      <Card>
        <QueryView query={listQuery}>
          {({ items, total }) =>
            items.length === 0 ? (
              emptyView
            ) : (
              <>
                {/* A new filter starts with an empty selection. */}
                <ContentTable
                  key={`${status} ${search}`}
                  type={type}
                  items={items}
                  filter={filter}
                  hasOtherPages={total > PAGE_SIZE}
                  {...presentation}
                />
                <Pagination
                  page={page}
                  pageSize={PAGE_SIZE}
                  total={total}
                  onPageChange={value => updateParams({ page: value })}
                />
              </>
            )
          }
        </QueryView>
      </Card>
    </Page>
  );
}
