import type { PermissionService, PermissionStatus } from '@okolo/mobile/src/services/permissions';

export interface FakePermission extends PermissionService {
  setPermission(status: PermissionStatus): void;
  /** Sets the user's answer to the next system prompt. The default is `granted`. */
  setPromptAnswer(status: PermissionStatus): void;
}

export function createFakePermission(): FakePermission {
  let status: PermissionStatus = 'undetermined';
  let promptAnswer: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') {
        status = promptAnswer;
      }
      return status;
    },
    setPermission(nextStatus) {
      status = nextStatus;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
  };
}
