/** `undetermined` means that a request shows the system prompt; `denied` needs the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
