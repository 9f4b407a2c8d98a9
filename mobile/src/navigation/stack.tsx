import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AudioGuideScreen } from '../screens/AudioGuideScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { EventDetailScreen } from '../screens/EventDetailScreen';
import { NewsAndEventsScreen } from '../screens/NewsAndEventsScreen';
import { NewsDetailScreen } from '../screens/NewsDetailScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TrailDetailScreen } from '../screens/TrailDetailScreen';
import { TripDetailScreen } from '../screens/TripDetailScreen';
import { TripPlannerScreen } from '../screens/TripPlannerScreen';
import { WeatherScreen } from '../screens/WeatherScreen';
import type { RouteParams } from './routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

export const SHARED_SCREENS = (
  <>
    <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
    <Stack.Screen name="AudioGuide" component={AudioGuideScreen} />
    <Stack.Screen name="TrailDetail" component={TrailDetailScreen} />
    <Stack.Screen name="TripPlanner" component={TripPlannerScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="NewsAndEvents" component={NewsAndEventsScreen} />
    <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Screen name="Weather" component={WeatherScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </>
);
