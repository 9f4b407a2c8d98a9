import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PlaybackStatus } from '../../src/services/audio';
import type { PermissionStatus } from '../../src/services/permissions';
import { createInstalledPhone, type Phone, type PhoneOptions } from './phone';
import { launchApp, navigateTo, pressButton, pressTab } from './renderApp';
import { createFixAt, type PlanePoint } from './walkSimulation';

export interface OutdoorOptions extends PhoneOptions {
  /** The location permission, which defaults to granted. */
  permission?: PermissionStatus;
}

export async function launchOutdoors({
  permission = 'granted',
  ...options
}: OutdoorOptions): Promise<Phone> {
  const phone = await createInstalledPhone(options);
  phone.services.location.setPermission(permission);
  return launchApp(phone);
}

/** Sends one fix for each of `points`. */
export async function moveTo({ services }: Phone, ...points: PlanePoint[]): Promise<void> {
  for (const point of points) {
    await act(async () => services.location.emitFix(createFixAt(point)));
  }
}

/** Presses the feature with `id` on the most recently mounted map, once it is drawn. */
export async function pressMapFeature(
  { services: { map } }: Phone,
  overlayId: string,
  id: string,
): Promise<void> {
  const feature = await waitFor(() => {
    const [match] = map.getFeatures(overlayId).filter(({ properties }) => properties?.id === id);
    expect(match).toBeDefined();
    return match;
  });
  await act(async () => map.pressFeature(overlayId, feature));
}

export async function openTrail(name = 'Cave Path'): Promise<void> {
  await pressTab('Trails');
  await pressButton(new RegExp(`^${name}`));
}

export async function openTripPlanner(): Promise<void> {
  await pressTab('Trails');
  await pressButton(/Plan your own trip/);
}

export async function selectJunction(field: 'From' | 'To', name: string): Promise<void> {
  await pressButton(new RegExp(`^${field}:`));
  // The other field may show the same name, and precedes the list.
  const matches = await screen.findAllByRole('button', { name });
  await userEvent.press(matches[matches.length - 1]);
}

export async function planTripBetween(fromName: string, toName: string): Promise<void> {
  await openTripPlanner();
  await selectJunction('From', fromName);
  await selectJunction('To', toName);
}

export async function emitPlayerStatus(
  { services }: Phone,
  change: Partial<PlaybackStatus>,
): Promise<void> {
  await act(async () => services.audio.emitStatus(change));
}

export function getPlayedTitles({ services }: Phone): string[] {
  return services.audio.playedTracks.map(track => track.title);
}

/** Installs the latest published version from Settings. */
export async function installUpdate(): Promise<void> {
  await navigateTo('Settings');
  await pressButton('Download / update data');
  await screen.findByText(/^The guide is up to date|^Playback stopped/);
}

export async function deleteOfflineData(): Promise<void> {
  await navigateTo('Settings');
  await pressButton('Delete offline data');
  await pressButton('Delete');
}
