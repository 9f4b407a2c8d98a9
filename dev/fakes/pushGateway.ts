import type { ApiSchemas } from '@okolo/common/api';
import type { PushGateway } from '@okolo/mobile/src/services/pushGateway';

type Notice = ApiSchemas['Notice'];

export interface ScriptedPushGateway extends PushGateway {
  /** Delivers `notice` to every handler. An unregistered device receives nothing. */
  emitNotice(notice: Notice): void;
  isRegistered(): boolean;
}

/** A gateway that delivers exactly the notices that a test emits. */
export function createScriptedPushGateway(): ScriptedPushGateway {
  const handlers = new Set<(notice: Notice) => void>();
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
      return 'scripted-token';
    },
    onNotice(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      isRegistered = false;
    },
    emitNotice(notice) {
      if (isRegistered) {
        handlers.forEach(handler => handler(notice));
      }
    },
    isRegistered: () => isRegistered,
  };
}
