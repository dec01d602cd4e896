/** Small favours that the app asks of the phone. */

export interface DeviceService {
  /** What the owner would call this phone. */
  name: string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Turns to landscape, where that is safe, until the returned function is called. */
  turnSideways(): () => void;
}
