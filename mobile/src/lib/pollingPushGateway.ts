import type { ApiSchemas } from '@okolo/common/api';
import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import { z } from 'zod';

import type { Services } from '../services';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { PushGateway } from '../services/pushGateway';
import type { Unsubscribe } from '../services/subscription';
import { fetchNotices } from './notices';
import { readStoredValue, writeStoredValue } from './storedValue';

type Notice = ApiSchemas['Notice'];
type Dependencies = Pick<Services, 'httpClient' | 'storage'>;

const STORAGE_KEY = 'pushRegistration';
const POLL_INTERVAL_MS = millisecondsInMinute;

const registrationSchema = z.object({
  token: z.string(),
  /** The sequence of the last delivered notice. */
  cursor: z.number(),
  /** False from an opt-out until the server has deleted `token`. */
  isActive: z.boolean(),
});

type Registration = z.infer<typeof registrationSchema>;

/** Module-level, because the gateway and the background check share one stored cursor. */
const registrationMutex = new Mutex();

function loadRegistration(storage: KeyValueStorage): Promise<Registration | null> {
  return readStoredValue(storage, STORAGE_KEY, registrationSchema);
}

function saveRegistration(storage: KeyValueStorage, registration: Registration): Promise<void> {
  return writeStoredValue(storage, STORAGE_KEY, registration);
}

async function deleteRegistration(
  { httpClient, storage }: Dependencies,
  registration: Registration,
): Promise<void> {
  await saveRegistration(storage, { ...registration, isActive: false });
  await httpClient.delete('/devices', { data: { token: registration.token } });
  await storage.removeItem(STORAGE_KEY);
}

async function createRegistration({ httpClient, storage }: Dependencies): Promise<Registration> {
  const { data } = await httpClient.post<ApiSchemas['Device']>('/devices');
  const registration = registrationSchema.parse({
    token: data.token,
    cursor: data.latestSequence,
    isActive: true,
  });
  await saveRegistration(storage, registration);
  return registration;
}

/** Passes each notice that no earlier call delivered to `deliverNotice`, oldest first. */
export function deliverPendingNotices(
  { httpClient, storage }: Dependencies,
  deliverNotice: (notice: Notice) => Promise<void> | void,
): Promise<void> {
  return registrationMutex.runExclusive(async () => {
    const registration = await loadRegistration(storage);
    if (!registration?.isActive) {
      return;
    }
    const { items, latestSequence } = await fetchNotices(httpClient, registration.cursor);
    for (const notice of [...items].reverse()) {
      await deliverNotice(notice);
      await saveRegistration(storage, { ...registration, cursor: notice.sequence });
    }
    // A server restored from a backup reuses sequences, which the old cursor would skip.
    if (latestSequence < registration.cursor) {
      await saveRegistration(storage, { ...registration, cursor: latestSequence });
    }
  });
}

/** Calls `poll` now, on resume, and at an interval while the app is in the foreground. */
function startPolling(poll: () => void): Unsubscribe {
  const intervalId = setInterval(() => {
    if (AppState.currentState !== 'background') {
      poll();
    }
  }, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      poll();
    }
  });
  poll();

  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** A gateway on the town's own API. It polls while it has a handler. */
export function createPollingPushGateway(dependencies: Dependencies): PushGateway {
  const handlers = new Set<(notice: Notice) => void>();
  let stopPolling: Unsubscribe | undefined;

  function dispatchNotice(notice: Notice) {
    if (handlers.size === 0) {
      throw new Error(`No handler is subscribed for notice id=${notice.id}`);
    }
    handlers.forEach(handler => handler(notice));
  }

  function pollNotices() {
    // A failure leaves the cursor unchanged, so the next poll delivers the same notices.
    deliverPendingNotices(dependencies, dispatchNotice).catch(() => undefined);
  }

  return {
    register: () =>
      registrationMutex.runExclusive(async () => {
        const registration = await loadRegistration(dependencies.storage);
        if (registration?.isActive) {
          return registration.token;
        }
        if (registration) {
          await deleteRegistration(dependencies, registration);
        }
        return (await createRegistration(dependencies)).token;
      }),

    onNotice(handler) {
      handlers.add(handler);
      stopPolling ??= startPolling(pollNotices);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) {
          stopPolling?.();
          stopPolling = undefined;
        }
      };
    },

    unregister: () =>
      registrationMutex.runExclusive(async () => {
        const registration = await loadRegistration(dependencies.storage);
        if (registration) {
          await deleteRegistration(dependencies, registration);
        }
      }),
  };
}
