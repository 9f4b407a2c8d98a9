import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { RouteParams, SharedParams, TabRoot, TabRootParams } from './routes';

export const navigationRef = createNavigationContainerRef<RouteParams>();

/** Closes any full-screen route, and shows the first screen of a tab. */
export function openTab<Root extends TabRoot>(root: Root, params?: TabRootParams[Root]): void {
  const tab = { screen: `${root}Tab`, params: { screen: root, params, pop: true } };
  navigationRef.dispatch(CommonActions.navigate('Tabs', tab, { pop: true }));
}

/** Replaces the whole navigation state with `name` on top of Home, as a notification tap needs. */
export function openAboveHome<Name extends keyof SharedParams>(
  name: Name,
  params: SharedParams[Name],
): void {
  const homeTab = { name: 'HomeTab', state: { routes: [{ name: 'Home' }, { name, params }] } };
  navigationRef.resetRoot({ routes: [{ name: 'Tabs', state: { routes: [homeTab] } }] });
}

/** Returns to the screen that opened Download. On a first run there is none, and Home opens. */
export function leaveDownloadScreen(): void {
  if (navigationRef.getRootState()?.routes[0].name === 'Tabs') {
    navigationRef.goBack();
  } else {
    navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
  }
}
