import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { PermissionStatus } from '../services/permissions';

/** `status` is undefined while it loads, and is read again when the user returns to the app. */
export function usePermission(serviceName: 'camera' | 'notifications') {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const { data: status } = useQuery({ queryKey, queryFn: () => service.getPermission() });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await service.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
