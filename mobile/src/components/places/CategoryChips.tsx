import { useTranslation } from 'react-i18next';

import { CATEGORY_FILTERS, type PlaceFilter } from '../../utils/placeFilter';
import { Chips, type ChoiceOption, type ChoiceProps } from '../common/Chips';
import { CATEGORY_ICONS } from './categoryStyle';

export function CategoryChips(props: Omit<ChoiceProps<PlaceFilter>, 'options'>) {
  const { t } = useTranslation();
  const options: ChoiceOption<PlaceFilter>[] = [
    { value: 'all', label: t('common.all') },
    ...CATEGORY_FILTERS.map(filter => ({
      value: filter,
      label: t(`places.filter.${filter}`),
      icon: CATEGORY_ICONS[filter === 'others' ? 'nature' : filter],
    })),
  ];
  return <Chips options={options} {...props} />;
}
