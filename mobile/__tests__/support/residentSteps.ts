import type { ApiSchemas } from '@okolo/common/api';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { updatePlanner } from '../../src/offline/plannerStorage';
import { createItem, type Reminder, upsertItem } from '../../src/utils/plannerItems';
import { copyEventFields } from '../../src/utils/plannerReconciliation';
import { createInstalledPhone, type Phone, type PhoneOptions } from './phone';
import { launchApp, pressButton } from './renderApp';

export async function waitForRoute(expectedName: string): Promise<void> {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(expectedName));
}

export async function goOffline({ services }: Phone): Promise<void> {
  await act(async () => services.network.setConnection('offline'));
}

export async function goOnline({ services }: Phone): Promise<void> {
  await act(async () => services.network.setConnection('wifi'));
}

/** Creates an installed phone with the notification permission. */
export async function createNotifiablePhone(options?: PhoneOptions): Promise<Phone> {
  const phone = await createInstalledPhone(options);
  phone.services.notifications.setPermission('granted');
  return phone;
}

/** Creates a notifiable phone whose guide and planner hold `event`. */
export async function createPhoneWithSavedEvent(
  event: ApiSchemas['Event'],
  reminder: Reminder = 'none',
): Promise<Phone> {
  const phone = await createNotifiablePhone({ content: { events: [event] } });
  const eventFields = copyEventFields(event, 'en', 'Europe/Warsaw');
  const item = createItem({ kind: 'event', refId: event.id, reminder, ...eventFields });
  await updatePlanner(phone.services.storage, planner => upsertItem(planner, item));
  return phone;
}

export function getReminderTimes({ services }: Phone): Date[] {
  return [...services.notifications.scheduled.values()].map(
    ({ timestampMs }) => new Date(timestampMs),
  );
}

export async function emitNotice({ services }: Phone, notice: ApiSchemas['Notice']): Promise<void> {
  await act(async () => services.pushGateway.emitNotice(notice));
}

export async function pressLatestNotification({ services }: Phone): Promise<void> {
  const { shown, pressNotification } = services.notifications;
  await waitFor(() => expect(shown).not.toEqual([]));
  await act(async () => pressNotification(shown[shown.length - 1]));
}

/** Starts the app with the camera permission and opens the scanner from Home. */
export async function openScanner(options?: PhoneOptions): Promise<Phone> {
  const phone = await createInstalledPhone(options);
  phone.services.camera.setPermission('granted');
  await launchApp(phone);
  await pressButton('QR scanner');
  await screen.findByText('Point the camera at a QR code');
  return phone;
}

export async function scanCode({ services }: Phone, text: string): Promise<void> {
  await act(async () => services.qrCamera.getProps().onScan(text));
}
