import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { HomeScreen } from '../screens/HomeScreen';
import { MapScreen } from '../screens/MapScreen';
import { PlacesScreen } from '../screens/PlacesScreen';
import { PlannerScreen } from '../screens/PlannerScreen';
import { TrailsScreen } from '../screens/TrailsScreen';
import type { ScreenProps, TabParams, TabRoot } from './routes';
import { SHARED_SCREENS, Stack, STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function createTabStack<Root extends TabRoot>(
  root: Root,
  RootScreen: ComponentType<ScreenProps<Root>>,
) {
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={root} component={RootScreen} />
        {SHARED_SCREENS}
      </Stack.Navigator>
    );
  };
}

const HomeStack = createTabStack('Home', HomeScreen);
const PlacesStack = createTabStack('Places', PlacesScreen);
const MapStack = createTabStack('Map', MapScreen);
const TrailsStack = createTabStack('Trails', TrailsScreen);
const PlannerStack = createTabStack('Planner', PlannerScreen);

export function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="HomeTab" component={HomeStack} />
      <Tabs.Screen name="PlacesTab" component={PlacesStack} />
      <Tabs.Screen name="MapTab" component={MapStack} />
      <Tabs.Screen name="TrailsTab" component={TrailsStack} />
      <Tabs.Screen name="PlannerTab" component={PlannerStack} />
    </Tabs.Navigator>
  );
}
