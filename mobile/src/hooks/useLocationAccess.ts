import { useLocationState, useLocationStore } from '../context/LocationContext';
import { useServices } from '../context/ServicesContext';

export function useLocationAccess() {
  const { device } = useServices();
  const store = useLocationStore();
  const permission = useLocationState(state => state.permission);
  const isUnavailable = useLocationState(state => state.isUnavailable);

  return {
    permission,
    isUnavailable,
    /** Shows the system prompt, or the system settings after a denial. Resolves to whether access is granted. */
    async requestAccess(): Promise<boolean> {
      if (permission === 'denied') {
        await device.openSystemSettings();
        return false;
      }
      return (await store.requestPermission()) === 'granted';
    },
  };
}
