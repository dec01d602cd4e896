/** What the host knows of its own place on the network. */

export interface NetworkMonitor {
  /** The host's own Wi-Fi and Ethernet IPv4 addresses; none on mobile data or offline. */
  localAddresses(): Promise<string[]>;
  /** Calls back whenever the connection drops or changes. Returns a function that stops it. */
  onChange(listener: () => void): () => void;
}
