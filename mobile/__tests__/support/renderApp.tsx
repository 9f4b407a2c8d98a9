import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';

import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RouteParams } from '../../src/navigation/routes';
import { createInstalledPhone, type Phone, type PhoneOptions } from './phone';

/** The tab navigator updates its state on a timer after each switch. */
const TAB_TRANSITION_MS = 100;

// A screen's first render transpiles its modules, which takes seconds on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

/** Starts the real `App` on `phone`, and waits for its first screen. */
export async function launchApp(phone: Phone): Promise<Phone> {
  render(<App services={phone.services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return phone;
}

/** Starts the app on Home with `content` installed. */
export async function renderApp(options?: PhoneOptions): Promise<Phone> {
  return launchApp(await createInstalledPhone(options));
}

/** Terminates the app and starts it again with the same files, database and storage. */
export function restartApp(phone: Phone): Promise<Phone> {
  screen.unmount();
  return launchApp(phone);
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);

export async function pressTab(name: string): Promise<void> {
  await pressByRole('tab', name);
  await act(() => sleep(TAB_TRANSITION_MS));
}

/** Opens a screen without the presses that lead to it. */
export async function navigateTo<Name extends keyof RouteParams>(
  name: Name,
  params?: RouteParams[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}
