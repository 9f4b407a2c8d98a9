import {
  Building2,
  CalendarDays,
  Headphones,
  Import,
  LayoutDashboard,
  Map,
  MapPin,
  Megaphone,
  Newspaper,
  Package,
  Route,
  Users,
  Waypoints,
  type LucideIcon,
} from 'lucide-react';

import type { commonTranslations } from '../../i18n/commonTranslations';

interface NavigationEntry {
  path: string;
  labelKey: keyof typeof commonTranslations.en.navigation;
  icon: LucideIcon;
  isAdminOnly?: boolean;
}

export const NAVIGATION_GROUPS: NavigationEntry[][] = [
  [
    { path: '/', labelKey: 'dashboard', icon: LayoutDashboard },
    { path: '/places', labelKey: 'places', icon: MapPin },
    { path: '/audio-stops', labelKey: 'audioStops', icon: Headphones },
    { path: '/trails', labelKey: 'trails', icon: Route },
    { path: '/trail-network', labelKey: 'trailNetwork', icon: Waypoints },
    { path: '/news', labelKey: 'news', icon: Newspaper },
    { path: '/events', labelKey: 'events', icon: CalendarDays },
    { path: '/push', labelKey: 'push', icon: Megaphone },
    { path: '/publish', labelKey: 'publish', icon: Package },
  ],
  [
    { path: '/town', labelKey: 'town', icon: Building2, isAdminOnly: true },
    { path: '/base-map', labelKey: 'baseMap', icon: Map, isAdminOnly: true },
    { path: '/osm-import', labelKey: 'osmImport', icon: Import },
    { path: '/editors', labelKey: 'editors', icon: Users, isAdminOnly: true },
  ],
];
