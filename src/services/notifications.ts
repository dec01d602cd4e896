/** Notifications on this device. */
import type { AlertEvent } from '@pitlamp/core/alerts/model';

export interface NotificationService {
  requestPermission(): Promise<boolean>;
  schedule(event: AlertEvent): Promise<boolean>;
  /** The token for remote push, or `null` where this build has none. */
  registerDevice(): Promise<{ platform: 'ios' | 'android'; token: string } | null>;
}
