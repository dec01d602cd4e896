/** A piece of the running app that has work to do while the app is in the foreground. */
export interface RuntimePart {
  /** Called each time the app comes to the front. Returns what ends that work. */
  start(): () => unknown;
}
