import type { ApiSchemas } from '@okolo/common/api';

import type { Unsubscribe } from './subscription';

export interface PushGateway {
  /** Starts the delivery of notices sent from now on, and returns the device's token. */
  register(): Promise<string>;
  onNotice(handler: (notice: ApiSchemas['Notice']) => void): Unsubscribe;
  unregister(): Promise<void>;
}
