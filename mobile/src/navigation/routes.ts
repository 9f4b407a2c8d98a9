import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The first screen of each tab's stack. */
export type TabRootParams = {
  Home: undefined;
  Places: undefined;
  Map: { placeId?: string } | undefined;
  Trails: undefined;
  Planner: undefined;
};

/** Registered in every stack, so they open on top of whichever screen links to them. */
export type SharedParams = {
  PlaceDetail: { placeId: string };
  AudioGuide: undefined;
  TrailDetail: { trailId: string };
  TripPlanner: undefined;
  TripDetail: { tripId: string };
  NewsAndEvents: { tab?: 'news' | 'events' } | undefined;
  NewsDetail: { newsId: string };
  EventDetail: { eventId: string };
  Notices: undefined;
  Weather: undefined;
  Settings: undefined;
  Credits: undefined;
};

/** These cover the tab bar. */
export type FullScreenParams = {
  Language: undefined;
  Download: undefined;
  AudioPlayer: { audioStopId: string };
  Walk: undefined;
  QrScanner: undefined;
  Browser: { url: string };
};

export type TabRoot = keyof TabRootParams;

export type TabParams = {
  [Root in TabRoot as `${Root}Tab`]:
    NavigatorScreenParams<TabRootParams & SharedParams> | undefined;
};

export type RouteParams = TabRootParams &
  SharedParams &
  FullScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
