import type { ApiSchemas } from '@okolo/common/api';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Drama from 'lucide-react-native/icons/drama';
import Frame from 'lucide-react-native/icons/frame';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/eighth-notes';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';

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
