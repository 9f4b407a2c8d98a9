import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useServices();
  useEffect(() => (isEnabled ? device.keepScreenAwake() : undefined), [device, isEnabled]);
}
