import type { CategoryKey } from '@okolo/common/categories';
import { CATEGORY_COLORS } from '@okolo/common/colors';
import { BedDouble, Drama, Info, Landmark, Trees, Utensils, type LucideIcon } from 'lucide-react';

import { Thumbnail } from '../../components/common/Thumbnail';

export const CATEGORY_ICONS: Record<CategoryKey, LucideIcon> = {
  monument: Landmark,
  food: Utensils,
  culture: Drama,
  accommodation: BedDouble,
  nature: Trees,
  other: Info,
};

interface CategoryThumbnailProps {
  category: CategoryKey;
  imageUrl?: string;
}

export function CategoryThumbnail({ category, imageUrl }: CategoryThumbnailProps) {
  const { light, dark } = CATEGORY_COLORS[category];
  return (
    <Thumbnail
      imageUrl={imageUrl}
      icon={CATEGORY_ICONS[category]}
      color={`light-dark(${light}, ${dark})`}
    />
  );
}
