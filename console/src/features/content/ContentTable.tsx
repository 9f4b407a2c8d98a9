import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { Checkbox } from '../../components/common/Filters';
import { Table, type Column } from '../../components/common/Table';
import { Thumbnail } from '../../components/common/Thumbnail';
import { useFormat } from '../../hooks/useFormat';
import { getTranslationStatus } from '../../utils/translationStatus';
import type { ContentFilter } from './contentQueries';
import type { ContentItem, ContentType } from './contentType';
import { DraftSelectionBar } from './DraftSelectionBar';
import { ItemLink, useItemTitle } from './ItemLink';
import { LanguageSummary } from './LanguageSummary';

export interface ItemPresentation<Item> {
  getSubtitle: (item: Item) => string;
  /** Defaults to the content type's icon. */
  renderThumbnail?: (item: Item) => ReactNode;
}

interface ContentTableProps<Item extends ContentItem> extends ItemPresentation<Item> {
  type: ContentType<Item>;
  items: Item[];
  filter: ContentFilter;
  hasOtherPages: boolean;
}

export function ContentTable<Item extends ContentItem>({
  type,
  items,
  filter,
  hasOtherPages,
  getSubtitle,
  renderThumbnail,
}: ContentTableProps<Item>) {
  const { t } = useTranslation('content');
  const { t: translateType } = useTranslation(type.namespace);
  const { formatDateTime } = useFormat();
  const getItemTitle = useItemTitle();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const draftIds = items.filter(item => item.status === 'draft').map(item => item.id);

  function renderCheckbox(ids: string[], label: string) {
    const otherIds = selectedIds.filter(id => !ids.includes(id));
    return (
      <Checkbox
        label={label}
        isLabelHidden
        checked={ids.every(id => selectedIds.includes(id))}
        onChange={event => setSelectedIds(event.target.checked ? [...otherIds, ...ids] : otherIds)}
      />
    );
  }

  const selectionColumn: Column<Item> = {
    key: 'selection',
    width: 'fit',
    header: renderCheckbox(draftIds, t('selection.selectPage')),
    renderCell: item =>
      item.status === 'draft' &&
      renderCheckbox(
        [item.id],
        t('selection.selectItem', { title: getItemTitle(type.getTitle(item)) }),
      ),
  };
  const columns: Column<Item>[] = [
    {
      key: 'title',
      header: t('list.name'),
      renderCell: item => (
        <ItemLink
          path={`${type.path}/${item.id}`}
          title={type.getTitle(item)}
          subtitle={getSubtitle(item)}
          thumbnail={renderThumbnail?.(item) ?? <Thumbnail icon={type.icon} />}
        />
      ),
    },
    {
      key: 'languages',
      width: 'fit',
      header: t('list.languages'),
      renderCell: item => (
        <LanguageSummary
          getStatus={language => getTranslationStatus(type.getLocalizedFields(item), language)}
        />
      ),
    },
    {
      key: 'status',
      width: 'fit',
      header: t('list.status'),
      renderCell: item => <StatusBadge status={item.status} />,
    },
    {
      key: 'updatedAt',
      width: 'fit',
      header: t('list.updatedAt'),
      renderCell: item => <span className="caption">{formatDateTime(item.updatedAt)}</span>,
    },
  ];

  return (
    <>
      <Table
        label={translateType('title')}
        columns={draftIds.length > 0 ? [selectionColumn, ...columns] : columns}
        items={items}
        getItemKey={item => item.id}
      />
      {selectedIds.length > 0 && (
        <DraftSelectionBar
          type={type}
          filter={filter}
          hasOtherPages={hasOtherPages}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
    </>
  );
}
