/** Notifications on this device. */
import type { AlertEvent } from '@pitlamp/core/alerts/model';
import type { AlertText } from '@pitlamp/core/alerts/wording';

/** `askable` while the system would still put the question to the user. */
export type NotificationPermission = 'granted' | 'askable' | 'refused';

/** An AlertEvent, or several alike, in the user's language. */
export interface WordedEvent extends Pick<AlertEvent, 'id'>, AlertText {
  /** The miner that a tap opens; `null` opens the Alerts screen. */
  minerId: string | null;
  /** The open app shows it too, so the system need not lay a banner over that. */
  isOnScreen: boolean;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<boolean>;
  /** Shows it now, in place of any with the same id. False if notifications are not allowed. */
  schedule(event: WordedEvent): Promise<boolean>;
  /** The token for remote push, or `null` where this build has none. */
  registerDevice(): Promise<{ platform: 'ios' | 'android'; token: string } | null>;
  /** Reports each tap, also one that launched the app. Returns a function that stops it. */
  onTap(listener: (minerId: string | null) => void): () => void;
}
