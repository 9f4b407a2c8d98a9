import type { CategoryKey } from '@okolo/common/categories';
import { CATEGORY_COLORS } from '@okolo/common/colors';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Drama from 'lucide-react-native/icons/drama';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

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
