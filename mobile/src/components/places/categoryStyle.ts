import type { CategoryKey } from '@okolo/common/categories';
import { CATEGORY_COLORS } from '@okolo/common/colors';
import {
  BedDouble,
  Drama,
  Info,
  Landmark,
  type LucideIcon,
  Trees,
  Utensils,
} from 'lucide-react-native';

import { useTheme } from '../../context/SettingsContext';

/** The same icons as on the map's pins. */
export const CATEGORY_ICONS: Record<CategoryKey, LucideIcon> = {
  monument: Landmark,
  food: Utensils,
  culture: Drama,
  accommodation: BedDouble,
  nature: Trees,
  other: Info,
};

export function useCategoryStyle(category: CategoryKey): { icon: LucideIcon; color: string } {
  const { colorScheme } = useTheme();
  return { icon: CATEGORY_ICONS[category], color: CATEGORY_COLORS[category][colorScheme] };
}
