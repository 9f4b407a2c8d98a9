import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/form/SelectField';
import { useConsoleLanguage } from '../../hooks/useFormat';
import { getErrorMessage } from '../../lib/apiErrors';
import { useAllItems } from './contentQueries';
import type { ContentItem, ContentType } from './contentType';
import { useItemTitle } from './ItemLink';

interface ItemSelectFieldProps<Item extends ContentItem> {
  type: ContentType<Item>;
  name: string;
  label: string;
  hint?: string;
  onSelect?: (item: Item) => void;
}

/** Edits an optional link to an item of `type`. */
export function ItemSelectField<Item extends ContentItem>({
  type,
  name,
  label,
  hint,
  onSelect,
}: ItemSelectFieldProps<Item>) {
  const { t } = useTranslation();
  const language = useConsoleLanguage();
  const getItemTitle = useItemTitle();
  const { data: items = [], isPending, error } = useAllItems<Item>(type.path);
  const options = items
    .map(item => {
      const title = getItemTitle(type.getTitle(item));
      return {
        value: item.id,
        label: item.status === 'draft' ? `${title} · ${t('status.draft')}` : title,
      };
    })
    .sort((first, second) => first.label.localeCompare(second.label, language));

  function handleChange(itemId: string | null) {
    const selectedItem = items.find(item => item.id === itemId);
    if (selectedItem) {
      onSelect?.(selectedItem);
    }
  }

  return (
    <SelectField
      name={name}
      label={label}
      hint={error ? getErrorMessage(error) : hint}
      options={options}
      emptyLabel={t(isPending ? 'states.loading' : 'form.none')}
      onChange={handleChange}
    />
  );
}
