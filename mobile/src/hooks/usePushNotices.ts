import type { ApiSchemas } from '@okolo/common/api';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';

import { useNetworkState } from '../context/NetworkContext';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { createNoticeNotification } from '../lib/notificationContent';

const REGISTRATION_RETRY_DELAY_MS = millisecondsInMinute;

/** Registers or unregisters the device, and repeats a failed call after a delay or a reconnection. */
function usePushRegistration(isEnabled: boolean): void {
  const { pushGateway } = useServices();
  const { isOnline } = useNetworkState();

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function applyRegistration() {
      try {
        await (isEnabled ? pushGateway.register() : pushGateway.unregister());
      } catch {
        if (isCurrent && isOnline) {
          retryTimer = setTimeout(() => void applyRegistration(), REGISTRATION_RETRY_DELAY_MS);
        }
      }
    }

    void applyRegistration();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [isEnabled, isOnline, pushGateway]);
}

/** While notifications are on, shows each notice that the gateway delivers and calls `onNotice`. */
export function usePushNotices(onNotice: () => void): void {
  const { pushGateway, notifications, crashReports } = useServices();
  const { language, notificationsOn } = useSettings().settings;
  usePushRegistration(notificationsOn);

  const showNotice = useEffectEvent((notice: ApiSchemas['Notice']) => {
    notifications
      .showNotification(createNoticeNotification(notice, language))
      .catch((error: Error) => crashReports.recordError(error));
    onNotice();
  });

  useEffect(
    () => (notificationsOn ? pushGateway.onNotice(notice => showNotice(notice)) : undefined),
    [notificationsOn, pushGateway],
  );
}
