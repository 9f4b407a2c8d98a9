import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { openAboveHome } from '../../navigation/navigationRef';
import type { NotificationData } from '../../services/notifications';

/** Opens the target of a pressed notification. Mount it once the navigator is ready. */
export function NotificationRouter() {
  const { notifications } = useServices();
  const openTarget = useOpenTarget(openAboveHome);
  const handlePress = useEffectEvent((data: NotificationData) =>
    openTarget(data.targetType, data.targetId),
  );

  useEffect(() => notifications.onPress(data => handlePress(data)), [notifications]);
  return null;
}
