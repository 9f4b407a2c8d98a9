import type { ApiSchemas } from '@okolo/common/api';
import {
  Baby,
  CalendarDays,
  Drama,
  Frame,
  type LucideIcon,
  Mountain,
  Music,
  PartyPopper,
  Store,
  Trophy,
} from 'lucide-react-native';

export const EVENT_ICONS: Record<ApiSchemas['Event']['category'], LucideIcon> = {
  festival: PartyPopper,
  music: Music,
  theatre: Drama,
  exhibition: Frame,
  market: Store,
  sport: Trophy,
  outdoors: Mountain,
  family: Baby,
  other: CalendarDays,
};
