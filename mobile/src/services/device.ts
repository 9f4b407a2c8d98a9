import type { Unsubscribe } from './subscription';

export interface DeviceService {
  getAppVersion(): string;
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getPreferredLanguages(): string[];
  copyText(text: string): void;
  /** Hands a URL such as `tel:` to another app. Rejects if none handles it. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  vibrate(): void;
  /** Prevents the screen lock until every caller has called the returned function. */
  keepScreenAwake(): Unsubscribe;
}
