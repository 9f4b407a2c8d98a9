import { useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { QueryView } from '../../components/common/StateViews';
import { NotFoundPage } from '../../components/layout/StatusPages';
import { getOptionalJson } from '../../lib/apiClient';
import { LOAD_ONCE_OPTIONS } from '../../lib/queryClient';
import { ContentForm, type ContentFormProps } from './ContentForm';
import type { ContentItem } from './contentType';
import { useFormSource } from './useFormSource';

type ContentFormPageProps<Item extends ContentItem, Values extends FieldValues> = Omit<
  ContentFormProps<Item, Values>,
  'initialItem' | 'onReload'
>;

/** The page of the route `<type.path>/:itemId`, where the id `new` starts an empty item. */
export function ContentFormPage<Item extends ContentItem, Values extends FieldValues>(
  props: ContentFormPageProps<Item, Values>,
) {
  const { sourceId, reloadCount, reloadItem } = useFormSource();
  const isNew = sourceId === 'new';
  const itemQuery = useQuery({
    queryKey: [props.type.path, 'item', sourceId, reloadCount],
    queryFn: () => getOptionalJson<Item>(`${props.type.path}/${sourceId}`),
    enabled: !isNew,
    ...LOAD_ONCE_OPTIONS,
  });

  if (isNew) {
    return (
      <ContentForm key={reloadCount} {...props} initialItem={undefined} onReload={reloadItem} />
    );
  }
  return (
    <QueryView query={itemQuery}>
      {item =>
        item ? (
          <ContentForm key={reloadCount} {...props} initialItem={item} onReload={reloadItem} />
        ) : (
          <NotFoundPage />
        )
      }
    </QueryView>
  );
}
