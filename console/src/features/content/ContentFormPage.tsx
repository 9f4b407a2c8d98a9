import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useParams } from 'react-router';

import { QueryView } from '../../components/common/StateViews';
import { NotFoundPage } from '../../components/layout/StatusPages';
import { getOptionalJson } from '../../lib/apiClient';
import { LOAD_ONCE_OPTIONS } from '../../lib/queryClient';
import { ContentForm, type ContentFormProps } from './ContentForm';
import type { ContentItem } from './contentType';

type ContentFormPageProps<Item extends ContentItem, Values extends FieldValues> = Omit<
  ContentFormProps<Item, Values>,
  'initialItem' | 'onReload'
>;

/** The page of the route `<type.path>/:itemId`, where the id `new` starts an empty item. */
export function ContentFormPage<Item extends ContentItem, Values extends FieldValues>(
  props: ContentFormPageProps<Item, Values>,
) {
  const { itemId } = useParams();
  const [reloadCount, setReloadCount] = useState(0);
  const reloadItem = () => setReloadCount(reloadCount + 1);
  const isNew = itemId === 'new';
  const itemQuery = useQuery({
    queryKey: [props.type.path, 'item', itemId, reloadCount],
    queryFn: () => getOptionalJson<Item>(`${props.type.path}/${itemId}`),
    enabled: !isNew,
    ...LOAD_ONCE_OPTIONS,
  });

  if (isNew) {
    return <ContentForm {...props} initialItem={undefined} onReload={reloadItem} />;
  }
  return (
    <QueryView query={itemQuery}>
      {item =>
        item ? (
          <ContentForm
            key={`${item.id} ${reloadCount}`}
            {...props}
            initialItem={item}
            onReload={reloadItem}
          />
        ) : (
          <NotFoundPage />
        )
      }
    </QueryView>
  );
}
